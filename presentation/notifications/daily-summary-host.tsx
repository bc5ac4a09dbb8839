import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { DAILY_SUMMARY_ID } from '@/core/notifications/daily-summary';
import { startSummaryScheduler } from '@/core/notifications/summary-scheduler';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLanguage } from '@/presentation/i18n';
import { selectReportPeriod } from '@/presentation/reports/report-period-store';

/** Keeps the daily summary scheduled, and opens today's report when it is tapped. */
export function DailySummaryHost(): null {
  const context = useAccountContext();
  const language = useLanguage();
  const { notifier } = context.services;

  useEffect(() => {
    const scheduler = startSummaryScheduler(context, language);
    // Timers stop in the background, and the permission can change in the system's settings meanwhile.
    const subscription = AppState.addEventListener('change', scheduler.requestRefresh);
    return () => {
      subscription.remove();
      scheduler.stop();
    };
  }, [context, language]);

  useEffect(
    () =>
      notifier.subscribeToTaps((id) => {
        if (id !== DAILY_SUMMARY_ID) return;
        selectReportPeriod({ preset: 'today' });
        router.navigate('/reports');
      }),
    [notifier],
  );

  return null;
}
