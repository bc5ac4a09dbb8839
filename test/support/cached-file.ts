import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../..');
const CACHE_DIRECTORY = join(tmpdir(), 'raseed-cache');

function hashDirectories(directories: string[]): string {
  const hash = createHash('sha256');
  for (const directory of directories.map((name) => join(ROOT_DIRECTORY, name))) {
    // meta/ holds a timestamp and a random id.
    const names = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter(
      (name) => !name.includes('meta/'),
    );
    for (const path of names.sort().map((name) => join(directory, name))) {
      if (statSync(path).isFile()) hash.update(readFileSync(path));
    }
  }
  return hash.digest('hex').slice(0, 12);
}

/** Returns the path of the file that `writeFile` makes. It runs again when a file in `sourceDirectories` changes. */
export async function getCachedFile(
  fileName: string,
  sourceDirectories: string[],
  writeFile: (path: string) => Promise<void>,
): Promise<string> {
  const path = join(CACHE_DIRECTORY, `${hashDirectories(sourceDirectories)}-${fileName}`);
  if (!existsSync(path)) {
    // Another process may be making the same file.
    const partialPath = `${path}.${process.pid}`;
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    await writeFile(partialPath);
    renameSync(partialPath, path);
  }
  return path;
}
