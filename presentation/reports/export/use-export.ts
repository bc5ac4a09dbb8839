import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountContext } from '@/core/database/account-context';
import type { ExportedFile } from '@/core/export/export-file';
import { createProgressCallback } from '@/core/export/export-progress';
import type { ProgressCallback } from '@/core/export/zip-stream';
import { EXPORT_ERROR_CODES } from '@/core/reports/export-source';
import type { DateRange } from '@/core/time/india-time';
import { useAccountContext } from '@/presentation/database/account-context';
import { runAfterSheetsClose, useCommand } from '@/presentation/theme';

type Exporter = (
  context: AccountContext,
  range: DateRange,
  onProgress: ProgressCallback,
) => Promise<ExportedFile>;

export interface ExportControl {
  /** Null unless an export has started its work. `progress` is from 0 to 1. */
  status: { range: DateRange; progress: number } | null;
  startExport: (range: DateRange, exporter: Exporter) => void;
  cancelExport: () => void;
}

/** Runs one export at a time and passes its file to the share sheet. Render `ExportProgressSheet` with the result. */
export function useExport(): ExportControl {
  const { t } = useTranslation('reports');
  const context = useAccountContext();
  const [status, setStatus] = useState<ExportControl['status']>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const { clock, shareSheet } = context.services;

  async function exportAndShare(range: DateRange, exporter: Exporter): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let file: ExportedFile;
    try {
      const onProgress = createProgressCallback(clock, signal, (progress) => setStatus({ range, progress }));
      file = await exporter(context, range, onProgress);
    } catch (error) {
      if (signal.aborted) return;
      throw error;
    } finally {
      setStatus(null);
    }
    // iOS cannot present the share sheet while the progress sheet is on the screen.
    await new Promise<void>((resolve) => runAfterSheetsClose(resolve));
    if (!signal.aborted) await shareSheet.shareFile(file.uri, file.mimeType);
  }

  const command = useCommand(exportAndShare, {
    isRepeatable: true,
    failureMessage: t('export.errors.failed'),
    getErrorMessage(code) {
      const exportCode = EXPORT_ERROR_CODES.find((candidate) => candidate === code);
      return exportCode && t(`export.errors.${exportCode}`);
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return { status, startExport: command.run, cancelExport: () => controllerRef.current?.abort() };
}
