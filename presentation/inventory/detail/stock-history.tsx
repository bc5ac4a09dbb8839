import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { deleteStockEntry } from '@/core/inventory/stock-entries';
import { type HistoryMovement, listStockHistory } from '@/core/inventory/stock-history';
import type { StockLevel } from '@/core/inventory/stock-levels';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useDateFormat } from '@/presentation/i18n';
import {
  ActionSheet,
  EmptyState,
  GUTTER,
  ListGroup,
  SectionTitle,
  showToast,
  useCommand,
  useDisclosure,
  useTheme,
  VirtualList,
} from '@/presentation/theme';

import { useStockFormat } from '../use-stock-format';
import { MovementRow } from './movement-row';

const DAYS_PER_PAGE = 20;

export function StockHistory({ level, header }: { level: StockLevel; header: ReactElement }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('inventory');
  const { formatRelativeDate } = useDateFormat();
  const { formatStock } = useStockFormat();
  const context = useAccountContext();
  const entrySheet = useDisclosure();
  const [entry, setEntry] = useState<HistoryMovement>();
  const [dayCount, setDayCount] = useState(DAYS_PER_PAGE);
  const { days, hasMore } = useLiveQuery(listStockHistory, level.id, dayCount);

  const remove = useCommand((entryId: string) => {
    deleteStockEntry(context, entryId);
    showToast(t('history.removed'), { id: 'stock-entry' });
  });

  function selectEntry(movement: HistoryMovement): void {
    setEntry(movement);
    entrySheet.open();
  }

  return (
    <>
      <VirtualList
        data={days}
        keyExtractor={({ date }) => date}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: GUTTER }}
        onEndReached={() => hasMore && setDayCount(days.length + DAYS_PER_PAGE)}
        ListHeaderComponent={
          <>
            {header}
            {days.length > 0 && (
              <View style={tw`px-5 pt-4`}>
                <SectionTitle title={t('history.title')} />
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="shopping-basket"
            tone="neutral"
            title={t('history.emptyTitle')}
            message={t('history.empty')}
          />
        }
        renderItem={({ item: { date, movements } }) => (
          <View style={tw`px-4 pb-2 pt-1`}>
            <ListGroup title={formatRelativeDate(date)}>
              {movements.map((movement) => (
                <MovementRow
                  key={`${movement.id}:${movement.occurredAt}`}
                  movement={movement}
                  unit={level.unit}
                  onPress={
                    ['sale', 'return'].includes(movement.kind) ? undefined : () => selectEntry(movement)
                  }
                />
              ))}
            </ListGroup>
          </View>
        )}
      />
      {entry && (
        <ActionSheet
          isOpen={entrySheet.isOpen}
          onClose={entrySheet.close}
          title={t(`movements.${entry.kind}`)}
          subtitle={`${level.name} · ${formatStock(entry.quantityMilli, level.unit)}`}
          actions={[
            {
              icon: 'trash-2',
              label: t('history.remove'),
              description: t('history.removeHint'),
              isDestructive: true,
              onPress: () => remove.run(entry.id),
            },
          ]}
        />
      )}
    </>
  );
}
