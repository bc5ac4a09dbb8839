import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCounterLocation } from '@/core/orders/store-order';
import { getOutlet } from '@/core/outlet/outlet';
import { getSetupProgress } from '@/core/outlet/setup-progress';
import { getDashboard } from '@/core/sales/dashboard';
import { AccountBanners, HistoryNotice } from '@/presentation/backup';
import { useBusinessDate } from '@/presentation/database/use-business-date';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useDateFormat } from '@/presentation/i18n';
import { useCurrentMealTime } from '@/presentation/ordering/use-current-meal-time';
import { useOrderNavigation } from '@/presentation/ordering/use-order-navigation';
import { PinResetBanner } from '@/presentation/pin';
import { selectReportPeriod } from '@/presentation/reports/report-period-store';
import { Fab, ListGroup, ListRow, Screen, useIsWide, useTheme } from '@/presentation/theme';

import { PendingWork } from './pending-work';
import { SalesBreakdown } from './sales-breakdown';
import { SetupChecklist } from './setup-checklist';
import { SummaryCard } from './summary-card';
import { TableGrid } from './table-grid';

export function HomeScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['home', 'common']);
  const router = useRouter();
  const isWide = useIsWide();
  const { formatDayMonth } = useDateFormat();
  const { openNewOrder } = useOrderNavigation();
  const businessDate = useBusinessDate();
  const mealTime = useCurrentMealTime();
  const outlet = useLiveQuery(getOutlet);
  const dashboard = useLiveQuery(getDashboard, businessDate);
  const setupProgress = useLiveQuery(getSetupProgress);

  function openNewParcel(): void {
    openNewOrder(getCounterLocation('parcel'));
  }

  function openTodayReport(): void {
    selectReportPeriod({ preset: 'today' });
    router.navigate('/reports');
  }

  const hasTables = setupProgress.tables;
  const hasChecklist = !setupProgress.firstBill;
  const hasTwoPanes = isWide && hasTables;

  return (
    <Screen
      isTab
      isFullWidth={hasTwoPanes}
      title={outlet.name}
      subtitle={`${t(`common:mealTimes.${mealTime}`)} · ${formatDayMonth(businessDate)}`}
      fab={<Fab label={t('newParcel')} onPress={openNewParcel} />}
    >
      <AccountBanners />
      <PinResetBanner />
      <HistoryNotice />
      <View style={tw.style(hasTwoPanes ? 'flex-row gap-6' : 'gap-3')}>
        <View style={tw.style('gap-4', hasTwoPanes && 'w-90')}>
          <View>
            <SummaryCard dashboard={dashboard} onPress={openTodayReport} />
            <PendingWork />
          </View>
          {hasTwoPanes && <SalesBreakdown dashboard={dashboard} />}
        </View>
        <View style={tw.style('gap-6', hasTwoPanes && 'flex-1')}>
          {hasTables && <TableGrid />}
          {hasChecklist && <SetupChecklist progress={setupProgress} onNewParcel={openNewParcel} />}
          {!hasTwoPanes && <SalesBreakdown dashboard={dashboard} />}
          {!hasTables && !hasChecklist && (
            <ListGroup>
              <ListRow
                icon="armchair"
                label={t('checklist.tables')}
                onPress={() => router.navigate('/more/tables')}
              />
            </ListGroup>
          )}
        </View>
      </View>
    </Screen>
  );
}
