import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/presentation/theme';

export function NoSearchResults(): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  return (
    <EmptyState
      icon="search-x"
      tone="neutral"
      title={t('common:states.noResults')}
      message={t('noResultsHint')}
    />
  );
}
