import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, useGoBack } from '@/presentation/theme';

export function MissingRecordScreen(): ReactElement {
  const { t } = useTranslation(['inventory', 'common']);
  const goBack = useGoBack();
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="search-x"
        tone="neutral"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('common:actions.back'), onPress: goBack }}
      />
    </Screen>
  );
}
