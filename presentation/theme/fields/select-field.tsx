import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDisclosure } from '../hooks/use-disclosure';
import { OptionSheet } from '../overlays/option-sheet';
import type { Option, OptionValue } from '../types';
import type { FieldProps } from './field-frame';
import { PickerField } from './picker-field';

export interface SelectFieldProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  style,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const sheet = useDisclosure();
  return (
    <View style={style}>
      <PickerField
        {...fieldProps}
        icon="chevron-down"
        valueText={options.find((option) => option.value === value)?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
