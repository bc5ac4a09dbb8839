import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BillDraft } from '@/core/billing/bill-draft';
import { parseAmountPaise } from '@/core/input/parse-input';
import { Button, useDisclosure, useTheme } from '@/presentation/theme';

import { CashFields } from './cash-fields';
import { PaymentModeCards } from './payment-mode-cards';
import { SplitPaymentFields } from './split-payment-fields';
import { UpiSheet } from './upi-sheet';
import type { PaymentForm } from './use-payment-form';

interface PaymentSectionProps {
  form: PaymentForm;
  draft: BillDraft;
  onUpiReceived: () => void;
}

export function PaymentSection({ form, draft, onUpiReceived }: PaymentSectionProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('billing');
  const upiSheet = useDisclosure();
  const [mode, upiPart] = useWatch({ control: form.control, name: ['mode', 'upi'] });
  const { outlet, totalPaise } = draft;
  const upiPaise = { cash: 0, card: 0, upi: totalPaise, split: parseAmountPaise(upiPart) ?? 0 }[mode];
  const hasQrCode = outlet.upiId !== null && totalPaise > 0;

  return (
    <View style={tw.style(mode === 'cash' ? 'gap-1' : 'gap-4')}>
      <PaymentModeCards
        form={form}
        onSelect={(selectedMode) => selectedMode === 'upi' && hasQrCode && upiSheet.open()}
      />
      {mode === 'cash' && <CashFields form={form} totalPaise={totalPaise} />}
      {mode === 'split' && <SplitPaymentFields form={form} totalPaise={totalPaise} />}
      {hasQrCode && upiPaise > 0 && (
        <Button
          variant="outline"
          size="small"
          icon="qr-code"
          label={t('upi.showQrCode')}
          onPress={upiSheet.open}
        />
      )}
      {upiSheet.hasOpened && (
        <UpiSheet
          sheet={upiSheet}
          outlet={outlet}
          amountPaise={upiPaise}
          note={draft.tableLabel ?? `Token ${draft.tokenNumber}`}
          onReceived={onUpiReceived}
        />
      )}
    </View>
  );
}
