import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BillDetail } from '@/core/billing/bill-queries';
import { sendBillOnWhatsApp } from '@/core/whatsapp/send-whatsapp';
import { useServices } from '@/presentation/database/services-context';
import { Button, useCommand, useTheme } from '@/presentation/theme';

interface BillShareButtonsProps {
  detail: BillDetail;
  printLabel: string;
  onPrint: () => void;
}

export function BillShareButtons({ detail, printLabel, onPrint }: BillShareButtonsProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('billing');
  const services = useServices();
  const whatsApp = useCommand(() => sendBillOnWhatsApp(services, detail), {
    failureMessage: t('errors.shareFailed'),
  });
  return (
    <View style={tw`flex-row gap-2`}>
      <Button
        size="small"
        variant="secondary"
        icon="printer"
        label={printLabel}
        onPress={onPrint}
        style={tw`flex-1`}
      />
      <Button
        size="small"
        variant="secondary"
        icon="message-circle"
        label={t('whatsApp')}
        aria-label={t('sendOnWhatsApp')}
        onPress={whatsApp.run}
        style={tw`flex-1`}
      />
    </View>
  );
}
