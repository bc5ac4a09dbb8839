import { sendSalaryStatement } from '@/core/staff/salary-statement';
import { updateSyncProgress } from '@/core/sync/sync-progress';
import { createReportContext } from '@/test/support/report-factories';
import { createEntry, createStaff, createStaffWithMonth, markDays } from '@/test/support/staff-factories';

async function sendStatement(context, staffId, date = '2026-09-01') {
  await sendSalaryStatement(context, staffId, date);
  const url = new URL(context.services.linkOpener.openedUrls.at(-1));
  return { url, text: url.searchParams.get('text') };
}

test("sends the chosen month's days, entries and working to the member's number", async () => {
  const context = createReportContext({ name: 'Sample Bhavan' });
  const staffId = createStaffWithMonth(context, { phone: '9876543210' });
  markDays(context, staffId, ['2026-09-23', '2026-09-23'], 'absent');
  markDays(context, staffId, ['2026-09-28', '2026-09-30'], 'absent');
  createEntry(context, staffId, 'payment', '2026-10-01', 8_400_00);

  const { url, text } = await sendStatement(context, staffId);

  expect(url.origin + url.pathname).toBe('https://wa.me/919876543210');
  expect(text.split('\n')).toEqual([
    '*Sample Bhavan*',
    'Salary statement: September 2026',
    '*Ravi*',
    'Monthly salary: ₹15,000',
    '──────────────',
    'Present: 20 days (1–20)',
    'Half day: 2 days (21–22)',
    'Absent: 4 days (23, 28–30)',
    '──────────────',
    '10 Sep · Advance: ₹2,000',
    '18 Sep · Deduction: ₹100 (Broken glass)',
    '──────────────',
    'Carried forward: ₹0',
    'Earned (₹15,000 ÷ 30 × 21 days): ₹10,500',
    'Advances: −₹2,000',
    'Payments: ₹0',
    'Deductions: −₹100',
    '*Balance to pay: ₹8,400*',
  ]);
});

test('names a negative balance as paid in advance', async () => {
  const context = createReportContext();
  const staffId = createStaff(context);
  createEntry(context, staffId, 'advance', '2026-09-01', 3_000_00);

  const { text } = await sendStatement(context, staffId, '2026-10-01');

  expect(text).toContain('Carried forward: −₹3,000');
  expect(text).toContain('*Paid in advance: ₹3,000*');
});

test.each([
  ['ta', '*தர வேண்டியது: ₹8,400*'],
  ['hi', '*देना बाकी: ₹8,400*'],
])('is written in the print language %s', async (printLanguage, expectedLine) => {
  const context = createReportContext({ printLanguage });

  const { text } = await sendStatement(context, createStaffWithMonth(context));

  expect(text).toContain(expectedLine);
});

test('keeps URL and template syntax in a name as text', async () => {
  const context = createReportContext();
  const name = 'A&phone=1 #2 {{count}} 100%';

  const { url, text } = await sendStatement(context, createStaff(context, { name }));

  expect([...url.searchParams.keys()]).toEqual(['text']);
  expect(text).toContain(name);
});

test('is refused while history is being restored', async () => {
  const context = createReportContext();
  const staffId = createStaffWithMonth(context);
  updateSyncProgress(context.database, { restoreStage: 'history' });

  await expect(sendStatement(context, staffId)).rejects.toMatchObject({ code: 'historyIncomplete' });
  expect(context.services.linkOpener.openedUrls).toEqual([]);
});
