import { randomUUID } from 'node:crypto';
import { deserialize, serialize } from 'node:v8';

import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { SyncRecord } from '@/core/api/account-api';
import { FakeClock } from '@/dev/fakes/fake-clock';

import { TEST_TIME } from '../test-services';
import { CodeChallenges } from './code-challenges';
import { authenticateCaller, listDevices, registerDevice, revokeDevice } from './device-store';
import { pullRecords, pushRecords } from './record-store';
import { Refusal, type ServerState } from './server-state';

const SKIPPED_SERIES_COUNT = 26;

/**
 * The server's API on maps. test/e2e/api-contract.spec.ts holds it to the real server's behaviour.
 * Timeouts, refusals and lost responses come from the FakeNetwork in front of it.
 */
export class InMemoryServer {
  readonly clock = new FakeClock(TEST_TIME);
  readonly challenges = new CodeChallenges(this.clock);
  state: ServerState = { databaseEpoch: randomUUID(), skippedSeriesCount: 0, accounts: [] };
  maxPageSize = Infinity;
  isRecordRefused: (record: SyncRecord) => boolean = () => false;
  /** Awaited between handling a request and answering it. */
  beforeResponse: (config: InternalAxiosRequestConfig) => unknown = () => {};

  readonly handleRequest: AxiosAdapter = async (config) => {
    const response = { status: 200, statusText: '', headers: {}, data: '', config };
    try {
      response.data = JSON.stringify(this.routeRequest(config) ?? null);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { status, code, retryAfterSeconds } = error;
      const headers = retryAfterSeconds ? { 'retry-after': String(retryAfterSeconds) } : {};
      const data = JSON.stringify({ code, message: code });
      throw new AxiosError(code, AxiosError.ERR_BAD_REQUEST, config, undefined, {
        ...response,
        status,
        headers,
        data,
      });
    }
    await this.beforeResponse(config);
    return response;
  };

  /** The live records of `tableName`, across all accounts. */
  listRecords(tableName: string): SyncRecord[] {
    return this.state.accounts
      .flatMap((account) => [...account.records.values()].map(({ record }) => record))
      .filter((record) => record.table === tableName && !record.deleted);
  }

  createBackup(): Buffer {
    return serialize(this.state);
  }

  /** Includes the effect of the `rotate_database_epoch` command. */
  restoreBackup(backup: Buffer): void {
    const { accounts } = deserialize(backup) as ServerState;
    const skippedSeriesCount = this.state.skippedSeriesCount + SKIPPED_SERIES_COUNT;
    for (const account of accounts) account.nextSeriesIndex += SKIPPED_SERIES_COUNT;
    this.state = { databaseEpoch: randomUUID(), skippedSeriesCount, accounts };
  }

  private routeRequest({ method, url = '', data, params, headers }: InternalAxiosRequestConfig): unknown {
    const { state } = this;
    const route = `${method?.toUpperCase()} ${url}`;
    const lastSegment = url.slice(url.lastIndexOf('/') + 1);
    const body = data ? JSON.parse(data) : {};
    const serverTime = this.clock.getTimeMs();

    if (route.startsWith('GET /dev/otp/')) return { code: this.challenges.getCode(lastSegment) };
    if (route === 'POST /auth/otp/request') return this.challenges.sendCode(body.phone);
    if (route === 'POST /auth/otp/verify') {
      this.challenges.consumeCode(body.phone, body.code);
      return registerDevice(state, body, serverTime);
    }

    const caller = authenticateCaller(state, headers.Authorization);
    const { account } = caller;
    const syncFields = { serverTime, databaseEpoch: state.databaseEpoch };
    if (route === 'GET /devices') return listDevices(caller);
    if (route.startsWith('DELETE /devices/')) return revokeDevice(account, lastSegment);
    if (route === 'DELETE /account') return void state.accounts.splice(state.accounts.indexOf(account), 1);
    if (route === 'GET /sync/pull')
      return { ...pullRecords(account, params, this.maxPageSize), ...syncFields };
    if (route === 'POST /sync/push') {
      return { ...pushRecords(account, body.records, serverTime, this.isRecordRefused), ...syncFields };
    }
    throw new Refusal(404, 'not_found');
  }
}
