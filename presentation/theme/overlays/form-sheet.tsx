import type { PropsWithChildren, ReactElement } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../components/button';
import type { Disclosure } from '../hooks/use-disclosure';
import { useTheme } from '../theme-context';
import { BottomSheet } from './bottom-sheet';

interface FormSheetProps<Input extends FieldValues, Output> extends PropsWithChildren {
  sheet: Disclosure;
  form: UseFormReturn<Input, unknown, Output>;
  title: string;
  subtitle?: string;
  submitLabel?: string;
  isDestructive?: boolean;
  onSubmit: (values: Output) => unknown;
  onRemove?: () => void;
}

/** A sheet with a docked submit button. It asks before discarding edits, and resets `form` once it has closed. */
export function FormSheet<Input extends FieldValues, Output>({
  sheet,
  form,
  submitLabel,
  isDestructive = false,
  onSubmit,
  onRemove,
  ...sheetProps
}: FormSheetProps<Input, Output>): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('common');
  const { isDirty } = useFormState({ control: form.control });
  return (
    <BottomSheet
      {...sheetProps}
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      onDismissed={() => form.reset()}
      hasUnsavedEdits={isDirty}
      footer={
        <View style={tw`flex-row gap-2`}>
          {onRemove && (
            <Button variant="destructive" label={t('actions.remove')} onPress={onRemove} style={tw`flex-1`} />
          )}
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={submitLabel ?? t('actions.done')}
            onPress={form.handleSubmit((values) => onSubmit(values))}
            style={tw`flex-1`}
          />
        </View>
      }
    />
  );
}
