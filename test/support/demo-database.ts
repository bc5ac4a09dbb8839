import { readFileSync, writeFileSync } from 'node:fs';

import { recordVersions } from '@/core/database/database-tables';
import { seedDemoOutlet } from '@/dev/demo/seed-demo-outlet';

import { getCachedFile } from './cached-file';
import { createTestContext } from './test-context';

/** The SQLite file of the demo outlet at `time`, with every record marked as backed up. */
export async function readDemoDatabase(dayCount: number, time: number): Promise<Uint8Array> {
  const cachePath = await getCachedFile(`demo-${dayCount}-${time}.db`, ['core', 'dev/demo'], async (path) => {
    const context = createTestContext({ billSeries: '', seed: 'demo', time });
    await seedDemoOutlet(context, { dayCount });
    context.database.orm.update(recordVersions).set({ isDirty: false }).run();
    writeFileSync(path, Object.values(context.services.databaseFiles.exportFiles())[0] as Uint8Array);
  });
  return new Uint8Array(readFileSync(cachePath));
}
