import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from './screen';
import { EmptyState } from '../components/empty-state';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('common');
  const router = useRouter();
  return (
    <Screen>
      <EmptyState
        icon="signpost"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
