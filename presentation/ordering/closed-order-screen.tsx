import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/presentation/theme';

export function ClosedOrderScreen(): ReactElement {
  const { t } = useTranslation(['ordering', 'common']);
  const router = useRouter();
  return (
    <Screen title={t('cart.title')}>
      <EmptyState
        icon="receipt-indian-rupee"
        tone="neutral"
        title={t('closedTitle')}
        message={t('common:commandErrors.orderClosed')}
        action={{ label: t('common:notFound.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
