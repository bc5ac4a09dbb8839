import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { useLanguage } from '@/presentation/i18n';

import type { ColorRole } from '../colors';
import { useTheme } from '../theme-context';
import { type FontWeight, getTextStyle, MAX_FONT_SCALE, type TextVariant } from '../typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Sets tabular digits in the Latin typeface, so that amounts look the same in every language. */
  isNumeric?: boolean;
}

const NUMERIC_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isNumeric = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const language = useLanguage();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        getTextStyle(isNumeric ? 'en' : language, variant, weight),
        { color: colors[color], textAlign: align },
        isNumeric && NUMERIC_STYLE,
        style,
      ]}
    />
  );
}
