import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getStockStatus, type StockLevel, sumStockValuePaise } from '@/core/inventory/stock-levels';
import { getNameKey } from '@/core/menu/name-key';
import { formatRupees } from '@/core/money/format-money';
import { HistoryNotice } from '@/presentation/backup';
import {
  Card,
  Chip,
  ChipRow,
  EmptyState,
  FAB_CLEARANCE,
  getGroupPosition,
  GroupedRow,
  SearchField,
  Text,
  useTheme,
  VirtualList,
} from '@/presentation/theme';

import { openNewStockItem } from '../inventory-routes';
import { NoMatches } from './no-matches';
import { StockRow } from './stock-row';

interface StockListProps {
  levels: StockLevel[];
  startsWithLowStock: boolean;
}

const MAX_ITEMS_WITHOUT_SEARCH = 6;

export function StockList({ levels, startsWithLowStock }: StockListProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['inventory', 'common']);
  const [searchText, setSearchText] = useState('');
  const [isLowFilterOn, setIsLowFilterOn] = useState(startsWithLowStock);
  const lowLevels = levels.filter((level) => getStockStatus(level) !== 'normal');
  const isFiltered = isLowFilterOn && lowLevels.length > 0;
  const searchKey = getNameKey(searchText);
  const unsearchedLevels = isFiltered ? lowLevels : levels;
  const rows = searchKey
    ? levels.filter(({ name }) => getNameKey(name).includes(searchKey))
    : unsearchedLevels;

  if (levels.length === 0) {
    return (
      <ScrollView contentContainerStyle={tw`grow`}>
        <EmptyState
          icon="package"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('item.add'), icon: 'plus', onPress: openNewStockItem }}
        />
      </ScrollView>
    );
  }

  return (
    <VirtualList
      data={rows}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: FAB_CLEARANCE }}
      ListHeaderComponent={
        <View style={tw`gap-2 px-4 pb-2 pt-1`}>
          <HistoryNotice />
          <Card style={tw`flex-row flex-wrap items-center justify-between gap-x-3 py-3`}>
            <View>
              <Text>{t('stockValue')}</Text>
              <Text variant="label" color="muted">
                {t('common:counts.items', { count: levels.length })}
              </Text>
            </View>
            <Text variant="title" isNumeric>
              {formatRupees(sumStockValuePaise(levels))}
            </Text>
          </Card>
          {(levels.length > MAX_ITEMS_WITHOUT_SEARCH || searchText !== '') && (
            <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('searchStock')} />
          )}
          {lowLevels.length > 0 && !searchKey && (
            <ChipRow style={tw`-my-1`}>
              <Chip
                label={t('common:states.all')}
                isSelected={!isFiltered}
                onPress={() => setIsLowFilterOn(false)}
              />
              <Chip
                icon="triangle-alert"
                label={t('lowStockBadge', { count: lowLevels.length })}
                isSelected={isFiltered}
                onPress={() => setIsLowFilterOn(true)}
              />
            </ChipRow>
          )}
        </View>
      }
      ListEmptyComponent={NoMatches}
      renderItem={({ item, index }) => (
        <GroupedRow {...getGroupPosition(index, rows.length)}>
          <StockRow level={item} />
        </GroupedRow>
      )}
    />
  );
}
