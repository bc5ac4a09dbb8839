import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { useLanguage } from '@/presentation/i18n';

import type { ColorRole } from '../colors';
import { useTheme } from '../theme-context';
import {
  findScriptLanguage,
  type FontWeight,
  getTextStyle,
  MAX_FONT_SCALE,
  type TextVariant,
} from '../typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Sets tabular digits in the Latin typeface, so that amounts look the same in every language. */
  isNumeric?: boolean;
  'aria-live'?: 'polite' | 'assertive';
}

const NUMERIC_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isNumeric = false,
  style,
  'aria-live': ariaLive,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const interfaceLanguage = useLanguage();
  // A name can be typed in any script, so the content selects the font before the interface does.
  const content = [textProps.children]
    .flat()
    .filter((child) => typeof child === 'string')
    .join('');
  const language = findScriptLanguage(content) ?? (isNumeric ? 'en' : interfaceLanguage);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // React Native translates aria-live only on a View.
      accessibilityLiveRegion={ariaLive}
      {...textProps}
      style={[
        getTextStyle(language, variant, weight),
        { color: colors[color], textAlign: align },
        isNumeric && language === 'en' && NUMERIC_STYLE,
        style,
      ]}
    />
  );
});
