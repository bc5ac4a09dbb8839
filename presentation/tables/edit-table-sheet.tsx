import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DiningTable } from '@/core/tables/dining-tables';
import {
  assertTableIsFree,
  deleteTable,
  MAX_SEAT_COUNT,
  type TableFields,
  updateTable,
} from '@/core/tables/table-commands';
import { createTableSchema } from '@/core/tables/table-schema';
import { findTranslation } from '@/locales';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLanguage } from '@/presentation/i18n';
import { BottomSheet, Button, FormTextField, useCommand, useConfirm } from '@/presentation/theme';

import { CountField } from './count-field';

interface EditTableSheetProps {
  table: DiningTable;
  otherTables: DiningTable[];
  onDismissed: () => void;
}

/** Opens when it mounts. */
export function EditTableSheet({ table, otherTables, onDismissed }: EditTableSheetProps): ReactElement {
  const { t } = useTranslation(['tables', 'common']);
  const language = useLanguage();
  const context = useAccountContext();
  const confirm = useConfirm();
  const [isOpen, setIsOpen] = useState(true);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createTableSchema(otherTables)),
    defaultValues: { label: table.label, seatCount: table.seatCount },
  });
  const commandOptions = {
    getErrorMessage: (code: string) => findTranslation(language, `tables:errors.${code}`),
  };

  const save = useCommand((fields: TableFields) => {
    updateTable(context, table.id, fields);
    setIsOpen(false);
  }, commandOptions);

  const remove = useCommand(async () => {
    assertTableIsFree(context.database, table.id);
    const isConfirmed = await confirm({
      title: t('delete.title', { label: table.label }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteTable(context, table.id);
    setIsOpen(false);
  }, commandOptions);

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onDismissed={onDismissed}
      hasUnsavedEdits={formState.isDirty}
      title={t('edit.title')}
      footer={
        <>
          <Button label={t('common:actions.save')} onPress={handleSubmit(save.run)} />
          <Button
            label={t('delete.action')}
            icon="trash-2"
            variant="destructive"
            size="small"
            onPress={remove.run}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="label"
        label={t('edit.label')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <CountField control={control} name="seatCount" label={t('edit.seatCount')} max={MAX_SEAT_COUNT} />
    </BottomSheet>
  );
}
