import type { Database } from '@/core/database/database';
import { defineLocalSetting } from '@/core/database/local-settings';

export const PAPER_WIDTHS_MM = [58, 80] as const;
export type PaperWidthMm = (typeof PAPER_WIDTHS_MM)[number];

export interface PairedPrinter {
  id: string;
  name: string;
}

export interface PrintSettings {
  printer: PairedPrinter | null;
  paperWidthMm: PaperWidthMm;
  /** 20-byte writes and full-width bands. */
  isCompatibilityMode: boolean;
  /** Whether the counter's one-tap Cash and UPI print the bill. */
  printsOneTapBills: boolean;
  printsKotWithCounterBill: boolean;
}

const printSettings = defineLocalSetting<PrintSettings>('printing.settings', {
  printer: null,
  paperWidthMm: 58,
  isCompatibilityMode: false,
  printsOneTapBills: true,
  printsKotWithCounterBill: false,
});

export function getPrintSettings(database: Database): PrintSettings {
  return printSettings.getValue(database);
}

export function updatePrintSettings(database: Database, changes: Partial<PrintSettings>): void {
  printSettings.setValue(database, { ...getPrintSettings(database), ...changes });
}

export function findPairedPrinter(database: Database): PairedPrinter | null {
  return getPrintSettings(database).printer;
}
