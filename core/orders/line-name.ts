import { getLocalizedName, type Language, type LocalizedName } from '@/core/locale/language';

import type { NamedLine } from './order-tables';

/** "Biryani (Half)" */
export function getLineName({ names, variationNames }: NamedLine, language: Language): string {
  const itemName = getLocalizedName(names, language);
  return variationNames ? `${itemName} (${getLocalizedName(variationNames, language)})` : itemName;
}

export function getLineNames(line: NamedLine): LocalizedName {
  return { en: getLineName(line, 'en'), ta: getLineName(line, 'ta'), hi: getLineName(line, 'hi') };
}
