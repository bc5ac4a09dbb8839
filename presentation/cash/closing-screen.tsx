import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCashDay } from '@/core/cash/cash-day';
import { createClosingSlip } from '@/core/cash/closing-slip';
import { getOutlet } from '@/core/outlet/outlet';
import { queueDocument } from '@/core/printing/queue-print';
import type { ReceiptDocument } from '@/core/receipts/receipt-document';
import type { IsoDate } from '@/core/time/india-time';
import { formatReceiptText } from '@/core/whatsapp/receipt-text';
import { sendWhatsAppText } from '@/core/whatsapp/send-whatsapp';
import { useServices } from '@/presentation/database/services-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useDateFormat } from '@/presentation/i18n';
import { usePrint } from '@/presentation/printing/use-print';
import { ReceiptView } from '@/presentation/receipts/receipt-view';
import { Button, Card, NotFoundScreen, Screen, useCommand, useTheme } from '@/presentation/theme';

import { CashDayGate } from './cash-day-gate';
import { openCount, useDateParameter } from './cash-routes';
import { ChangedNotice } from './changed-notice';
import { CountedCash } from './counted-cash';

function SlipButtons({ slip, jobTitle }: { slip: ReceiptDocument; jobTitle: string }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['cash', 'billing', 'common']);
  const services = useServices();
  const print = usePrint();
  const send = useCommand(() => sendWhatsAppText(services, null, formatReceiptText(slip)), {
    failureMessage: t('errors.shareFailed'),
  });
  return (
    <View style={tw`flex-row gap-2`}>
      <Button
        variant="secondary"
        icon="printer"
        label={t('common:actions.print')}
        onPress={() => print((context) => queueDocument(context, jobTitle, slip))}
        style={tw`flex-1`}
      />
      <Button
        icon="message-circle"
        label={t('billing:whatsApp')}
        aria-label={t('billing:sendOnWhatsApp')}
        onPress={send.run}
        style={tw`flex-1`}
      />
    </View>
  );
}

function ClosingDetail({ date }: { date: IsoDate }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('cash');
  const { formatDate, formatWeekday } = useDateFormat();
  const outlet = useLiveQuery(getOutlet);
  const day = useLiveQuery(getCashDay, date);
  const { closing, hasChangedSinceClosing } = day;
  if (!closing) return <NotFoundScreen />;

  const slip = createClosingSlip(outlet, closing, hasChangedSinceClosing);
  return (
    <Screen
      title={t('slip.title')}
      subtitle={`${formatWeekday(date)}, ${formatDate(date)}`}
      footer={<SlipButtons slip={slip} jobTitle={`${t('slip.title')} · ${formatDate(date)}`} />}
    >
      <ChangedNotice day={day} />
      <Card style={tw`gap-3`}>
        <CountedCash countedPaise={closing.countedPaise} expectedPaise={closing.figures.expectedPaise} />
        <Button
          size="small"
          variant="outline"
          icon="rotate-ccw"
          label={t('recount')}
          onPress={() => openCount(date)}
        />
      </Card>
      <ReceiptView document={slip} />
    </Screen>
  );
}

export function ClosingScreen(): ReactElement {
  const date = useDateParameter();
  if (date === undefined) return <NotFoundScreen />;
  return (
    <CashDayGate date={date}>
      <ClosingDetail date={date} />
    </CashDayGate>
  );
}
