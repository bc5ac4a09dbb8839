import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getPrintSettings,
  PAPER_WIDTHS_MM,
  type PrintSettings,
  updatePrintSettings,
} from '@/core/printing/print-settings';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import {
  Card,
  EmptyState,
  ListGroup,
  Screen,
  SegmentedControl,
  SwitchRow,
  useCommand,
  useDisclosure,
  useTheme,
} from '@/presentation/theme';

import { PrinterCard } from './printer-card';
import { ReceiptSettings } from './receipt-settings';
import { ScanSheet } from './scan-sheet';
import { UnprintedRow } from './unprinted-row';

export function PrinterScreen(): ReactElement {
  const { database } = useAccountContext();
  const { tw } = useTheme();
  const { t } = useTranslation('printing');
  const settings = useLiveQuery(getPrintSettings);
  const { printer, paperWidthMm } = settings;
  const scanSheet = useDisclosure();
  const update = useCommand((changes: Partial<PrintSettings>) => updatePrintSettings(database, changes));

  return (
    <Screen title={t('title')}>
      {printer ? (
        <PrinterCard printer={printer} paperWidthMm={paperWidthMm} onChangePrinter={scanSheet.open} />
      ) : (
        <Card style={tw`p-0`}>
          <EmptyState
            icon="printer"
            title={t('card.emptyTitle')}
            message={t('card.emptyMessage')}
            action={{ label: t('card.find'), icon: 'bluetooth-searching', onPress: scanSheet.open }}
          />
        </Card>
      )}
      <UnprintedRow />
      {printer && (
        <ListGroup title={t('settings.paperWidth')}>
          <View style={tw`p-2`}>
            <SegmentedControl
              label={t('settings.paperWidth')}
              options={PAPER_WIDTHS_MM.map((value) => ({ value, label: t(`settings.paperWidths.${value}`) }))}
              value={paperWidthMm}
              onChange={(value) => update.run({ paperWidthMm: value })}
            />
          </View>
        </ListGroup>
      )}
      <ReceiptSettings />
      {printer && (
        <>
          <ListGroup title={t('settings.counter')}>
            <SwitchRow
              icon="zap"
              label={t('settings.oneTap')}
              description={t('settings.oneTapHint')}
              value={settings.printsOneTapBills}
              onChange={(printsOneTapBills) => update.run({ printsOneTapBills })}
            />
            <SwitchRow
              icon="chef-hat"
              label={t('settings.counterKot')}
              description={t('settings.counterKotHint')}
              value={settings.printsKotWithCounterBill}
              onChange={(printsKotWithCounterBill) => update.run({ printsKotWithCounterBill })}
            />
          </ListGroup>
          <ListGroup title={t('settings.troubleshooting')}>
            <SwitchRow
              icon="wrench"
              label={t('settings.compatibility')}
              description={t('settings.compatibilityHint')}
              value={settings.isCompatibilityMode}
              onChange={(isCompatibilityMode) => update.run({ isCompatibilityMode })}
            />
          </ListGroup>
        </>
      )}
      <ScanSheet sheet={scanSheet} />
    </Screen>
  );
}
