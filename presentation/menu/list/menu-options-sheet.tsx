import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type Disclosure } from '@/presentation/theme';

import { useExportMenu } from '../use-export-menu';
import { useOpenMenuEditor } from '../use-open-menu-editor';

export function MenuOptionsSheet({ sheet }: { sheet: Disclosure }): ReactElement {
  const { t } = useTranslation(['menu', 'menuImport']);
  const openEditor = useOpenMenuEditor();
  const exportMenu = useExportMenu();
  return (
    <ActionSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('options')}
      actions={[
        {
          icon: 'clipboard-paste',
          label: t('menuImport:paste.title'),
          description: t('menuImport:paste.summary'),
          onPress: () => openEditor('/menu-import/paste'),
        },
        {
          icon: 'file-up',
          label: t('menuImport:file.title'),
          description: t('menuImport:file.summary'),
          onPress: () => openEditor('/menu-import/file'),
        },
        {
          icon: 'file-spreadsheet',
          label: t('export'),
          description: t('exportSummary'),
          onPress: () => exportMenu.run(),
        },
        { icon: 'archive', label: t('archive.title'), onPress: () => openEditor('/menu-archive') },
      ]}
    />
  );
}
