import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';

/** The props of a form's select field that supplies its own options. */
export interface PresetSelectProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}
