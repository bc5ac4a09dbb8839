import {
  deleteSalaryEntry,
  markAttendance,
  markRemainingPresent,
  saveMoneyEntry,
} from '@/core/staff/salary-entries';
import { listStaffSummaries } from '@/core/staff/staff-list';
import { countActiveStaff, setStaffActive, updateStaffDetails } from '@/core/staff/staff-members';
import { updateSyncProgress } from '@/core/sync/sync-progress';
import { expectRefusal } from '@/test/support/command-assertions';
import { createReportContext } from '@/test/support/report-factories';
import { createEntry, createStaff, createStaffWithMonth, getRegister } from '@/test/support/staff-factories';

const TODAY = '2026-10-14';

let context;

beforeEach(() => {
  context = createReportContext();
});

function listSummaries() {
  return listStaffSummaries(context.database, TODAY, TODAY);
}

describe('attendance', () => {
  test('keeps one mark a day, under a derived id', () => {
    const staffId = createStaff(context);
    markAttendance(context, staffId, TODAY, 'present');

    markAttendance(context, staffId, TODAY, 'absent');

    expect(getRegister(context, staffId, TODAY).marks).toMatchObject([
      { id: `attendance:${staffId}:${TODAY}`, kind: 'absent' },
    ]);
  });

  test('can be cleared', () => {
    const staffId = createStaff(context);
    markAttendance(context, staffId, TODAY, 'present');

    markAttendance(context, staffId, TODAY, null);

    expect(listSummaries()).toMatchObject([{ attendance: null, balancePaise: 0 }]);
  });

  test.each([
    ['2026-08-31', 'beforeJoining'],
    ['2026-10-15', 'futureDate'],
  ])('on %s is refused with %s', (date, code) => {
    const staffId = createStaff(context);

    expectRefusal(() => markAttendance(context, staffId, date, 'present'), code);
  });

  test('for everyone skips marked and deactivated members', () => {
    createStaff(context, { name: 'Selvi' });
    markAttendance(context, createStaff(context, { name: 'Ravi' }), TODAY, 'absent');
    setStaffActive(context, createStaff(context, { name: 'Joseph' }), false);

    markRemainingPresent(context, TODAY);

    expect(listSummaries().map(({ name, attendance }) => [name, attendance])).toEqual([
      ['Ravi', 'absent'],
      ['Selvi', 'present'],
      ['Joseph', null],
    ]);
  });

  test('for everyone skips a member who joined later', () => {
    const staffId = createStaff(context, { joinedOn: TODAY });

    markRemainingPresent(context, '2026-10-13');

    expect(getRegister(context, staffId, TODAY).marks).toEqual([]);
  });

  test('for everyone is refused while history is being restored', () => {
    updateSyncProgress(context.database, { restoreStage: 'history' });

    expectRefusal(() => markRemainingPresent(context, TODAY), 'historyIncomplete');
  });
});

describe('a money entry', () => {
  test('moved to another month leaves the first one', () => {
    const staffId = createStaff(context);
    const id = createEntry(context, staffId, 'advance', '2026-09-10', 500_00);

    saveMoneyEntry(context, staffId, { id, kind: 'payment', date: TODAY, amountPaise: 700_00, note: null });

    expect(getRegister(context, staffId, TODAY)).toMatchObject({
      carriedForwardPaise: 0,
      balancePaise: -700_00,
    });
  });

  test('can be deleted', () => {
    const staffId = createStaff(context);
    const id = createEntry(context, staffId, 'advance', '2026-09-10', 500_00);

    deleteSalaryEntry(context, id);

    expect(listSummaries()).toMatchObject([{ balancePaise: 0 }]);
  });

  test('before the joining date extends the register back to it', () => {
    const staffId = createStaff(context);

    createEntry(context, staffId, 'advance', '2026-08-28', 500_00);

    expect(getRegister(context, staffId, TODAY)).toMatchObject({
      firstDate: '2026-08-28',
      balancePaise: -500_00,
    });
  });

  test.each([0, -1, 0.5, 1e10])('of %d paise is refused', (amountPaise) => {
    const staffId = createStaff(context);

    expect(() => createEntry(context, staffId, 'advance', TODAY, amountPaise)).toThrow(RangeError);
  });

  test.each([1, 2, 3, 4])('is not stored when write %i fails', (writeNumber) => {
    const staffId = createStaff(context);
    context.services.databaseFiles.failWrite(writeNumber);

    expect(() => createEntry(context, staffId, 'advance', TODAY, 500_00)).toThrow();

    expect(getRegister(context, staffId, TODAY).moneyEntries).toEqual([]);
    expect(listSummaries()).toMatchObject([{ balancePaise: 0 }]);
  });
});

describe('a staff member', () => {
  test('keeps the balance when deactivated', () => {
    setStaffActive(context, createStaffWithMonth(context), false);

    expect(listSummaries()).toMatchObject([{ isActive: false, balancePaise: 8_400_00 }]);
    expect(countActiveStaff(context.database)).toBe(0);
  });

  test('cannot get a joining date after a marked day', () => {
    const staffId = createStaffWithMonth(context);
    const details = { name: 'Ravi', phone: null, joinedOn: '2026-09-02' };

    expectRefusal(() => updateStaffDetails(context, staffId, details), 'markedBeforeJoining');
  });
});
