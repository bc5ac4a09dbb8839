import { sumBy } from '@/core/money/arithmetic';
import { listWorkingLines } from '@/core/staff/balance-working';
import { markAttendance } from '@/core/staff/salary-entries';
import { listStaffSummaries } from '@/core/staff/staff-list';
import { changeSalary, removeSalaryChange, updateStaffDetails } from '@/core/staff/staff-members';
import { getTranslator } from '@/locales';
import { createOutletContext } from '@/test/support/billing-factories';
import {
  createEntry,
  createStaff,
  createStaffWithMonth,
  getRegister,
  markDays,
} from '@/test/support/staff-factories';

let context;

beforeEach(() => {
  context = createOutletContext();
});

describe('a month', () => {
  test('of 30 days with 20 present, 2 half days, an advance and a deduction leaves ₹8,400', () => {
    const staffId = createStaffWithMonth(context);

    const register = getRegister(context, staffId, '2026-09-01');

    expect(register).toMatchObject({ earnedPaise: 10_500_00, balancePaise: 8_400_00 });
  });

  test.each([
    ['present', 500_00],
    ['halfDay', 250_00],
    ['paidLeave', 500_00],
    ['absent', 0],
  ])('pays a day marked %s with %i paise', (kind, expectedPaise) => {
    const staffId = createStaff(context);

    markAttendance(context, staffId, '2026-09-05', kind);

    expect(getRegister(context, staffId, '2026-09-01').earnedPaise).toBe(expectedPaise);
  });

  test.each([
    ['2026-02', 28, 5_357_14],
    ['2024-02', 29, 5_172_41],
    ['2026-08', 31, 4_838_71],
  ])('%s divides by its %i days and rounds once', (month, dayCount, expectedPaise) => {
    const staffId = createStaff(context, { joinedOn: '2024-01-01' });

    markDays(context, staffId, [`${month}-01`, `${month}-10`]);

    expect(getRegister(context, staffId, `${month}-01`)).toMatchObject({
      dayCount,
      earnedPaise: expectedPaise,
    });
  });

  test.each(['2026-02-28', '2024-02-29', '2026-08-31'])(
    'attended up to %s earns exactly the salary',
    (endDate) => {
      const staffId = createStaff(context, { joinedOn: '2024-01-01' });

      markDays(context, staffId, [`${endDate.slice(0, 8)}01`, endDate]);

      expect(getRegister(context, staffId, endDate).earnedPaise).toBe(15_000_00);
    },
  );

  test('of joining divides by all of its days', () => {
    const staffId = createStaff(context, { joinedOn: '2026-09-16' });

    markDays(context, staffId, ['2026-09-16', '2026-09-30']);

    expect(getRegister(context, staffId, '2026-09-16').earnedPaise).toBe(7_500_00);
  });
});

describe('the balance', () => {
  test('of earlier months is carried forward, also across a month without entries', () => {
    const staffId = createStaff(context, { joinedOn: '2026-06-01' });
    markDays(context, staffId, ['2026-06-01', '2026-06-10']);
    createEntry(context, staffId, 'payment', '2026-07-01', 4_000_00);
    markAttendance(context, staffId, '2026-09-01', 'present');

    const register = getRegister(context, staffId, '2026-09-01');

    expect(register).toMatchObject({ carriedForwardPaise: 1_000_00, balancePaise: 1_500_00 });
  });

  test('is negative after an advance above the amount earned, until later days cover it', () => {
    const staffId = createStaff(context);
    markDays(context, staffId, ['2026-09-01', '2026-09-04']);
    createEntry(context, staffId, 'advance', '2026-09-04', 5_000_00);
    markDays(context, staffId, ['2026-10-01', '2026-10-10']);

    expect(getRegister(context, staffId, '2026-09-01')).toMatchObject({
      balancePaise: -3_000_00,
      unpaidPaise: 0,
    });
    expect(getRegister(context, staffId, '2026-10-01')).toMatchObject({
      carriedForwardPaise: -3_000_00,
      balancePaise: 1_838_71,
    });
  });

  test('of a month that was paid in the next one is no longer offered for payment', () => {
    const staffId = createStaffWithMonth(context);

    createEntry(context, staffId, 'payment', '2026-10-02', 8_000_00);

    expect(getRegister(context, staffId, '2026-09-01')).toMatchObject({
      balancePaise: 8_400_00,
      unpaidPaise: 400_00,
    });
  });

  test('is the same in the list, the register and the sum of its working', () => {
    const staffId = createStaffWithMonth(context);
    markDays(context, staffId, ['2026-10-01', '2026-10-10']);
    createEntry(context, staffId, 'payment', '2026-10-02', 8_000_00);

    const register = getRegister(context, staffId, '2026-10-14');
    const [summary] = listStaffSummaries(context.database, '2026-10-14', '2026-10-14');
    const lines = listWorkingLines(register, getTranslator('en', 'staff'));

    expect([summary.balancePaise, register.balancePaise, sumBy(lines, (line) => line.amountPaise)]).toEqual([
      5_238_71, 5_238_71, 5_238_71,
    ]);
  });
});

describe('a raise', () => {
  function listSalaries(staffId) {
    return ['2026-08-01', '2026-09-01', '2026-10-01'].map(
      (date) => getRegister(context, staffId, date).salaryPaise,
    );
  }

  test('applies from its month and does not change earlier months', () => {
    const staffId = createStaffWithMonth(context);
    markDays(context, staffId, ['2026-10-01', '2026-10-10']);

    changeSalary(context, staffId, { startDate: '2026-10-14', salaryPaise: 18_600_00 });

    expect(getRegister(context, staffId, '2026-10-01')).toMatchObject({
      carriedForwardPaise: 8_400_00,
      earnedPaise: 6_000_00,
    });
  });

  test('replaces an earlier change of the same month and keeps a later one', () => {
    const staffId = createStaff(context, { joinedOn: '2026-08-01' });
    changeSalary(context, staffId, { startDate: '2026-10-01', salaryPaise: 18_000_00 });
    changeSalary(context, staffId, { startDate: '2026-09-01', salaryPaise: 61_000_00 });

    changeSalary(context, staffId, { startDate: '2026-09-01', salaryPaise: 16_000_00 });

    expect(listSalaries(staffId)).toEqual([15_000_00, 16_000_00, 18_000_00]);
  });

  test('can be removed', () => {
    const staffId = createStaff(context, { joinedOn: '2026-08-01' });
    changeSalary(context, staffId, { startDate: '2026-09-01', salaryPaise: 18_000_00 });

    removeSalaryChange(context, staffId, '2026-09-01');

    expect(listSalaries(staffId)).toEqual([15_000_00, 15_000_00, 15_000_00]);
  });

  test('leaves alone the months that an earlier joining date added', () => {
    const staffId = createStaff(context, { joinedOn: '2026-10-01' });
    updateStaffDetails(context, staffId, { name: 'Ravi', phone: null, joinedOn: '2026-08-20' });

    changeSalary(context, staffId, { startDate: '2026-10-01', salaryPaise: 18_000_00 });

    expect(listSalaries(staffId)).toEqual([15_000_00, 15_000_00, 18_000_00]);
  });
});
