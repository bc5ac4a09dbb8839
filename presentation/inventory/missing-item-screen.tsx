import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/presentation/theme';

export function MissingItemScreen(): ReactElement {
  const { t } = useTranslation('inventory');
  return (
    <MissingRecordScreen screenTitle={t('title')} title={t('missing.title')} message={t('missing.message')} />
  );
}
