import type { AccountContext } from '@/core/database/account-context';

import { type PairedPrinter, updatePrintSettings } from './print-settings';

/** Stores the printer only after a connection has shown that it accepts ESC/POS writes. */
export async function pairPrinter(
  { database, services }: AccountContext,
  { id, name }: PairedPrinter,
): Promise<void> {
  await services.printerTransport.connect(id);
  updatePrintSettings(database, { printer: { id, name } });
}

export async function forgetPrinter({ database, services }: AccountContext): Promise<void> {
  updatePrintSettings(database, { printer: null });
  await services.printerTransport.disconnect();
}
