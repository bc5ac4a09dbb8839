import { LANGUAGES } from '@/core/locale/language';
import { SCREEN_SIZES, type ScreenSizeName } from '@/dev/preview/screen-sizes';

/** Returns the values that the comma-separated environment variable `variableName` lists, or else all. */
function selectValues<Value extends string>(variableName: string, values: readonly Value[]): Value[] {
  const names = process.env[variableName]?.split(',') ?? values;
  return names.map((name) => {
    const value = values.find((candidate) => candidate === name);
    if (!value) throw new Error(`${variableName} must list some of ${values.join(', ')}, got ${name}`);
    return value;
  });
}

export const SELECTED_LANGUAGES = selectValues('SCREENSHOT_LANGUAGES', LANGUAGES);
export const SELECTED_THEMES = selectValues('SCREENSHOT_THEMES', ['light', 'dark'] as const);
export const SELECTED_SIZES = selectValues('SCREENSHOT_SIZES', Object.keys(SCREEN_SIZES) as ScreenSizeName[]);
export const TEXT_SIZE_PERCENT = Number(process.env.SCREENSHOT_TEXT_SIZE ?? 100);
