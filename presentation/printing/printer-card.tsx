import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { forgetPrinter } from '@/core/printing/pair-printer';
import type { PairedPrinter, PaperWidthMm } from '@/core/printing/print-settings';
import { queueTestPage } from '@/core/printing/queue-print';
import { countActiveJobs, findLastFailureCode } from '@/core/printing/unprinted-jobs';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import {
  Button,
  Card,
  Icon,
  OptionsButton,
  Text,
  useCommand,
  useConfirm,
  useTheme,
} from '@/presentation/theme';

import { FailureBanner } from './failure-banner';

interface PrinterCardProps {
  printer: PairedPrinter;
  paperWidthMm: PaperWidthMm;
  onChangePrinter(): void;
}

export function PrinterCard({ printer, paperWidthMm, onChangePrinter }: PrinterCardProps): ReactElement {
  const context = useAccountContext();
  const { tw } = useTheme();
  const { t } = useTranslation('printing');
  const confirm = useConfirm();
  const isPrinting = useLiveQuery(countActiveJobs) > 0;
  const failureCode = useLiveQuery(findLastFailureCode);
  const printTestPage = useCommand(() => queueTestPage(context));

  const forget = useCommand(async () => {
    const isConfirmed = await confirm({
      title: t('card.forgetTitle', { name: printer.name }),
      message: t('card.forgetMessage'),
      confirmLabel: t('card.forget'),
      isDestructive: true,
    });
    if (isConfirmed) await forgetPrinter(context);
  });

  return (
    <Card style={tw`gap-4`}>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`h-14 w-14 items-center justify-center rounded-2xl bg-selected`}>
          <Icon name="printer" size={26} color="primary" />
        </View>
        <View style={tw`flex-1`}>
          <Text variant="subtitle">{printer.name}</Text>
          <Text variant="secondary" color="muted">
            {isPrinting ? t('printing') : t('card.description', { width: paperWidthMm })}
          </Text>
        </View>
        <OptionsButton
          label={t('card.options')}
          title={printer.name}
          actions={[
            { label: t('card.change'), icon: 'bluetooth-searching', onPress: onChangePrinter },
            { label: t('card.forget'), icon: 'trash-2', isDestructive: true, onPress: forget.run },
          ]}
        />
      </View>
      {failureCode !== null && !isPrinting && <FailureBanner code={failureCode} />}
      <Button
        label={t('card.testPage')}
        icon="receipt-text"
        size="small"
        isLoading={isPrinting}
        onPress={printTestPage.run}
      />
    </Card>
  );
}
