import { eq, getTableName } from 'drizzle-orm';

import { billCounters } from '@/core/billing/bill-tables';
import type { AccountContext } from '@/core/database/account-context';
import type { Database } from '@/core/database/database';
import { defineLocalSetting } from '@/core/database/local-settings';
import type { Language } from '@/core/locale/language';
import { findOutlet, getCurrentBusinessDate } from '@/core/outlet/outlet';
import type { Services } from '@/core/platform/services';
import { dailyTotals } from '@/core/sales/sales-tables';
import { getTranslator } from '@/locales';

import { createDailySummary, DAILY_SUMMARY_ID, getSummaryTimeMs } from './daily-summary';
import type { NotificationPermission, Notifier } from './notifier';

const isEnabledSetting = defineLocalSetting('isDailySummaryEnabled', true);
const hasPromptedSetting = defineLocalSetting('hasPromptedForNotifications', false);

/** Lets the screen show a saved bill before the summary's queries run. */
export const COMMIT_DELAY_MS = 300;

const lastTaskByNotifier = new WeakMap<Notifier, Promise<unknown>>();

/** Runs tasks one at a time, so that an older total or a late schedule can never overwrite a newer request. */
function enqueueTask(notifier: Notifier, task: () => Promise<void>): Promise<void> {
  const result = (lastTaskByNotifier.get(notifier) ?? Promise.resolve()).then(task, task);
  lastTaskByNotifier.set(notifier, result);
  return result;
}

export function isDailySummaryEnabled(database: Database): boolean {
  return isEnabledSetting.getValue(database);
}

export function setDailySummaryEnabled({ database }: AccountContext, isEnabled: boolean): void {
  isEnabledSetting.setValue(database, isEnabled);
}

function createChannel(notifier: Notifier, language: Language): Promise<void> {
  return notifier.setChannelName(getTranslator(language, 'notifications')('summary.channelName'));
}

export async function requestSummaryPermission(
  { database, services: { notifier } }: AccountContext,
  language: Language,
): Promise<NotificationPermission> {
  hasPromptedSetting.setValue(database, true);
  await createChannel(notifier, language);
  return notifier.requestPermission();
}

/** Only this phone writes its series' counter, so restored bills do not count. */
function hasSavedBill({ database, identity }: AccountContext): boolean {
  const counters = database.orm
    .select()
    .from(billCounters)
    .where(eq(billCounters.series, identity.billSeries));
  return counters.get() !== undefined;
}

async function scheduleSummary(context: AccountContext, language: Language): Promise<void> {
  const { database, services } = context;
  const { notifier, clock } = services;
  if (!findOutlet(database) || !isDailySummaryEnabled(database)) {
    return notifier.cancelNotification(DAILY_SUMMARY_ID);
  }

  const businessDate = getCurrentBusinessDate(context);
  const summary = createDailySummary(database, businessDate, language);
  if (!hasPromptedSetting.getValue(database) && hasSavedBill(context)) {
    await requestSummaryPermission(context, language);
  }
  if (!summary || (await notifier.getPermission()) !== 'granted') {
    return notifier.cancelNotification(DAILY_SUMMARY_ID);
  }

  await createChannel(notifier, language);
  // Android can deliver up to an hour late, so after the trigger time a pending summary is left in place.
  if (clock.getTimeMs() < getSummaryTimeMs(businessDate)) await notifier.scheduleNotification(summary);
}

/** Makes the scheduled notification match the switch, the permission and the current day's totals. */
export function refreshDailySummary(context: AccountContext, language: Language): Promise<void> {
  return enqueueTask(context.services.notifier, () => scheduleSummary(context, language));
}

/** For sign-out and account deletion. Call it once the account's database can no longer change. */
export function cancelDailySummary({ notifier }: Services): Promise<void> {
  return enqueueTask(notifier, () => notifier.cancelNotification(DAILY_SUMMARY_ID));
}

interface SummaryScheduler {
  requestRefresh(): void;
  /** Leaves the notification scheduled, so that it fires while the app is closed. */
  stop(): void;
}

/** Refreshes now and after each commit that changes the daily totals: a save, a cancellation or a pull. */
export function startSummaryScheduler(context: AccountContext, language: Language): SummaryScheduler {
  let isRefreshPending = false;
  let isStopped = false;
  let commitTimer: ReturnType<typeof setTimeout> | undefined;

  function requestRefresh(): void {
    clearTimeout(commitTimer);
    commitTimer = undefined;
    if (isRefreshPending) return;
    isRefreshPending = true;
    enqueueTask(context.services.notifier, async () => {
      isRefreshPending = false;
      if (!isStopped) await scheduleSummary(context, language);
    }).catch((error) => console.error('Scheduling the daily summary failed', error));
  }

  const unsubscribe = context.database.subscribe((changedTableNames) => {
    if (changedTableNames.has(getTableName(dailyTotals)))
      commitTimer ??= setTimeout(requestRefresh, COMMIT_DELAY_MS);
  });
  requestRefresh();

  return {
    requestRefresh,
    stop() {
      isStopped = true;
      clearTimeout(commitTimer);
      unsubscribe();
    },
  };
}
