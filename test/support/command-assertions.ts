import { activityEntries } from '@/core/activity/activity-tables';

export function expectRefusal(runCommand, code) {
  expect(runCommand).toThrow(expect.objectContaining({ code }));
}

export function listLoggedActivities({ database }) {
  return database.orm
    .select()
    .from(activityEntries)
    .all()
    .map(({ activity }) => activity);
}
