import { trimPunctuation } from './clean-line';
import { findPrices } from './find-prices';
import { endsWithNameNumber } from './name-numbers';
import { isPortionLabel, isVariationLabel, splitLabelList, splitTrailingLabel } from './variation-labels';
import type { ImportedItem, LineErrorCode } from '../import/imported-menu';

export type LineItem = Pick<ImportedItem, 'name' | 'pricePaise' | 'variations'>;

interface LabelledPrice {
  label: string;
  pricePaise: number;
}

/** Drops a bracket whose partner is on the other side of a price: "Idli (₹40)". */
function cleanLabel(text: string): string {
  return trimPunctuation(trimPunctuation(text).replace(/^\)|\($/g, ''));
}

/** Returns the text to append to the name for "40 each", "40 (2 pcs)" or "400/kg", or null for other text. */
function parseNameSuffix(trailingText: string): string | null {
  const text = cleanLabel(trailingText);
  if (/^(?:only|each)?$/i.test(text)) return '';
  if (/^\([^()]+\)$/.test(text)) return ` ${text}`;
  const unit = /^(?:per )?(kg|plate|piece|pc|cup|glass|litre|\d+ ?(?:kg|g|gm|ml|pcs?|nos))$/i.exec(text)?.[1];
  return unit ? ` (${unit})` : null;
}

/** "Biryani Half/Full 120/200", or "Biryani 120/200" below the heading "Biryani (Half/Full)". */
function parsePriceList(prices: LabelledPrice[], headingLabels: string[]): LineItem | LineErrorCode {
  const { name, labels: ownLabels } = splitLabelList(prices[0]?.label ?? '');
  const labels = ownLabels.length > 0 ? ownLabels : headingLabels;
  if (labels.length !== prices.length) return 'severalPrices';
  const variations = prices.map(({ pricePaise }, index) => ({ label: labels[index] as string, pricePaise }));
  return { name, pricePaise: null, variations };
}

/** "Biryani Half 120 Full 200", or with any labels after a colon: "Dosa: Plain 40, Ghee 60". */
function parseVariations([first, ...others]: [LabelledPrice, ...LabelledPrice[]]): LineItem | LineErrorCode {
  const [, name, label] = /^([^:]+): ?(.+)$/.exec(first.label) ?? [];
  const laterPrices = others.map((price) => ({ ...price, label: price.label.replace(/^\((.+)\)$/, '$1') }));
  const hasKnownLabels = laterPrices.every((price) => isVariationLabel(price.label));
  const parts = name && label ? { name, label } : hasKnownLabels ? splitTrailingLabel(first.label) : null;
  if (!parts || others.some((price) => price.label === '')) return 'severalPrices';
  const variations = [{ ...first, label: parts.label }, ...laterPrices];
  return { name: trimPunctuation(parts.name), pricePaise: null, variations };
}

/** Reads one cleaned line. Returns null when it holds no price, so that it may be a heading. */
export function parseItemLine(text: string, headingLabels: string[]): LineItem | LineErrorCode | null {
  const { prices: matches, trailingText } = findPrices(text);
  const prices: LabelledPrice[] = [];
  for (const { precedingText, pricePaise } of matches) {
    if (pricePaise === null) return 'invalidPrice';
    prices.push({ label: cleanLabel(precedingText), pricePaise });
  }

  const [first, ...others] = prices;
  if (!first) return endsWithNameNumber(text) ? 'ambiguousPrice' : null;

  // "₹40 Idli"
  if (first.label === '' && others.length === 0 && matches[0]?.hasCurrency) {
    return { name: cleanLabel(trailingText), pricePaise: first.pricePaise, variations: [] };
  }
  const nameSuffix = parseNameSuffix(trailingText);
  if (nameSuffix === null) return 'textAfterPrice';
  if (first.label === '' || (others.length > 0 && isPortionLabel(first.label))) return 'missingName';
  if (matches.some(({ isAmbiguous }) => isAmbiguous)) return 'ambiguousPrice';
  if (others.length === 0)
    return { name: first.label + nameSuffix, pricePaise: first.pricePaise, variations: [] };

  const item = others.every(({ label }) => label === '')
    ? parsePriceList(prices, headingLabels)
    : parseVariations([first, ...others]);
  return typeof item === 'string' ? item : { ...item, name: item.name + nameSuffix };
}
