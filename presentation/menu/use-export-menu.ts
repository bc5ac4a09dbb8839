import { useTranslation } from 'react-i18next';

import { writeWorkbookFile } from '@/core/export/export-file';
import { exportMenuWorkbook, MENU_FILE_NAME } from '@/core/menu/spreadsheet/export-menu';
import { useAccountContext } from '@/presentation/database/account-context';
import { useCommand } from '@/presentation/theme';

/** Writes the menu to an .xlsx file and opens the share sheet. */
export function useExportMenu(): ReturnType<typeof useCommand<[]>> {
  const { t } = useTranslation('menu');
  const { database, services } = useAccountContext();
  return useCommand(
    async () => {
      const file = await writeWorkbookFile(services, MENU_FILE_NAME, await exportMenuWorkbook(database));
      await services.shareSheet.shareFile(file.uri, file.mimeType);
    },
    { failureMessage: t('exportFailed') },
  );
}
