import type { AccountContext } from '@/core/database/account-context';
import { type PrintSettings, updatePrintSettings } from '@/core/printing/print-settings';
import { FakePrinter } from '@/dev/printer/fake-printer';

export function pairFakePrinter({ database }: AccountContext, settings: Partial<PrintSettings> = {}): void {
  const { id, name } = new FakePrinter();
  updatePrintSettings(database, { printer: { id, name: name ?? id }, ...settings });
}
