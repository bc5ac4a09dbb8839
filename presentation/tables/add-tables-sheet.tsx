import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DiningTable } from '@/core/tables/dining-tables';
import { createTables, MAX_SEAT_COUNT, type TableBatch } from '@/core/tables/table-commands';
import { createTableLabels } from '@/core/tables/table-labels';
import { MAX_BATCH_TABLE_COUNT, tableBatchSchema } from '@/core/tables/table-schema';
import { useAccountContext } from '@/presentation/database/account-context';
import {
  type Disclosure,
  FormSheet,
  FormTextField,
  showToast,
  StatusLabel,
  useCommand,
  useTheme,
} from '@/presentation/theme';

import { CountField } from './count-field';

const DEFAULT_BATCH: TableBatch = { labelPrefix: 'T', tableCount: 4, seatCount: 4 };
const MAX_PREVIEW_COUNT = 5;

function LabelPreview({ labels }: { labels: string[] }): ReactElement {
  const { tw } = useTheme();
  const visibleLabels =
    labels.length > MAX_PREVIEW_COUNT
      ? [...labels.slice(0, MAX_PREVIEW_COUNT - 2), '…', ...labels.slice(-1)]
      : labels;
  return (
    <View style={tw`flex-row flex-wrap justify-center gap-2 rounded-2xl bg-surface p-3`}>
      {visibleLabels.map((label) => (
        <StatusLabel
          key={label}
          label={label}
          tone={label === '…' ? 'neutral' : 'primary'}
          style={tw`max-w-full`}
        />
      ))}
    </View>
  );
}

export function AddTablesSheet({
  sheet,
  tables,
}: {
  sheet: Disclosure;
  tables: DiningTable[];
}): ReactElement {
  const { t } = useTranslation('tables');
  const context = useAccountContext();
  const form = useForm({
    resolver: zodResolver(tableBatchSchema),
    defaultValues: DEFAULT_BATCH,
  });
  const { control } = form;
  const [labelPrefix, tableCount] = useWatch({ control, name: ['labelPrefix', 'tableCount'] });
  const addTables = useCommand((batch: TableBatch) => {
    // The button stays on screen while the sheet slides out, where a second tap would add the batch again.
    if (!sheet.isOpen) return;
    createTables(context, batch);
    sheet.close();
    showToast(t('add.done', { count: batch.tableCount }), { tone: 'success' });
  });

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t('add.title')}
      submitLabel={t('add.submit', { count: tableCount })}
      onSubmit={addTables.run}
    >
      <FormTextField
        control={control}
        name="labelPrefix"
        label={t('add.labelPrefix')}
        hint={t('add.labelPrefixHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <CountField
        control={control}
        name="tableCount"
        label={t('add.tableCount')}
        max={MAX_BATCH_TABLE_COUNT}
      />
      <CountField control={control} name="seatCount" label={t('add.seatCount')} max={MAX_SEAT_COUNT} />
      <LabelPreview labels={createTableLabels(tables, labelPrefix.trim(), tableCount)} />
    </FormSheet>
  );
}
