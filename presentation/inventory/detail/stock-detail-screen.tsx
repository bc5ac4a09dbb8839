import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findStockLevel } from '@/core/inventory/stock-levels';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { Button, Screen, useDisclosure } from '@/presentation/theme';

import { MissingItemScreen } from '../missing-item-screen';
import { PurchaseSheet } from './purchase-sheet';
import { StockHistory } from './stock-history';
import { StockItemActions } from './stock-item-actions';
import { StockSummary } from './stock-summary';

export function StockDetailScreen({ stockItemId }: { stockItemId: string }): ReactElement {
  const { t } = useTranslation('inventory');
  const purchaseSheet = useDisclosure();
  const level = useLiveQuery(findStockLevel, stockItemId);
  if (!level) return <MissingItemScreen />;

  return (
    <Screen
      title={level.name}
      isScrollable={false}
      isPadded={false}
      actions={<StockItemActions level={level} />}
      footer={<Button icon="plus" label={t('purchase.add')} onPress={purchaseSheet.open} />}
    >
      <StockHistory level={level} header={<StockSummary level={level} />} />
      <PurchaseSheet sheet={purchaseSheet} level={level} />
    </Screen>
  );
}
