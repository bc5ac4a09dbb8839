import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OutletSnapshot } from '@/core/billing/bill-tables';
import { createUpiUri } from '@/core/billing/payments';
import { formatRupees } from '@/core/money/format-money';
import { QrCode } from '@/presentation/receipts/qr-code';
import {
  BottomSheet,
  Button,
  type Disclosure,
  LIGHT_COLORS,
  runAfterSheetsClose,
  Text,
  useTheme,
} from '@/presentation/theme';

interface UpiSheetProps {
  sheet: Disclosure;
  outlet: OutletSnapshot;
  amountPaise: number;
  /** The text that the payment app shows with the payment. */
  note: string;
  /** Adds the button with which the cashier confirms the payment. */
  onReceived?: () => void;
}

export function UpiSheet({
  sheet,
  outlet,
  amountPaise,
  note,
  onReceived,
}: UpiSheetProps): ReactElement | null {
  const { tw } = useTheme();
  const { t } = useTranslation('billing');
  const { upiId, name: payeeName } = outlet;
  if (upiId === null) return null;

  const confirmButton = onReceived && (
    <Button
      icon="check"
      label={t('upi.received')}
      onPress={() => {
        sheet.close();
        runAfterSheetsClose(onReceived);
      }}
    />
  );
  return (
    <BottomSheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('upi.title')} footer={confirmButton}>
      <View style={tw`items-center gap-2`}>
        <Text variant="display" isNumeric>
          {formatRupees(amountPaise)}
        </Text>
        <View
          accessible
          role="img"
          aria-label={t('upi.qrCode')}
          style={[tw`rounded-2xl border border-border p-5`, { backgroundColor: LIGHT_COLORS.background }]}
        >
          <QrCode size={200} content={createUpiUri({ upiId, payeeName, amountPaise, note })} />
        </View>
        <Text variant="secondary" color="muted" align="center">{`${payeeName}\n${upiId}`}</Text>
      </View>
    </BottomSheet>
  );
}
