import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/presentation/theme';

export function NoMatches(): ReactElement {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      icon="search-x"
      tone="neutral"
      title={t('states.noResults')}
      message={t('states.noResultsHint')}
    />
  );
}
