import type { ReactElement } from 'react';
import {
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { View } from 'react-native';

import { useTranslateError } from '@/presentation/i18n';

import { SegmentedControl, type SegmentedControlProps } from '../components/segmented-control';
import { SwitchRow, type SwitchRowProps } from '../components/switch';
import type { OptionValue } from '../types';
import { DateField, type DateFieldProps } from './date-field';
import { FieldMessage } from './field-frame';
import { MoneyField } from './money-field';
import { SelectField, type SelectFieldProps } from './select-field';
import { TextField, type TextFieldProps } from './text-field';
import { TimeField, type TimeFieldProps } from './time-field';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type BoundProps<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'error' | 'ref'>;

function useFormField<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): ControllerRenderProps<Values> & { error: string | undefined } {
  const { field, fieldState } = useController(binding);
  const translateError = useTranslateError();
  return { ...field, error: translateError(fieldState.error?.message) };
}

function useTextBinding<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  onBlur,
  ...fieldProps
}: BoundProps<TextFieldProps, Values, Output>): TextFieldProps {
  const field = useFormField({ control, name });
  return {
    ...fieldProps,
    ref: field.ref,
    value: field.value ?? '',
    error: field.error,
    onChangeText: (text) => {
      field.onChange(text);
      onChangeText?.(text);
    },
    onBlur: (event) => {
      field.onBlur();
      onBlur?.(event);
    },
  };
}

export function FormTextField<Values extends FieldValues, Output>(
  props: BoundProps<TextFieldProps, Values, Output>,
): ReactElement {
  return <TextField {...useTextBinding(props)} />;
}

export function FormMoneyField<Values extends FieldValues, Output>(
  props: BoundProps<TextFieldProps, Values, Output>,
): ReactElement {
  return <MoneyField {...useTextBinding(props)} />;
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<SelectFieldProps<OptionValue>, Values, Output>): ReactElement {
  const { value, onChange, error } = useFormField({ control, name });
  return <SelectField {...fieldProps} value={value} onChange={onChange} error={error} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<DateFieldProps, Values, Output>): ReactElement {
  const { value, onChange, error } = useFormField({ control, name });
  return <DateField {...fieldProps} value={value} onChange={onChange} error={error} />;
}

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<TimeFieldProps, Values, Output>): ReactElement {
  const { value, onChange, error } = useFormField({ control, name });
  return <TimeField {...fieldProps} value={value} onChange={onChange} error={error} />;
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: BoundProps<SwitchRowProps, Values, Output>): ReactElement {
  const { value, onChange } = useFormField({ control, name });
  return <SwitchRow {...rowProps} value={Boolean(value)} onChange={onChange} />;
}

export function FormSegmentedControl<Values extends FieldValues, Output>({
  control,
  name,
  style,
  ...controlProps
}: BoundProps<SegmentedControlProps<OptionValue>, Values, Output>): ReactElement {
  const { value, onChange, error } = useFormField({ control, name });
  return (
    <View style={style}>
      <SegmentedControl {...controlProps} value={value} onChange={onChange} />
      <FieldMessage error={error} />
    </View>
  );
}
