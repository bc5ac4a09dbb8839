import { SPREADSHEET_NAMESPACE, XML_DECLARATION } from './workbook-styles';

const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

// XML 1.0 forbids these characters or, for a carriage return, normalizes it. ECMA-376 writes them as
// _xHHHH_, so the underscore of a literal "_xHHHH_" is escaped too.
const ESCAPED_CHARACTER_PATTERN = /[\u0000-\u0008\u000B-\u001F\uFFFE\uFFFF]|_(?=x[0-9A-Fa-f]{4})/g;

export function escapeXml(text: string): string {
  return text
    .replace(/[&<>"]/g, (character) => XML_ENTITIES[character] as string)
    .replace(
      ESCAPED_CHARACTER_PATTERN,
      (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    );
}

/** A workbook's table of distinct texts, which cells refer to by index. */
export class SharedStrings {
  private readonly indexByText = new Map<string, number>();

  getIndex(text: string): number {
    let index = this.indexByText.get(text);
    if (index === undefined) {
      index = this.indexByText.size;
      this.indexByText.set(text, index);
    }
    return index;
  }

  createXml(): string {
    const items = [...this.indexByText.keys()].map(
      (text) => `<si><t xml:space="preserve">${escapeXml(text)}</t></si>`,
    );
    return `${XML_DECLARATION}<sst xmlns="${SPREADSHEET_NAMESPACE}" uniqueCount="${items.length}">${items.join('')}</sst>`;
  }
}
