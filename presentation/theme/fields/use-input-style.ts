import type { TextInputProps, TextStyle } from 'react-native';

import { useLanguage } from '@/presentation/i18n';

import { useTheme } from '../theme-context';
import { findScriptLanguage, getTextStyle, MAX_FONT_SCALE } from '../typography';

/** The typeface and colours that every TextInput shares. */
export function useInputStyle(value = ''): { inputStyle: TextStyle; inputProps: TextInputProps } {
  const { colors, isDark } = useTheme();
  const language = useLanguage();
  // The lighter weight tells a placeholder from typed text.
  const weight = value === '' ? 'regular' : 'medium';
  // lineHeight is omitted: on iOS it moves the text of a single-line input off centre.
  const { fontFamily, fontSize } = getTextStyle(findScriptLanguage(value) ?? language, 'body', weight);
  return {
    inputStyle: {
      flex: 1,
      minWidth: 0,
      fontFamily,
      fontSize,
      color: colors.text,
      includeFontPadding: false,
      outlineStyle: 'solid',
      outlineWidth: 0,
      paddingHorizontal: 0,
    },
    inputProps: {
      cursorColor: colors.primary,
      keyboardAppearance: isDark ? 'dark' : 'light',
      maxFontSizeMultiplier: MAX_FONT_SCALE,
      placeholderTextColor: colors.muted,
      selectionHandleColor: colors.primary,
    },
  };
}
