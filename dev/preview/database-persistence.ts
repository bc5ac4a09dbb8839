import { get, set } from 'idb-keyval';

import type { FileChange, SqlJsDatabaseFiles } from '@/dev/fakes/sql-js-database-files';

const SNAPSHOT_KEY = 'raseed.databases';
const JOURNAL_KEY_PREFIX = 'raseed.journal.';
const SNAPSHOT_DELAY_MS = 1000;

interface Snapshot {
  changeCount: number;
  files: Record<string, Uint8Array>;
}

function deleteJournal(lastChangeNumber = Infinity): void {
  for (const key of Object.keys(localStorage).filter((key) => key.startsWith(JOURNAL_KEY_PREFIX))) {
    if (Number(key.slice(JOURNAL_KEY_PREFIX.length)) <= lastChangeNumber) localStorage.removeItem(key);
  }
}

async function applyChange(files: SqlJsDatabaseFiles, { fileName, statements }: FileChange): Promise<void> {
  if (!statements) {
    files.closeFile(fileName);
    return files.deleteFile(fileName);
  }
  const connection = files.openFileSync(fileName);
  for (const [sql, parameters] of statements) connection.executeSql(sql, parameters);
}

/** Loads the last snapshot and replays the journal up to its first gap. */
async function loadFiles(files: SqlJsDatabaseFiles): Promise<number> {
  const snapshot = await get<Snapshot>(SNAPSHOT_KEY);
  files.importFiles(snapshot?.files ?? {});
  for (let changeCount = snapshot?.changeCount ?? 0; ; changeCount += 1) {
    const json = localStorage.getItem(JOURNAL_KEY_PREFIX + (changeCount + 1));
    if (json === null) return changeCount;
    await applyChange(files, JSON.parse(json) as FileChange);
  }
}

/**
 * Keeps `files` across reloads. A browser may abort an IndexedDB write when the page closes, so each commit
 * also goes to a journal in localStorage, which is synchronous, until a snapshot in IndexedDB includes it.
 * `initialFiles` replaces whatever was stored.
 */
export async function persistDatabaseFiles(
  files: SqlJsDatabaseFiles,
  initialFiles?: Record<string, Uint8Array>,
): Promise<void> {
  if (initialFiles) files.importFiles(initialFiles);
  let changeCount = initialFiles ? 0 : await loadFiles(files);
  let isSnapshotScheduled = false;
  let isJournalFull = false;

  async function saveSnapshot(): Promise<void> {
    const snapshot: Snapshot = { changeCount, files: files.exportFiles() };
    isSnapshotScheduled = false;
    await set(SNAPSHOT_KEY, snapshot);
    deleteJournal(snapshot.changeCount);
    isJournalFull = false;
  }

  await saveSnapshot();
  deleteJournal();

  files.onFileChange = (change) => {
    changeCount += 1;
    try {
      if (!isJournalFull) localStorage.setItem(JOURNAL_KEY_PREFIX + changeCount, JSON.stringify(change));
    } catch {
      // A restore or the demo outlet exceeds the quota. Freeing it leaves room for the secure store.
      isJournalFull = true;
      deleteJournal();
    }
    if (!isSnapshotScheduled) setTimeout(saveSnapshot, SNAPSHOT_DELAY_MS);
    isSnapshotScheduled = true;
  };
}
