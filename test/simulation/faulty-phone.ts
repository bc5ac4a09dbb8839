import { sql } from 'drizzle-orm';

import { PrintQueue } from '@/core/printing/print-queue';
import { listUnprintedJobs, retryJobs } from '@/core/printing/unprinted-jobs';
import { pickElement } from '@/dev/demo/demo-support';
import { SERVER_FAULTS } from '@/dev/fakes/fake-network';

const DISK_FULL_PATTERN = /disk is full/;
const SQLITE_MAX_PAGE_COUNT = 1_073_741_823;

/** Drives a `SyncPhone` and its print queue through faults that `random` chooses. */
export class FaultyPhone {
  faultCounts = { failedWrite: 0, fullDisk: 0, restart: 0, failedSync: 0, failedPrint: 0, clockChange: 0 };

  constructor(phone, random) {
    this.phone = phone;
    this.random = random;
    this.printer = phone.services.bluetooth.printer;
    this.startPrintQueue();
  }

  startPrintQueue() {
    this.printQueue = new PrintQueue(this.phone.context, () => (this.faultCounts.failedPrint += 1));
  }

  /** Runs `command` with its first write failing, then its second, and so on until it succeeds. */
  runWithEveryWriteFailing(command) {
    const { databaseFiles } = this.phone.services;
    for (let writeNumber = 1; ; writeNumber += 1) {
      databaseFiles.failWrite(writeNumber);
      try {
        return command(this.phone.context);
      } catch (error) {
        if (!DISK_FULL_PATTERN.test(error.message)) throw error;
        this.faultCounts.failedWrite += 1;
      } finally {
        databaseFiles.failWrite(0);
      }
    }
  }

  /** Runs `command` while the file cannot grow, so that SQLite itself fails, and again with space if it did. */
  runOnFullDisk(command) {
    const setMaxPageCount = (pageCount) =>
      this.phone.database.orm.all(sql.raw(`PRAGMA max_page_count = ${pageCount}`));
    setMaxPageCount(1);
    try {
      return command(this.phone.context);
    } catch (error) {
      if (!DISK_FULL_PATTERN.test(error.message)) throw error;
      this.faultCounts.fullDisk += 1;
    } finally {
      setMaxPageCount(SQLITE_MAX_PAGE_COUNT);
    }
    return command(this.phone.context);
  }

  runCommand(command) {
    return this.random() < 0.15 ? this.runOnFullDisk(command) : this.runWithEveryWriteFailing(command);
  }

  async restartApp() {
    this.printQueue.stop();
    await this.phone.restartApp();
    this.startPrintQueue();
    this.faultCounts.restart += 1;
  }

  async attemptSync() {
    this.phone.services.network.serverFault = pickElement(
      this.random,
      SERVER_FAULTS.filter((fault) => fault !== 'timeout'),
    );
    await this.phone.runSync().catch(() => (this.faultCounts.failedSync += 1));
  }

  retryUnprintedJobs() {
    const { database } = this.phone;
    retryJobs(
      database,
      listUnprintedJobs(database).map(({ id }) => id),
    );
  }

  /** What can happen between two taps. */
  async injectRandomEvents() {
    const { clock, connectivity } = this.phone.services;
    if (this.random() < 0.02) await this.restartApp();
    if (this.random() < 0.05) connectivity.setOnline(this.random() < 0.6);
    if (this.random() < 0.1) await this.attemptSync();
    if (this.random() < 0.05) this.printer.isOn = this.random() < 0.6;
    if (this.random() < 0.02) this.printer.bytesUntilDisconnect = Math.floor(this.random() * 400);
    if (this.random() < 0.03) this.retryUnprintedJobs();
    if (this.random() < 0.01) {
      clock.setTime(clock.getTimeMs() + Math.round((this.random() - 0.5) * 30 * 3_600_000));
      this.faultCounts.clockChange += 1;
    }
    // The fake printer keeps every byte, and only the queue's state is asserted here.
    if (!this.printer.isConnected) this.printer.receivedBytes = [];
    await new Promise((resolve) => setTimeout(resolve));
  }

  clearFaults() {
    Object.assign(this.printer, { isOn: true, bytesUntilDisconnect: Infinity });
    this.phone.services.connectivity.setOnline(true);
    this.phone.services.network.serverFault = 'none';
  }
}
