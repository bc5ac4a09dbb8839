import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDateFormat } from '@/presentation/i18n';

import type { FieldProps } from './field-frame';
import { PickerField } from './picker-field';
import { TimeSheet, type TimeSelectionProps } from '../calendar/time-sheet';
import { useDisclosure } from '../hooks/use-disclosure';

export interface TimeFieldProps extends FieldProps, TimeSelectionProps {
  /** Names the field's group in the sheet, which covers the form. */
  sheetSubtitle?: string;
}

export function TimeField({
  value,
  onChange,
  sheetSubtitle,
  style,
  ...fieldProps
}: TimeFieldProps): ReactElement {
  const sheet = useDisclosure();
  const { formatTimeOfDay } = useDateFormat();
  return (
    <View style={style}>
      <PickerField
        {...fieldProps}
        icon="clock"
        valueText={value ? formatTimeOfDay(value) : undefined}
        onPress={sheet.open}
      />
      <TimeSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}
        subtitle={sheetSubtitle}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
