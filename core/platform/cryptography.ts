export interface Cryptography {
  createUuid(): string;
  /** Resolves to the SHA-256 digest of `text` in lowercase hexadecimal. */
  hashSha256(text: string): Promise<string>;
}
