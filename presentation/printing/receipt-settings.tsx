import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getOutlet, type OutletFields, updateOutlet } from '@/core/outlet/outlet';
import type { Outlet } from '@/core/outlet/outlet-tables';
import { createBillReceipt } from '@/core/receipts/bill-receipt';
import { createSampleBill } from '@/core/receipts/sample-bill';
import { getTranslator } from '@/locales';
import { useAccountContext } from '@/presentation/database/account-context';
import { useServices } from '@/presentation/database/services-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { LANGUAGE_OPTIONS } from '@/presentation/i18n';
import { ReceiptView } from '@/presentation/receipts/receipt-view';
import {
  BottomSheet,
  ListGroup,
  ListRow,
  OptionSheet,
  SwitchRow,
  useCommand,
  useDisclosure,
} from '@/presentation/theme';

import { FooterSheet } from './footer-sheet';

function SampleReceipt({ outlet }: { outlet: Outlet }): ReactElement {
  const { clock } = useServices();
  return <ReceiptView document={createBillReceipt(createSampleBill(outlet, clock.getTimeMs()))} />;
}

/** The outlet's receipt fields. They also apply to WhatsApp bills, so they need no printer. */
export function ReceiptSettings(): ReactElement {
  const context = useAccountContext();
  const { t } = useTranslation('printing');
  const outlet = useLiveQuery(getOutlet);
  const languageSheet = useDisclosure();
  const footerSheet = useDisclosure();
  const previewSheet = useDisclosure();
  const defaultFooter = getTranslator(outlet.printLanguage, 'receipt')('thankYou');
  const update = useCommand((fields: Partial<OutletFields>) => updateOutlet(context, fields));

  return (
    <>
      <ListGroup title={t('settings.receipt')} footer={t('settings.receiptHint')}>
        <ListRow
          icon="languages"
          label={t('settings.language')}
          value={LANGUAGE_OPTIONS.find(({ value }) => value === outlet.printLanguage)?.label}
          onPress={languageSheet.open}
        />
        <ListRow
          icon="message-square-text"
          label={t('settings.footer')}
          description={outlet.receiptFooter ?? defaultFooter}
          onPress={footerSheet.open}
        />
        {outlet.upiId === null ? (
          <ListRow
            icon="qr-code"
            label={t('settings.upiQrCode')}
            description={t('settings.upiIdMissing')}
            onPress={() => router.push('/more/outlet')}
          />
        ) : (
          <SwitchRow
            icon="qr-code"
            label={t('settings.upiQrCode')}
            description={t('settings.upiQrCodeHint')}
            value={outlet.printsUpiQrCode}
            onChange={(printsUpiQrCode) => update.run({ printsUpiQrCode })}
          />
        )}
        <ListRow icon="eye" label={t('settings.preview')} onPress={previewSheet.open} />
      </ListGroup>
      <OptionSheet
        isOpen={languageSheet.isOpen}
        onClose={languageSheet.close}
        title={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={outlet.printLanguage}
        onChange={(printLanguage) => update.run({ printLanguage })}
      />
      <FooterSheet sheet={footerSheet} receiptFooter={outlet.receiptFooter} defaultFooter={defaultFooter} />
      <BottomSheet
        isOpen={previewSheet.isOpen}
        onClose={previewSheet.close}
        title={t('preview.title')}
        subtitle={t('preview.subtitle')}
      >
        <SampleReceipt outlet={outlet} />
      </BottomSheet>
    </>
  );
}
