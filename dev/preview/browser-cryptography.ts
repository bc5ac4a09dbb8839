import type { Cryptography } from '@/core/platform/cryptography';

export const browserCryptography: Cryptography = {
  createUuid: () => crypto.randomUUID(),
  async hashSha256(text) {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
