/** Names with the same key are the same name: letter case, spacing and Unicode composition are ignored. */
export function getNameKey(name: string): string {
  return name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim();
}
