import type { Services } from '@/core/platform/services';

import { XLSX_MIME_TYPE } from './workbook';

export interface ExportedFile {
  uri: string;
  mimeType: string;
}

/** Runs `write` on a new file. Earlier exports are deleted first, and a failed one is deleted too. */
export async function writeExportFile(
  { exportFiles }: Services,
  { fileName, mimeType }: { fileName: string; mimeType: string },
  write: (appendBytes: (bytes: Uint8Array) => void) => Promise<void>,
): Promise<ExportedFile> {
  exportFiles.deleteAllFiles();
  const file = exportFiles.createFile(fileName);
  try {
    await write((bytes) => file.appendBytes(bytes));
  } catch (error) {
    file.close();
    exportFiles.deleteAllFiles();
    throw error;
  }
  file.close();
  return { uri: file.uri, mimeType };
}

export function writeWorkbookFile(
  services: Services,
  fileName: string,
  bytes: Uint8Array,
): Promise<ExportedFile> {
  return writeExportFile(services, { fileName, mimeType: XLSX_MIME_TYPE }, async (appendBytes) =>
    appendBytes(bytes),
  );
}
