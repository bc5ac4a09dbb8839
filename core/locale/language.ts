export const LANGUAGES = ['en', 'ta', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** `en` is the name as the owner typed it, in any script. */
export interface LocalizedName {
  en: string;
  ta: string | null;
  hi: string | null;
}

export function getLocalizedName(names: LocalizedName, language: Language): string {
  return names[language] ?? names.en;
}
