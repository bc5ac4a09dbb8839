import { createHash } from 'node:crypto';

import type { Cryptography } from '@/core/platform/cryptography';

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** The UUIDs depend only on `seed`, and are unordered like random ones. */
export function createSeededCryptography(seed: string): Cryptography {
  let uuidCount = 0;
  return {
    createUuid() {
      uuidCount += 1;
      const digest = hashText(`${seed}:${uuidCount}`);
      return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
    },
    hashSha256: async (text) => hashText(text),
  };
}
