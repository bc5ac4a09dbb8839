import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Text } from '../components/text';
import { useTheme } from '../theme-context';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends PropsWithChildren, Omit<FieldProps, 'label'> {
  isFocused?: boolean;
}

/** The line below a control: its error, or else its hint. */
export function FieldMessage({ error, hint }: Pick<FieldProps, 'error' | 'hint'>): ReactElement | null {
  const { tw } = useTheme();
  if (!error && !hint) return null;
  return (
    <Text
      role={error ? 'alert' : undefined}
      aria-live="polite"
      variant="label"
      color={error ? 'error' : 'muted'}
      style={tw`px-3 pt-1`}
    >
      {error || hint}
    </Text>
  );
}

/** The outline and message that text and picker fields share. */
export function FieldFrame({
  error,
  hint,
  isFocused = false,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const { tw } = useTheme();
  const borderColor = error ? 'border-error' : isFocused ? 'border-primary' : 'border-outline';
  return (
    <View style={style}>
      <View style={tw`min-h-14 flex-row items-center`}>
        {/* The outline is a separate layer, so that its thicker focused state does not move the text. */}
        <View
          style={tw.style('absolute inset-0 rounded-md', borderColor, isFocused ? 'border-2' : 'border')}
        />
        {children}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
