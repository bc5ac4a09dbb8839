import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportRefusal } from '@/core/menu/import/import-limits';
import type { ImportedMenu } from '@/core/menu/import/imported-menu';
import { MENU_FILE_MIME_TYPES, readMenuFile } from '@/core/menu/import/read-menu-file';
import { useServices } from '@/presentation/database/services-context';
import { Banner, Button, ListGroup, ListRow, Screen, Text, useCommand } from '@/presentation/theme';

import { useExportMenu } from '../use-export-menu';
import { ImportReview } from './import-review';
import { SampleSheet } from './sample-sheet';

type FileResult = { fileName: string; menu?: ImportedMenu; refusal?: ImportRefusal };

export function FileScreen(): ReactElement {
  const { t } = useTranslation(['menuImport', 'menu']);
  const { filePicker } = useServices();
  const exportMenu = useExportMenu();
  const [result, setResult] = useState<FileResult | null>(null);

  const chooseFile = useCommand(
    async () => {
      const file = await filePicker.pickFile(MENU_FILE_MIME_TYPES);
      if (!file) return;
      try {
        setResult({ fileName: file.name, menu: await readMenuFile(file) });
      } catch (error) {
        if (!(error instanceof ImportRefusal)) throw error;
        setResult({ fileName: file.name, refusal: error });
      }
    },
    { failureMessage: t('refusals.unreadableFile'), isRepeatable: true },
  );

  if (result?.menu)
    return <ImportReview menu={result.menu} fileName={result.fileName} onBack={() => setResult(null)} />;
  return (
    <Screen
      title={t('file.title')}
      footer={
        <Button
          icon="file-up"
          label={t('file.choose')}
          isLoading={chooseFile.isRunning}
          onPress={chooseFile.run}
        />
      }
    >
      {result?.refusal && (
        <Banner
          tone="error"
          title={result.fileName}
          message={t(`refusals.${result.refusal.code}`, { lineNumber: result.refusal.lineNumber })}
        />
      )}
      <Text variant="secondary" color="muted">
        {t('file.help')}
      </Text>
      <SampleSheet />
      <ListGroup footer={t('file.matching')}>
        <ListRow
          icon="file-spreadsheet"
          label={t('menu:export')}
          description={t('file.templateHint')}
          onPress={exportMenu.run}
        />
      </ListGroup>
    </Screen>
  );
}
