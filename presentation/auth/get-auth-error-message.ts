import type { TFunction } from 'i18next';

import { ApiError } from '@/core/api/api-error';

const SECONDS_PER_MINUTE = 60;

/** The sentence for a failed code request or verification. */
export function getAuthErrorMessage(t: TFunction<'auth'>, error: unknown, isOnline: boolean): string {
  if (!(error instanceof ApiError)) return t('errors.storage');

  const minuteCount = Math.ceil((error.retryAfterSeconds ?? 1) / SECONDS_PER_MINUTE);
  switch (error.code) {
    case 'unreachable':
      return t(isOnline ? 'errors.unreachable' : 'errors.offline');
    case 'code_incorrect':
      return t('errors.codeIncorrect');
    case 'code_expired':
      return t('errors.codeExpired');
    case 'phone_locked':
      return t('errors.locked', { count: minuteCount });
    case 'rate_limited':
      return t('errors.rateLimited', { count: minuteCount });
    case 'sms_unavailable':
      return t('errors.smsUnavailable');
    case 'series_exhausted':
      return t('errors.seriesExhausted');
    default:
      return t('errors.server');
  }
}
