import { useRouter } from 'expo-router';
import { type ReactElement, useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { findPinResetTime } from '@/core/pin/owner-pin';
import { isPinResetRecent } from '@/core/pin/pin-reset';
import { MINUTE_MS } from '@/core/time/india-time';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useDateFormat } from '@/presentation/i18n';
import { Banner } from '@/presentation/theme';

/** Tells the owner for 24 hours that "Forgot PIN" was used. It cannot be dismissed. */
export function PinResetBanner(): ReactElement | null {
  const { t } = useTranslation('pin');
  const router = useRouter();
  const { formatDateTime } = useDateFormat();
  const { database, services } = useAccountContext();
  const resetAt = useLiveQuery(findPinResetTime);
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  const isVisible = resetAt !== null && isPinResetRecent(database, services.clock.getTimeMs());

  useEffect(() => {
    if (resetAt === null) return;
    const timer = setInterval(renderAgain, MINUTE_MS);
    return () => clearInterval(timer);
  }, [resetAt]);

  if (!isVisible) return null;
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
