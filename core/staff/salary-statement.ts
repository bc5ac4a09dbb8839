import type { AccountContext } from '@/core/database/account-context';
import { formatRupees } from '@/core/money/format-money';
import { getOutlet } from '@/core/outlet/outlet';
import type { Outlet } from '@/core/outlet/outlet-tables';
import type { ReceiptDocument } from '@/core/receipts/receipt-document';
import { createDocument, createPairRow, createTextRow, DIVIDER } from '@/core/receipts/receipt-rows';
import { assertHistoryComplete } from '@/core/sync/sync-progress';
import { type IsoDate, parseIsoDate } from '@/core/time/india-time';
import { formatReceiptText } from '@/core/whatsapp/receipt-text';
import { sendWhatsAppText } from '@/core/whatsapp/send-whatsapp';
import { getTranslator } from '@/locales';
import { formatDayMonth, formatMonth } from '@/locales/format-dates';

import { getBalanceLabel, listWorkingLines } from './balance-working';
import { findMonthRegister, type MonthRegister } from './month-register';
import { ATTENDANCE_KINDS } from './staff-tables';

/** "1–5, 7, 9–10", from ascending `days`. */
function formatDayRanges(days: number[]): string {
  const endDays = days.filter((day) => !days.includes(day + 1));
  return days
    .filter((day) => !days.includes(day - 1))
    .map((startDay, index) => (startDay === endDays[index] ? startDay : `${startDay}–${endDays[index]}`))
    .join(', ');
}

function createStatement(register: MonthRegister, { name, printLanguage }: Outlet): ReceiptDocument {
  const t = getTranslator(printLanguage, 'staff');
  const { balancePaise } = register;

  const attendanceRows = ATTENDANCE_KINDS.flatMap((kind) => {
    const days = register.marks.flatMap((mark) => (mark.kind === kind ? parseIsoDate(mark.date).date() : []));
    const value = `${t('dayCount', { count: days.length })} (${formatDayRanges(days)})`;
    return days.length > 0 ? createPairRow(t(`kinds.${kind}`), value) : [];
  });
  const entryRows = register.moneyEntries.map(({ date, kind, amountPaise, note }) =>
    createPairRow(
      `${formatDayMonth(date, printLanguage)} · ${t(`kinds.${kind}`)}`,
      note ? `${formatRupees(amountPaise)} (${note})` : formatRupees(amountPaise),
    ),
  );
  const workingRows = listWorkingLines(register, t).map(({ label, formula, amountPaise }) =>
    createPairRow(formula ? `${label} (${formula})` : label, formatRupees(amountPaise)),
  );

  return createDocument(printLanguage, [
    createTextRow(name, 'bold'),
    createPairRow(t('statement.title'), formatMonth(register.startDate, printLanguage)),
    createTextRow(register.member.name, 'bold'),
    createPairRow(t('fields.salary'), formatRupees(register.salaryPaise)),
    ...[attendanceRows, entryRows, workingRows].flatMap((rows) =>
      rows.length > 0 ? [DIVIDER, ...rows] : [],
    ),
    createPairRow(getBalanceLabel(balancePaise, t), formatRupees(Math.abs(balancePaise)), 'bold'),
  ]);
}

/** Opens WhatsApp with the statement for the month of `date`, in the outlet's print language. */
export async function sendSalaryStatement(
  { database, services }: AccountContext,
  staffId: string,
  date: IsoDate,
): Promise<void> {
  assertHistoryComplete(database);
  const register = findMonthRegister(database, staffId, date);
  if (!register) throw new Error(`staff_members has no record with id ${staffId}`);
  const text = formatReceiptText(createStatement(register, getOutlet(database)));
  await sendWhatsAppText(services, register.member.phone, text);
}
