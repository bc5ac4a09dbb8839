import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { updateOutlet } from '@/core/outlet/outlet';
import { receiptFooterSchema } from '@/core/printing/receipt-footer-schema';
import { useAccountContext } from '@/presentation/database/account-context';
import { type Disclosure, FormSheet, FormTextField, useCommand } from '@/presentation/theme';

interface FooterSheetProps {
  sheet: Disclosure;
  receiptFooter: string | null;
  /** Printed while `receiptFooter` is null. */
  defaultFooter: string;
}

export function FooterSheet({ sheet, receiptFooter, defaultFooter }: FooterSheetProps): ReactElement {
  const context = useAccountContext();
  const { t } = useTranslation(['printing', 'common']);
  const values = { receiptFooter: receiptFooter ?? '' };
  const form = useForm({ resolver: zodResolver(receiptFooterSchema), values });

  const save = useCommand((fields: { receiptFooter: string | null }) => {
    updateOutlet(context, fields);
    sheet.close();
  });

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t('settings.footer')}
      submitLabel={t('common:actions.save')}
      onSubmit={save.run}
    >
      <FormTextField
        control={form.control}
        name="receiptFooter"
        label={t('settings.footerField')}
        hint={t('settings.footerHint')}
        placeholder={defaultFooter}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
