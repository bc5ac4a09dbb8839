import { getTableName } from 'drizzle-orm';

import type { AccountContext } from '@/core/database/account-context';
import { findLogoBase64 } from '@/core/outlet/outlet';
import { yieldToEventLoop } from '@/core/time/yield-to-event-loop';

import { encodeReceipt } from './encode-receipt';
import { encodeRecovery, isOutOfPaper, PAPER_STATUS_REQUEST } from './escpos';
import { createJobDocument } from './job-document';
import {
  claimNextJob,
  completeJob,
  failAbandonedJobs,
  failActiveJobs,
  failJob,
  listActiveJobs,
  type PrintFailure,
  recoveryNeededSetting,
} from './job-status';
import { getPrintSettings, type PrintSettings } from './print-settings';
import { type PrintJob, printJobs } from './print-tables';
import { getPrinterErrorCode, PrinterError } from './printer-transport';

const MAX_CHUNK_BYTES = 100;
const COMPATIBILITY_CHUNK_BYTES = 20;

/** Sends queued jobs one at a time, after their transactions commit. Never resends a failed job. */
export class PrintQueue {
  private readonly context: AccountContext;
  private readonly onFailure: (failure: PrintFailure) => void;
  private readonly unsubscribe: () => void;
  private abandonedJobs: PrintJob[];
  private isProcessing = false;
  private isStopped = false;

  constructor(context: AccountContext, onFailure: (failure: PrintFailure) => void) {
    this.context = context;
    this.onFailure = onFailure;
    this.abandonedJobs = listActiveJobs(context.database);
    try {
      this.failAbandonedJobs();
    } catch (error) {
      // A full disk must not stop the launch. processJobs tries again before it sends anything.
      console.error('Could not store the status of the abandoned print jobs', error);
    }
    this.unsubscribe = context.database.subscribe((tableNames) => {
      if (tableNames.has(getTableName(printJobs)) && !this.isProcessing) void this.processJobs();
    });
  }

  /** Aborts the current job. The database may be closed afterwards. */
  stop(): void {
    this.isStopped = true;
    this.unsubscribe();
    void this.context.services.printerTransport.disconnect();
  }

  private failAbandonedJobs(): void {
    failAbandonedJobs(this.context.database, this.abandonedJobs);
    this.abandonedJobs = [];
  }

  private async processJobs(): Promise<void> {
    this.isProcessing = true;
    try {
      await yieldToEventLoop();
      if (!this.isStopped) this.failAbandonedJobs();
      while (!this.isStopped) {
        const job = claimNextJob(this.context.database);
        if (!job) break;
        const failure = await this.printJob(job);
        if (failure) this.onFailure(failure);
      }
    } catch (error) {
      // The job keeps its row, and the next launch lists it as unprinted.
      console.error('Could not store the status of a print job', error);
    } finally {
      this.isProcessing = false;
    }
  }

  private async printJob(job: PrintJob): Promise<PrintFailure | null> {
    const { database, services } = this.context;
    const settings = getPrintSettings(database);
    let bytes: Uint8Array;
    try {
      bytes = await encodeReceipt(createJobDocument(database, job), {
        ...settings,
        loadSkia: services.loadSkia,
        findLogo: (logoId) => findLogoBase64(database, logoId),
      });
    } catch (error) {
      console.error(`Could not encode print job ${job.id}`, error);
      return this.isStopped ? null : failJob(database, job.id, 'renderFailed');
    }

    try {
      if (!this.isStopped) await this.sendBytes(bytes, settings);
    } catch (error) {
      return this.isStopped ? null : failActiveJobs(database, getPrinterErrorCode(error));
    }
    if (!this.isStopped) completeJob(database, job);
    return null;
  }

  private async sendBytes(bytes: Uint8Array, { printer, isCompatibilityMode }: PrintSettings): Promise<void> {
    const { database, services } = this.context;
    if (printer === null) throw new PrinterError('notConnected', 'settings.printer is null');
    const maxChunkBytes = isCompatibilityMode ? COMPATIBILITY_CHUNK_BYTES : MAX_CHUNK_BYTES;
    const needsRecovery = recoveryNeededSetting.getValue(database);
    const connection = await services.printerTransport.connect(printer.id);

    if (needsRecovery) {
      await connection.write(encodeRecovery(), maxChunkBytes);
      if (!this.isStopped) recoveryNeededSetting.setValue(database, false);
    }
    const outOfPaperError = new PrinterError('outOfPaper', `printer ${printer.id} reported paper end`);
    if (isOutOfPaper(await connection.requestStatus(PAPER_STATUS_REQUEST))) throw outOfPaperError;
    try {
      await connection.write(bytes, maxChunkBytes);
    } catch (error) {
      if (!this.isStopped) recoveryNeededSetting.setValue(database, true);
      throw error;
    }
    // The roll can end during the job. A disconnection after its last byte is not a failure.
    if (isOutOfPaper(await connection.requestStatus(PAPER_STATUS_REQUEST).catch(() => null)))
      throw outOfPaperError;
  }
}
