import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';

import { cancelAndRebill, cancelBill } from '@/core/billing/amend-bill';
import { type BillDetail, getCurrentPayments } from '@/core/billing/bill-queries';
import { cancellationSchema } from '@/core/billing/billing-schemas';
import { formatRupees } from '@/core/money/format-money';
import { getOpenOrder } from '@/core/orders/order-queries';
import { useAccountContext } from '@/presentation/database/account-context';
import { useBusinessDate } from '@/presentation/database/use-business-date';
import { useDateFormat } from '@/presentation/i18n';
import { useOrderNavigation } from '@/presentation/ordering/use-order-navigation';
import { usePinPrompt } from '@/presentation/pin';
import {
  Banner,
  Chip,
  ChipRow,
  type Disclosure,
  FormSheet,
  FormSwitchRow,
  FormTextField,
  runAfterSheetsClose,
  showToast,
  useCommand,
  useTheme,
} from '@/presentation/theme';

const REASON_PRESETS = ['wrongItems', 'customerLeft', 'duplicate'] as const;

interface CancelSheetProps {
  detail: BillDetail;
  sheet: Disclosure;
  /** Also opens a new order with the bill's lines. */
  isRebill?: boolean;
}

/** A cancellation counts on the bill's own day, so today's drawer needs an entry for that bill's cash. */
function EarlierCashNotice({
  detail,
  isRebill,
}: {
  detail: BillDetail;
  isRebill: boolean;
}): ReactElement | null {
  const { t } = useTranslation('orders');
  const { formatDayMonth } = useDateFormat();
  const { businessDate } = detail.bill;
  const isEarlierDay = businessDate < useBusinessDate();
  const cashPayment = getCurrentPayments(detail).find(({ mode }) => mode === 'cash');
  if (!isEarlierDay || !cashPayment) return null;
  return (
    <Banner
      tone="warning"
      message={t(isRebill ? 'cancel.earlierCashRebill' : 'cancel.earlierCash', {
        date: formatDayMonth(businessDate),
        amount: formatRupees(cashPayment.amountPaise),
      })}
    />
  );
}

export function CancelSheet({ detail, sheet, isRebill = false }: CancelSheetProps): ReactElement {
  const { bill } = detail;
  const { tw } = useTheme();
  const { t } = useTranslation('orders');
  const context = useAccountContext();
  const requestPin = usePinPrompt();
  const { openOrder } = useOrderNavigation();
  const form = useForm({
    resolver: zodResolver(cancellationSchema),
    defaultValues: { reason: '', isWasted: false },
  });
  const billText = `${bill.billNumber} · ${formatRupees(bill.totalPaise)}`;
  const title = t(isRebill ? 'cancel.rebill' : 'cancel.title');

  const cancel = useCommand(async (cancellation: z.output<typeof cancellationSchema>) => {
    if (!(await requestPin('billCancellation', billText))) return;
    if (isRebill) {
      const order = getOpenOrder(context.database, cancelAndRebill(context, bill.id, cancellation.reason));
      sheet.close();
      runAfterSheetsClose(() => openOrder(order));
    } else {
      cancelBill(context, bill.id, cancellation);
      sheet.close();
    }
    showToast(t('cancel.cancelled', { billNumber: bill.billNumber }));
  });

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={title}
      subtitle={billText}
      submitLabel={title}
      isDestructive
      onSubmit={cancel.run}
    >
      <EarlierCashNotice detail={detail} isRebill={isRebill} />
      <View>
        <FormTextField control={form.control} name="reason" label={t('cancel.reason')} />
        <ChipRow isWrapped>
          {REASON_PRESETS.map((preset) => (
            <Chip
              key={preset}
              label={t(`cancel.presets.${preset}`)}
              onPress={() => form.setValue('reason', t(`cancel.presets.${preset}`), { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      </View>
      {!isRebill && (
        <View style={tw`-mx-4 -mt-2`}>
          <FormSwitchRow
            control={form.control}
            name="isWasted"
            label={t('cancel.wasted')}
            description={t('cancel.wastedHint')}
          />
        </View>
      )}
    </FormSheet>
  );
}
