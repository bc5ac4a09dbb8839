import JSZip from 'jszip';

import { sumBy } from '@/core/money/arithmetic';
import type { Services } from '@/core/platform/services';

import { type ExportedFile, writeExportFile, writeWorkbookFile } from './export-file';
import { scaleProgress } from './export-progress';
import { type ProgressCallback, streamZip } from './zip-stream';

const ZIP_MIME_TYPE = 'application/zip';

// The part of the progress bar that the workbooks take. The rest is for writing the archive.
const GENERATION_SHARE = 0.97;

export interface WorkbookJob {
  /** Without an extension. */
  name: string;
  /** Its share of the work, relative to the other jobs. */
  weight: number;
  generateBytes(onProgress: ProgressCallback): Promise<Uint8Array>;
}

export async function exportWorkbook(
  services: Services,
  job: WorkbookJob,
  onProgress: ProgressCallback,
): Promise<ExportedFile> {
  return writeWorkbookFile(services, `${job.name}.xlsx`, await job.generateBytes(onProgress));
}

/** Runs one job at a time, so memory holds one uncompressed workbook and the compressed earlier ones. */
export async function exportWorkbookArchive(
  services: Services,
  archiveName: string,
  jobs: WorkbookJob[],
  onProgress: ProgressCallback,
): Promise<ExportedFile> {
  const zip = new JSZip();
  const progressPerWeight = GENERATION_SHARE / sumBy(jobs, (job) => job.weight);
  let start = 0;
  for (const job of jobs) {
    const end = start + job.weight * progressPerWeight;
    zip.file(`${job.name}.xlsx`, await job.generateBytes(scaleProgress(onProgress, start, end)));
    start = end;
  }

  return writeExportFile(
    services,
    { fileName: `${archiveName}.zip`, mimeType: ZIP_MIME_TYPE },
    (appendBytes) =>
      streamZip(zip, { compression: 'STORE' }, appendBytes, scaleProgress(onProgress, GENERATION_SHARE, 1)),
  );
}
