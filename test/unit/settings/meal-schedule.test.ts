import { getMealScheduleInput, mealScheduleSchema, saveMealSchedule } from '@/core/meal-times/meal-schedule';
import { getMealTime } from '@/core/meal-times/meal-windows';
import { createTestContext } from '@/test/support/test-context';

/** Each window is written as "tiffin 06:00 11:30". */
function createInput(...windowTexts: string[]) {
  const windows = windowTexts.map((text) => {
    const [mealTime, startMinute = '', endMinute = ''] = text.split(' ');
    return { mealTime, startMinute, endMinute };
  });
  return { windows };
}

function listErrors(...windowTexts: string[]) {
  const issues = mealScheduleSchema.safeParse(createInput(...windowTexts)).error?.issues ?? [];
  return issues
    .map(({ path, message }) => `${path.slice(1).join('.')} ${message.split('errors.')[1]}`)
    .sort();
}

function getTimeMs(time: string) {
  return Date.parse(`2026-10-14T${time}:00+05:30`);
}

test('starts with tiffin, lunch and dinner from 06:00 to 23:00', () => {
  expect(getMealScheduleInput(createTestContext().database)).toEqual(
    createInput('tiffin 06:00 11:30', 'lunch 11:30 16:00', 'dinner 16:00 23:00'),
  );
});

test.each([
  ['05:30', 'tiffin'],
  ['11:29', 'tiffin'],
  ['11:30', 'lunch'],
  ['23:30', 'dinner'],
])('by default %s is %s', (time, expected) => {
  expect(getMealTime(createTestContext().database, getTimeMs(time))).toBe(expected);
});

test.each([
  ['17:00', 'tiffin'],
  ['19:00', 'dinner'],
  ['01:30', 'dinner'],
])('with an evening tiffin and a dinner past midnight %s is %s', (time, expected) => {
  const context = createTestContext();
  const input = createInput(
    'tiffin 06:00 11:30',
    'lunch 11:30 16:00',
    'dinner 19:00 02:00',
    'tiffin 16:00 19:00',
  );

  saveMealSchedule(context, mealScheduleSchema.parse(input));

  expect(getMealTime(context.database, getTimeMs(time))).toBe(expected);
});

test.each([
  ['a partial overlap', 'lunch 11:00 16:00', ['0.endMinute overlap.lunch', '1.startMinute overlap.tiffin']],
  ['a contained window', 'lunch 07:00 08:00', ['0.endMinute overlap.lunch', '1.startMinute overlap.tiffin']],
  [
    'an overlap across midnight',
    'dinner 20:00 06:30',
    ['0.startMinute overlap.dinner', '1.endMinute overlap.tiffin'],
  ],
  ['an empty window', 'lunch 12:00 12:00', ['1.endMinute sameTime']],
  ['a window without times', 'lunch', ['1.endMinute time', '1.startMinute time']],
])('rejects %s', (_description, windowText, expected) => {
  expect(listErrors('tiffin 06:00 11:30', windowText)).toEqual(expected);
});
