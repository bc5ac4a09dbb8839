import { defineLocalSetting } from '@/core/database/local-settings';
import { createTestContext, reopenTestContext } from '@/test/support/test-context';

const firstSetting = defineLocalSetting('first', 0);
const secondSetting = defineLocalSetting('second', 0);

test('keeps a committed write after a restart', () => {
  const context = createTestContext();
  firstSetting.setValue(context.database, 7);

  const { database } = reopenTestContext(context);

  expect(firstSetting.getValue(database)).toBe(7);
});

test('rolls back the first write of a transaction when the second fails', () => {
  const { database, services } = createTestContext();
  services.databaseFiles.failWrite(2);

  const writeBoth = () =>
    database.runTransaction(() => {
      firstSetting.setValue(database, 1);
      secondSetting.setValue(database, 2);
    });

  expect(writeBoth).toThrow('disk is full');
  expect(firstSetting.getValue(database)).toBe(0);
});
