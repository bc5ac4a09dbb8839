import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDateFormat } from '@/presentation/i18n';

import type { FieldProps } from './field-frame';
import { PickerField } from './picker-field';
import { DateSheet, type DateSelectionProps } from '../calendar/date-sheet';
import { useDisclosure } from '../hooks/use-disclosure';

export type DateFieldProps = FieldProps & DateSelectionProps;

export function DateField({ label, error, hint, style, ...selectionProps }: DateFieldProps): ReactElement {
  const sheet = useDisclosure();
  const { formatDate } = useDateFormat();
  const { value } = selectionProps;
  return (
    <View style={style}>
      <PickerField
        label={label}
        error={error}
        hint={hint}
        icon="calendar"
        valueText={value ? formatDate(value) : undefined}
        onPress={sheet.open}
      />
      <DateSheet {...selectionProps} isOpen={sheet.isOpen} onClose={sheet.close} title={label} />
    </View>
  );
}
