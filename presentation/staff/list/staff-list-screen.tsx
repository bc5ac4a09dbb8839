import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isEmployedOn, markRemainingPresent } from '@/core/staff/salary-entries';
import { listStaffSummaries } from '@/core/staff/staff-list';
import { useAccountContext } from '@/presentation/database/account-context';
import { useBusinessDate } from '@/presentation/database/use-business-date';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import {
  Button,
  EmptyState,
  IconButton,
  playSuccessHaptic,
  Screen,
  SectionTitle,
  useSelectedDate,
  useTheme,
  VirtualList,
} from '@/presentation/theme';

import { useStaffCommand } from '../use-staff-command';
import { StaffCard } from './staff-card';
import { StaffListHeader } from './staff-list-header';

function openNewStaff(): void {
  router.push('/staff/new');
}

export function StaffListScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('staff');
  const context = useAccountContext();
  const today = useBusinessDate();
  const [date, selectDate] = useSelectedDate(today);
  const members = useLiveQuery(listStaffSummaries, today, date);
  const employedMembers = members.filter((member) => isEmployedOn(member, date));
  const unmarkedCount = employedMembers.filter(({ attendance }) => attendance === null).length;
  const firstInactiveId = members.find(({ isActive }) => !isActive)?.id;

  const markRemaining = useStaffCommand(() => {
    markRemainingPresent(context, date);
    playSuccessHaptic();
  });

  if (members.length === 0) {
    return (
      <Screen title={t('title')}>
        <EmptyState
          icon="users"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('member.add'), icon: 'plus', onPress: openNewStaff }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      isPadded={false}
      actions={<IconButton icon="user-plus" variant="tonal" label={t('member.add')} onPress={openNewStaff} />}
      footer={
        unmarkedCount > 0 && (
          <Button
            icon="check-check"
            label={t(
              unmarkedCount < employedMembers.length ? 'attendance.markRemaining' : 'attendance.markAll',
            )}
            onPress={() => markRemaining.run()}
          />
        )
      }
    >
      <VirtualList
        data={members}
        keyExtractor={({ id }) => id}
        contentContainerStyle={tw`pb-4`}
        ListHeaderComponent={
          <StaffListHeader members={members} today={today} date={date} onDateChange={selectDate} />
        }
        renderItem={({ item }) => (
          <>
            {item.id === firstInactiveId && (
              <View style={tw`px-4 pb-2 pt-3`}>
                <SectionTitle title={t('member.former')} />
              </View>
            )}
            <StaffCard member={item} date={date} />
          </>
        )}
      />
    </Screen>
  );
}
