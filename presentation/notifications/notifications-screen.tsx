import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import {
  isDailySummaryEnabled,
  refreshDailySummary,
  requestSummaryPermission,
  setDailySummaryEnabled,
} from '@/core/notifications/summary-scheduler';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useLanguage } from '@/presentation/i18n';
import { Banner, ListGroup, ListRow, Screen, SwitchRow, useCommand } from '@/presentation/theme';

import { SummaryPreview } from './summary-preview';
import { useNotificationPermission } from './use-notification-permission';

const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';
const EXACT_ALARM_MIN_API_LEVEL = 31;

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation(['notifications', 'common']);
  const context = useAccountContext();
  const language = useLanguage();
  const isEnabled = useLiveQuery(isDailySummaryEnabled);
  const { permission, reloadPermission } = useNotificationPermission();
  const { linkOpener } = context.services;
  const hasExactAlarmSetting = Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_MIN_API_LEVEL;

  const changeSetting = useCommand(async (shouldEnable: boolean) => {
    setDailySummaryEnabled(context, shouldEnable);
    if (shouldEnable) await requestSummaryPermission(context, language);
    reloadPermission();
    await refreshDailySummary(context, language);
  });
  const openSettings = useCommand((open: () => Promise<void>) => open(), {
    failureMessage: t('settingsFailed'),
  });

  return (
    <Screen title={t('title')}>
      {isEnabled && permission === 'denied' && (
        <Banner
          tone="warning"
          icon="bell-off"
          title={t('denied.title')}
          message={t('denied.message')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: () => openSettings.run(() => linkOpener.openAppSettings()),
          }}
        />
      )}
      {isEnabled && permission === 'undetermined' && (
        <Banner
          icon="bell-ring"
          message={t('undetermined.message')}
          action={{ label: t('undetermined.allow'), onPress: () => changeSetting.run(true) }}
        />
      )}
      <ListGroup footer={t('footer')}>
        <SwitchRow
          icon="bell"
          label={t('switch.label')}
          description={t('switch.description')}
          value={isEnabled}
          onChange={changeSetting.run}
        />
        {isEnabled && hasExactAlarmSetting && (
          <ListRow
            icon="alarm-clock"
            label={t('exactAlarm.label')}
            description={t('exactAlarm.description')}
            onPress={() => openSettings.run(() => linkOpener.openSystemSettings(EXACT_ALARM_SETTINGS_ACTION))}
          />
        )}
      </ListGroup>
      <SummaryPreview />
    </Screen>
  );
}
