import type { PullQuery, PullResponse, PushResponse, SyncRecord } from '@/core/api/account-api';

import { Refusal, type StoredAccount } from './server-state';

const MAX_RECORD_COUNT = 1000;
const MAX_DATA_BYTES = 256 * 1024;

type ResponseBody<Response> = Omit<Response, 'serverTime' | 'databaseEpoch'>;

export function pushRecords(
  account: StoredAccount,
  records: SyncRecord[],
  timeMs: number,
  isRefused: (record: SyncRecord) => boolean,
): ResponseBody<PushResponse> {
  if (records.length > MAX_RECORD_COUNT) throw new Refusal(400, 'invalid_request');
  const body: ResponseBody<PushResponse> = { accepted: [], rejected: [] };
  for (const record of records) {
    const isTooLarge = Buffer.byteLength(JSON.stringify(record.data)) > MAX_DATA_BYTES;
    if (isTooLarge || record.updatedAt < 0 || isRefused(record)) {
      body.rejected.push({ id: record.id, code: isTooLarge ? 'record_too_large' : 'invalid_record' });
      continue;
    }
    body.accepted.push(record.id);
    const key = `${record.table}:${record.id}`;
    if (record.updatedAt <= (account.records.get(key)?.record.updatedAt ?? -1)) continue;
    account.lastChangeTime = Math.max(timeMs, account.lastChangeTime + 1);
    account.records.set(key, { record, changeTime: account.lastChangeTime });
  }
  return body;
}

export function pullRecords(
  account: StoredAccount,
  query: PullQuery,
  maxPageSize: number,
): ResponseBody<PullResponse> {
  const { since = 0, before, tombstonesSince = 0, limit = MAX_RECORD_COUNT } = query;
  const tableNames = query.tables?.split(',');
  const allEntries = [...account.records.values()];
  const entries = allEntries
    .filter(({ record }) => tableNames?.includes(record.table) ?? true)
    .filter(({ changeTime }) => changeTime > since && changeTime < (before ?? Infinity))
    .filter(({ record, changeTime }) => !record.deleted || changeTime > tombstonesSince)
    .sort((a, b) => (before === undefined ? a.changeTime - b.changeTime : b.changeTime - a.changeTime));

  const page = entries.slice(0, Math.min(limit, maxPageSize, MAX_RECORD_COUNT));
  const hasMore = page.length < entries.length;
  const finalCursor = before === undefined ? Math.max(since, account.lastChangeTime) : since;
  return {
    records: page.map(({ record }) => record),
    nextCursor: (hasMore && page.at(-1)?.changeTime) || finalCursor,
    hasMore,
    latestCursor: account.lastChangeTime,
    remainingCount: query.includeCount ? entries.length - page.length : null,
    tableNames: [...new Set(allEntries.map(({ record }) => record.table))],
  };
}
