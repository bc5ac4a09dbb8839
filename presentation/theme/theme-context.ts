import { createContext, useContext } from 'react';
import { create, type TailwindFn } from 'twrnc';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export interface Theme {
  tw: TailwindFn;
  colors: Colors;
  isDark: boolean;
}

// Each theme has its own twrnc instance and style cache. A theme change is then a context change,
// which also reaches memoized components.
function createTheme(colors: Colors, isDark: boolean): Theme {
  return { tw: create({ theme: { extend: { colors } } }), colors, isDark };
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS, false);
export const DARK_THEME = createTheme(DARK_COLORS, true);

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
