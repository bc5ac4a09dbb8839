import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const PRESSED_STYLE = { opacity: 0.6 };

/** The base of every control: a button by default, dimmed while pressed. */
export function Touchable({ role = 'button', style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable role={role} {...pressableProps} style={({ pressed }) => [style, pressed && PRESSED_STYLE]} />
  );
}
