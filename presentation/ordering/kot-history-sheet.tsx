import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLineName } from '@/core/orders/line-name';
import { listKotTickets } from '@/core/orders/order-queries';
import type { KotTicket } from '@/core/orders/order-tables';
import { queueKotTicket } from '@/core/printing/queue-print';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useDateFormat, useLanguage } from '@/presentation/i18n';
import { usePrint } from '@/presentation/printing/use-print';
import {
  BottomSheet,
  Card,
  type Disclosure,
  EmptyState,
  IconButton,
  runAfterSheetsClose,
  StatusLabel,
  Text,
  useTheme,
} from '@/presentation/theme';

function KotCard({
  ticket,
  onReprint,
}: {
  ticket: KotTicket;
  onReprint: (ticket: KotTicket) => void;
}): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('ordering');
  const language = useLanguage();
  const { formatTime } = useDateFormat();
  return (
    <Card variant="outlined" style={tw`gap-1`}>
      <View style={tw`flex-row flex-wrap items-center gap-2`}>
        <Text weight="semibold">{t('kot.number', { ticketNumber: ticket.ticketNumber })}</Text>
        <Text variant="secondary" color="muted" style={tw`grow`}>
          {formatTime(ticket.createdAt)}
        </Text>
        {ticket.kind === 'cancellation' && <StatusLabel tone="error" label={t('kot.cancelled')} />}
        <View style={tw`-my-3 -mr-3`}>
          <IconButton
            icon="printer"
            color="primary"
            label={t('kot.reprint', { ticketNumber: ticket.ticketNumber })}
            onPress={() => onReprint(ticket)}
          />
        </View>
      </View>
      {ticket.lines.map((line, index) => (
        <Text key={index} variant="secondary">
          {`${line.quantity} × ${getLineName(line, language)}${line.note ? ` · ${line.note}` : ''}`}
        </Text>
      ))}
    </Card>
  );
}

function KotHistory({ orderId, onClose }: { orderId: string; onClose: () => void }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('ordering');
  const tickets = useLiveQuery(listKotTickets, orderId);
  const print = usePrint();

  function reprintTicket(ticket: KotTicket): void {
    onClose();
    runAfterSheetsClose(() => print((context) => queueKotTicket(context, ticket, { isDuplicate: true })));
  }

  if (tickets.length === 0)
    return (
      <EmptyState
        icon="chef-hat"
        tone="neutral"
        title={t('kot.emptyTitle')}
        message={t('kot.emptyMessage')}
      />
    );
  return (
    <View style={tw`gap-2`}>
      {tickets.map((ticket) => (
        <KotCard key={ticket.id} ticket={ticket} onReprint={reprintTicket} />
      ))}
    </View>
  );
}

export function KotHistorySheet({ orderId, sheet }: { orderId: string; sheet: Disclosure }): ReactElement {
  const { t } = useTranslation('ordering');
  return (
    <BottomSheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('kot.history')}>
      <KotHistory orderId={orderId} onClose={sheet.close} />
    </BottomSheet>
  );
}
