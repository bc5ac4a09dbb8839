import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      icon="circle-alert"
      tone="error"
      title={title ?? t('errors.title')}
      message={message ?? t('errors.loadFailed')}
      action={onRetry && { label: t('actions.retry'), icon: 'rotate-cw', onPress: onRetry }}
    />
  );
}
