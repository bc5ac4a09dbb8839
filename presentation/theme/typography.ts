import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_500Medium } from '@expo-google-fonts/noto-sans-tamil/500Medium';
import { NotoSansTamil_600SemiBold } from '@expo-google-fonts/noto-sans-tamil/600SemiBold';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';

import type { Language } from '@/core/locale/language';

export type FontWeight = 'regular' | 'medium' | 'semibold';
export type TextVariant = 'display' | 'headline' | 'title' | 'subtitle' | 'body' | 'secondary' | 'label';

interface TextMetrics {
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

export const FONT_SOURCES = {
  Lucide: require('@/assets/fonts/lucide.ttf'),
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_500Medium,
  NotoSansDevanagari_600SemiBold,
  NotoSansTamil_400Regular,
  NotoSansTamil_500Medium,
  NotoSansTamil_600SemiBold,
  PlusJakartaSans_400Regular,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
};

export const MAX_FONT_SCALE = 1.6;

// One family per weight: Android substitutes the system font when a loaded font is given a fontWeight.
const FONT_FAMILIES: Record<Language, Record<FontWeight, keyof typeof FONT_SOURCES>> = {
  en: {
    regular: 'PlusJakartaSans_400Regular',
    medium: 'PlusJakartaSans_500Medium',
    semibold: 'PlusJakartaSans_600SemiBold',
  },
  ta: {
    regular: 'NotoSansTamil_400Regular',
    medium: 'NotoSansTamil_500Medium',
    semibold: 'NotoSansTamil_600SemiBold',
  },
  hi: {
    regular: 'NotoSansDevanagari_400Regular',
    medium: 'NotoSansDevanagari_500Medium',
    semibold: 'NotoSansDevanagari_600SemiBold',
  },
};

const DEFAULT_WEIGHTS: Record<TextVariant, FontWeight> = {
  display: 'semibold',
  headline: 'semibold',
  title: 'semibold',
  subtitle: 'semibold',
  body: 'medium',
  secondary: 'regular',
  label: 'medium',
};

// [fontSize, lineHeight]. Tamil is set smaller because its letters are wide and its words long.
// Both Indic scripts get lines of about 1.5 em, which hold the vowel signs above and below.
const TYPE_SCALES: Record<Language, Record<TextVariant, [number, number]>> = {
  en: {
    display: [32, 40],
    headline: [28, 36],
    title: [22, 28],
    subtitle: [18, 24],
    body: [16, 24],
    secondary: [14, 20],
    label: [12, 16],
  },
  ta: {
    display: [26, 40],
    headline: [23, 36],
    title: [19, 30],
    subtitle: [16, 26],
    body: [15, 24],
    secondary: [13, 20],
    label: [12, 18],
  },
  hi: {
    display: [30, 46],
    headline: [26, 40],
    title: [22, 34],
    subtitle: [18, 28],
    body: [16, 24],
    secondary: [14, 22],
    label: [12, 18],
  },
};

// Plus Jakarta Sans is set tightly. Spacing would break the joined letters of the Indic scripts.
const LATIN_LETTER_SPACING: Partial<Record<TextVariant, number>> = { body: 0.1, secondary: 0.2, label: 0.3 };

/** The language whose script `text` needs, or null for Latin text, which every font here covers. */
export function findScriptLanguage(text: string): Language | null {
  if (/[\u0b80-\u0bff]/.test(text)) return 'ta';
  return /[\u0900-\u097f]/.test(text) ? 'hi' : null;
}

export function getTextStyle(
  language: Language,
  variant: TextVariant,
  weight: FontWeight = DEFAULT_WEIGHTS[variant],
): TextMetrics & { fontFamily: string } {
  const [fontSize, lineHeight] = TYPE_SCALES[language][variant];
  const letterSpacing = language === 'en' ? (LATIN_LETTER_SPACING[variant] ?? 0) : 0;
  return { fontFamily: FONT_FAMILIES[language][weight], fontSize, lineHeight, letterSpacing };
}
