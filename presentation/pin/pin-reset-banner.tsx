import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findPinResetTime } from '@/core/pin/owner-pin';
import { isPinResetRecent } from '@/core/pin/pin-reset';
import { useCurrentMinute } from '@/presentation/database/use-current-minute';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useDateFormat } from '@/presentation/i18n';
import { Banner } from '@/presentation/theme';

/** Tells the owner for 24 hours that "Forgot PIN" was used. It cannot be dismissed. */
export function PinResetBanner(): ReactElement | null {
  const { t } = useTranslation('pin');
  const router = useRouter();
  const { formatDateTime } = useDateFormat();
  const resetAt = useLiveQuery(findPinResetTime);
  const isRecent = useLiveQuery(isPinResetRecent, useCurrentMinute());

  if (resetAt === null || !isRecent) return null;
  return (
    <Banner
      tone="warning"
      icon="shield-alert"
      title={t('resetNotice.title')}
      message={t('resetNotice.message', { time: formatDateTime(resetAt) })}
      action={{ label: t('resetNotice.action'), onPress: () => router.push('/more/activity') }}
    />
  );
}
