import type { LucideIconName } from '@react-native-vector-icons/lucide';

export type IconName = LucideIconName;

export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}
