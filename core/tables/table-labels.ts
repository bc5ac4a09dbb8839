import type { DiningTable } from './dining-tables';

function normalizeLabel(label: string): string {
  return label.replace(/\s/g, '').toLowerCase();
}

/** Letter case and spaces are ignored, because "T 1" and "t1" read the same on a KOT. */
export function isSameLabel(firstLabel: string, secondLabel: string): boolean {
  return normalizeLabel(firstLabel) === normalizeLabel(secondLabel);
}

function getHighestNumber(tables: DiningTable[], labelPrefix: string): number {
  const prefix = normalizeLabel(labelPrefix);
  const numbers = tables
    .map((table) => normalizeLabel(table.label))
    .filter((label) => label.startsWith(prefix))
    .map((label) => label.slice(prefix.length))
    .filter((suffix) => /^\d+$/.test(suffix))
    .map(Number);
  return Math.max(0, ...numbers);
}

/** The next `tableCount` labels: "T5" for a prefix of up to two letters, and otherwise "Garden 5". */
export function createTableLabels(
  existingTables: DiningTable[],
  labelPrefix: string,
  tableCount: number,
): string[] {
  const separator = /^[a-z]{0,2}$/i.test(labelPrefix) ? '' : ' ';
  const firstNumber = getHighestNumber(existingTables, labelPrefix) + 1;
  return Array.from({ length: tableCount }, (_, index) => `${labelPrefix}${separator}${firstNumber + index}`);
}
