import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { listTableStates, type TableState } from '@/core/orders/table-status';
import { useCurrentMinute } from '@/presentation/database/use-current-minute';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { SeatsSheet } from '@/presentation/ordering/seats-sheet';
import { useOrderNavigation } from '@/presentation/ordering/use-order-navigation';
import { SectionTitle, Text, useTheme } from '@/presentation/theme';

import { TableTile } from './table-tile';

const LARGE_TABLET_WIDTH = 1100;
/** Four columns of large tiles show this many tables on a tablet without scrolling. */
const MAX_LARGE_TILE_COUNT = 16;

/** `scaledWidth` is the window's width divided by the font scale, so larger text gets wider tiles. */
function getColumnCount(scaledWidth: number, tableCount: number): number {
  if (scaledWidth >= LARGE_TABLET_WIDTH && tableCount > MAX_LARGE_TILE_COUNT) return 6;
  if (scaledWidth >= 520) return 4;
  return scaledWidth >= 300 ? 3 : 2;
}

export function TableGrid(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('home');
  const { openOrder } = useOrderNavigation();
  const states = useLiveQuery(listTableStates);
  const timeMs = useCurrentMinute();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const columnCount = getColumnCount(scaledWidth, states.length);
  const hasLargeTiles = scaledWidth >= LARGE_TABLET_WIDTH && states.length <= MAX_LARGE_TILE_COUNT;
  const [sheetTableId, setSheetTableId] = useState<string | null>(null);

  function openTable({ table, orders: [order, ...otherOrders], freeSeats }: TableState): void {
    if (order && otherOrders.length === 0 && freeSeats.length === 0) openOrder(order);
    else setSheetTableId(table.id);
  }

  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`flex-1`}>
          <SectionTitle title={t('tables')} />
        </View>
        <Text variant="secondary" color="muted">
          {t('freeTables', {
            freeCount: states.filter(({ status }) => status === 'free').length,
            tableCount: states.length,
          })}
        </Text>
      </View>
      <View style={tw`-m-1 flex-row flex-wrap`}>
        {states.map((state) => (
          <View
            key={state.table.id}
            testID="table-cell"
            style={[tw`p-1`, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
          >
            <TableTile
              state={state}
              timeMs={timeMs}
              isLarge={hasLargeTiles}
              onPress={() => openTable(state)}
            />
          </View>
        ))}
      </View>
      <SeatsSheet
        tableState={states.find(({ table }) => table.id === sheetTableId)}
        onClose={() => setSheetTableId(null)}
      />
    </View>
  );
}
