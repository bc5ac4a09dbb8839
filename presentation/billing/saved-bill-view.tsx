import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Bill } from '@/core/billing/bill-tables';
import { getChangePaise } from '@/core/billing/payments';
import { formatRupees } from '@/core/money/format-money';
import { useOrderTitle } from '@/presentation/ordering/use-order-title';
import { AmountRow, Button, Card, Divider, Icon, Screen, Text, useTheme } from '@/presentation/theme';

import { BillShareButtons } from './bill-share-buttons';

const DOUBLE_TAP_INTERVAL_MS = 400;

interface SavedBillViewProps {
  bill: Bill;
  onPrint: () => void;
  onDone: () => void;
}

export function SavedBillView({ bill, onPrint, onDone }: SavedBillViewProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['billing', 'common', 'receipt']);
  const { fullTitle } = useOrderTitle()(bill);
  const changePaise = getChangePaise(bill);
  // These buttons appear where Save was, so the second tap of a double tap must not reach them.
  const [acceptsTaps, setAcceptsTaps] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen
      footer={
        <View style={[tw`gap-2`, { pointerEvents: acceptsTaps ? 'auto' : 'none' }]}>
          <BillShareButtons
            detail={{ bill, cancellation: null, correction: null }}
            printLabel={t('common:actions.print')}
            onPrint={onPrint}
          />
          <Button
            label={bill.tableLabel === null ? t('saved.nextCustomer') : t('common:actions.done')}
            onPress={onDone}
          />
        </View>
      }
    >
      <View style={tw`w-full max-w-md grow justify-center gap-6 self-center py-4`}>
        <View aria-live="polite" style={tw`items-center gap-1`}>
          <View style={tw`mb-3 h-20 w-20 items-center justify-center rounded-full bg-success-fill`}>
            <Icon name="check" size={40} color="success" />
          </View>
          <Text role="heading" aria-level={1} variant="title" align="center">
            {t('saved.title')}
          </Text>
          <Text color="muted" isNumeric>
            {bill.billNumber}
          </Text>
          <Text variant="display" isNumeric>
            {formatRupees(bill.totalPaise)}
          </Text>
        </View>
        <Card style={tw`gap-1`}>
          <Text variant="secondary" color="muted">
            {fullTitle}
          </Text>
          {changePaise > 0 ? (
            <>
              <AmountRow label={t('receipt:cashReceived')} amountPaise={bill.totalPaise + changePaise} />
              <Divider isDashed />
              <AmountRow
                emphasis="total"
                color="success"
                label={t('cash.change')}
                amountPaise={changePaise}
              />
            </>
          ) : (
            bill.payments.map(({ mode, amountPaise }) => (
              <AmountRow key={mode} label={t(`receipt:paidBy.${mode}`)} amountPaise={amountPaise} />
            ))
          )}
        </Card>
      </View>
    </Screen>
  );
}
