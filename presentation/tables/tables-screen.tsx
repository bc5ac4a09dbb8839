import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sumBy } from '@/core/money/arithmetic';
import { listTableStates } from '@/core/orders/table-status';
import type { DiningTable } from '@/core/tables/dining-tables';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import {
  EmptyState,
  Fab,
  FAB_CLEARANCE,
  Screen,
  useDisclosure,
  useIsWide,
  VirtualList,
} from '@/presentation/theme';

import { AddTablesSheet } from './add-tables-sheet';
import { EditTableSheet } from './edit-table-sheet';
import { TableCard } from './table-card';

export function TablesScreen(): ReactElement {
  const { t } = useTranslation('tables');
  const columnCount = useIsWide() ? 4 : 2;
  const addSheet = useDisclosure();
  const [editedTable, setEditedTable] = useState<DiningTable | null>(null);
  const tableStates = useLiveQuery(listTableStates);
  const tables = tableStates.map((state) => state.table);
  const hasTables = tables.length > 0;
  const seatCount = sumBy(tables, (table) => table.seatCount);

  return (
    <>
      <Screen
        title={t('title')}
        subtitle={
          hasTables
            ? `${t('tableCount', { count: tables.length })} · ${t('seatCount', { count: seatCount })}`
            : undefined
        }
        isScrollable={!hasTables}
        isPadded={false}
        fab={hasTables && <Fab icon="plus" label={t('add.title')} onPress={addSheet.open} />}
      >
        {hasTables ? (
          <VirtualList
            data={tableStates}
            numColumns={columnCount}
            keyExtractor={(state) => state.table.id}
            renderItem={({ item }) => <TableCard state={item} onPress={() => setEditedTable(item.table)} />}
            contentContainerStyle={{ paddingHorizontal: 12, paddingTop: 4, paddingBottom: FAB_CLEARANCE }}
          />
        ) : (
          <EmptyState
            icon="armchair"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('add.title'), icon: 'plus', onPress: addSheet.open }}
          />
        )}
      </Screen>
      <AddTablesSheet sheet={addSheet} tables={tables} />
      {editedTable && (
        <EditTableSheet
          key={editedTable.id}
          table={editedTable}
          otherTables={tables.filter((table) => table.id !== editedTable.id)}
          onDismissed={() => setEditedTable(null)}
        />
      )}
    </>
  );
}
