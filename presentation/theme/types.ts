import type glyphMap from '@/assets/fonts/lucide-glyphs.json';

/** The icons in the bundled font. To add one from lucide.dev, use its name and run `npm run generate:fonts`. */
export type IconName = keyof typeof glyphMap;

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
