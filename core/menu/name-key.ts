/** Full-width letters, and the mathematical letters that "fancy text" keyboards produce. */
const STYLED_CHARACTER_PATTERN = /[\uff01-\uff5e\u{1d400}-\u{1d7ff}]+/gu;

/** Returns one line of plain letters with single spaces and no control characters. */
export function normalizeText(text: string): string {
  return text
    .replace(STYLED_CHARACTER_PATTERN, (characters) => characters.normalize('NFKC'))
    .replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ')
    .trim();
}

/** Names with the same key are the same name: case, spacing, Unicode composition and a final full stop are ignored. */
export function getNameKey(name: string): string {
  return normalizeText(name)
    .normalize('NFC')
    .toLowerCase()
    .replace(/([^.\s])\.$/, '$1');
}
