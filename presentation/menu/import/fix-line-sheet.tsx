import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LineError } from '@/core/menu/import/imported-menu';
import { type Disclosure, FormSheet, FormTextField } from '@/presentation/theme';

interface FixLineSheetProps {
  sheet: Disclosure;
  error: LineError;
  onReplace: (lineNumber: number, text: string) => void;
}

export function FixLineSheet({ sheet, error, onReplace }: FixLineSheetProps): ReactElement {
  const { t } = useTranslation('menuImport');
  const { lineNumber, code } = error;
  const form = useForm({ values: { text: error.text } });

  function replaceLine(text: string): void {
    onReplace(lineNumber, text);
    sheet.close();
  }

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t('review.fixLine', { lineNumber })}
      onSubmit={({ text }) => replaceLine(text)}
      onRemove={() => replaceLine('')}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('review.line', { lineNumber })}
        hint={t(code === 'missingPrice' ? 'review.headingHint' : `lineErrors.${code}`)}
        multiline
        autoFocus
        autoCorrect={false}
      />
    </FormSheet>
  );
}
