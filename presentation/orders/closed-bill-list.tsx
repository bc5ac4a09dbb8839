import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listDuplicateBills, searchBills } from '@/core/billing/search-bills';
import { HistoryNotice, useIsHistoryIncomplete } from '@/presentation/backup';
import { useBusinessDate } from '@/presentation/database/use-business-date';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { Banner, EmptyState, useSelectedDate, useTheme, VirtualList } from '@/presentation/theme';

import { BillRow } from './bill-row';
import { DateStepper } from './date-stepper';
import { NoSearchResults } from './no-search-results';
import { useBillPages } from './use-bill-pages';

interface ClosedBillListProps {
  searchText: string;
  /** Only beside a detail pane. While it is null, the list selects its first bill. */
  selectedBillId?: string | null;
  onSelectBill: (billId: string) => void;
}

export function ClosedBillList({
  searchText,
  selectedBillId,
  onSelectBill,
}: ClosedBillListProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['orders', 'common']);
  const today = useBusinessDate();
  const [businessDate, selectDate] = useSelectedDate(today);
  const { bills, loadMore } = useBillPages(searchBills, { businessDate, searchText });
  const duplicate = useLiveQuery(listDuplicateBills, businessDate).at(-1);
  const isHistoryIncomplete = useIsHistoryIncomplete();
  const firstBillId = bills[0]?.id;

  useEffect(() => {
    if (selectedBillId === null && firstBillId) onSelectBill(firstBillId);
  }, [selectedBillId, firstBillId, onSelectBill]);

  const notices = (isHistoryIncomplete || duplicate) && (
    <View style={tw`gap-2 px-4 py-2`}>
      <HistoryNotice />
      {duplicate && (
        <Banner
          tone="warning"
          title={t('duplicate.title')}
          message={t('duplicate.message', { ...duplicate })}
          action={{
            label: t('duplicate.open', { billNumber: duplicate.billNumber }),
            onPress: () => onSelectBill(duplicate.billId),
          }}
        />
      )}
    </View>
  );

  return (
    <View style={tw`flex-1`}>
      <DateStepper date={businessDate} today={today} onChange={selectDate} />
      <VirtualList
        key={businessDate}
        data={bills}
        extraData={selectedBillId}
        keyExtractor={(bill) => bill.id}
        renderItem={({ item }) => (
          <BillRow
            bill={item}
            showsDate={item.businessDate !== businessDate}
            isSelected={item.id === selectedBillId}
            onPress={onSelectBill}
          />
        )}
        onEndReached={loadMore}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={notices || null}
        ListEmptyComponent={
          searchText.trim() ? (
            <NoSearchResults />
          ) : (
            <EmptyState
              icon="receipt-indian-rupee"
              title={t('noBills.title')}
              message={t('noBills.message')}
            />
          )
        }
      />
    </View>
  );
}
