import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Stepper, Text, useTheme } from '@/presentation/theme';

interface CountFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, number>;
  label: string;
  max: number;
}

export function CountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  max,
}: CountFieldProps<Values, Output>): ReactElement {
  const { tw } = useTheme();
  const { value, onChange } = useController({ control, name }).field;
  return (
    <View style={tw`flex-row items-center gap-2`}>
      <Text style={tw`flex-1`}>{label}</Text>
      <Stepper label={label} value={value} onChange={onChange} min={1} max={max} />
    </View>
  );
}
