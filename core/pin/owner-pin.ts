import { logActivity } from '@/core/activity/log-activity';
import type { AccountContext } from '@/core/database/account-context';
import type { Database } from '@/core/database/database';
import { findRecord, putRecord } from '@/core/database/records';
import type { Cryptography } from '@/core/platform/cryptography';

import { clearPinFailures, recordPinFailure, refreshPinLock } from './pin-lock';
import { readPinItem, writePinItem } from './pin-storage';
import { ownerPins } from './pin-tables';

export const PIN_LENGTH = 4;
const PIN_PATTERN = /^\d{4}$/;

const OWNER_PIN_ID = 'owner-pin';

interface PinHash {
  salt: string;
  hash: string;
}

type PinVerification =
  | { status: 'correct' }
  | { status: 'incorrect'; remainingAttemptCount: number }
  | { status: 'locked'; remainingMs: number };

function hashPin(cryptography: Cryptography, salt: string, pin: string): Promise<string> {
  return cryptography.hashSha256(`${salt}:${pin}`);
}

async function createPinHash(cryptography: Cryptography, pin: string): Promise<PinHash> {
  if (!PIN_PATTERN.test(pin)) throw new RangeError(`pin must be ${PIN_LENGTH} digits`);
  const salt = cryptography.createUuid();
  return { salt, hash: await hashPin(cryptography, salt, pin) };
}

export function findPinResetTime(database: Database): number | null {
  return findRecord(database, ownerPins, OWNER_PIN_ID)?.resetAt ?? null;
}

/** Copies the synced record to the secure store first, so a hash pulled from another phone takes effect. */
function loadPinHash(context: AccountContext): PinHash | null {
  const record = findRecord(context.database, ownerPins, OWNER_PIN_ID);
  if (record) writePinItem(context, 'hash', JSON.stringify({ salt: record.salt, hash: record.hash }));
  const json = readPinItem(context, 'hash');
  return json === null ? null : (JSON.parse(json) as PinHash);
}

/** Stores `pin` in one transaction with `writeRelatedRecords`. */
export async function setOwnerPin(
  context: AccountContext,
  pin: string,
  { resetAt, writeRelatedRecords }: { resetAt?: number; writeRelatedRecords?: () => void } = {},
): Promise<void> {
  const { database, services } = context;
  const pinHash = await createPinHash(services.cryptography, pin);
  database.runTransaction(() => {
    putRecord(context, ownerPins, {
      id: OWNER_PIN_ID,
      ...pinHash,
      resetAt: resetAt ?? findPinResetTime(database),
    });
    writeRelatedRecords?.();
  });
  loadPinHash(context);
  clearPinFailures(context);
}

/** The caller has verified the current PIN. */
export function changeOwnerPin(context: AccountContext, pin: string): Promise<void> {
  return setOwnerPin(context, pin, {
    writeRelatedRecords: () => logActivity(context, { kind: 'pinChange' }),
  });
}

export async function verifyOwnerPin(context: AccountContext, pin: string): Promise<PinVerification> {
  const expected = loadPinHash(context);
  const isCorrect =
    expected !== null && (await hashPin(context.services.cryptography, expected.salt, pin)) === expected.hash;

  // Nothing below awaits, so concurrent calls cannot exceed the attempt limit.
  const remainingMs = refreshPinLock(context);
  if (remainingMs > 0) return { status: 'locked', remainingMs };
  if (isCorrect) {
    clearPinFailures(context);
    return { status: 'correct' };
  }
  const remainingAttemptCount = recordPinFailure(context);
  return remainingAttemptCount > 0
    ? { status: 'incorrect', remainingAttemptCount }
    : { status: 'locked', remainingMs: refreshPinLock(context) };
}
