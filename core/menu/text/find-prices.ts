import { amountSchema } from '@/core/input/field-schemas';

import { isLikelyCount, isNameNumber } from './name-numbers';
import { startsWithUnit } from './variation-labels';

interface PriceMatch {
  /** The text between the previous price, or the start of the line, and this one. */
  precedingText: string;
  /** Null when the number is not a plausible price. */
  pricePaise: number | null;
  hasCurrency: boolean;
  /** Whether the number may be a count and not a price: "Idli 2". */
  isAmbiguous: boolean;
}

const CURRENCY_WORD = '(?:rupees?|rs|inr|ரூபாய்|ரூ|रुपये|रुपए|रु|रू)(?![\\p{L}\\p{M}])\\.?';
const NUMBER_PATTERN = new RegExp(
  `((?:₹|(?<![\\p{L}\\p{M}])${CURRENCY_WORD})[ .:]*)?(\\d+(?:[.,]\\d+)*)( ?/[-=]| ?(?:₹|${CURRENCY_WORD})(?![ .]*\\d))?`,
  'giu',
);
/** A larger number without a currency sign is more likely a postal code or a phone number. */
const MAX_UNMARKED_PRICE_PAISE = 9999_99;

function isPartOfName(before: string, digits: string, after: string): boolean {
  const isInsideWord = /[\p{L}\p{M}]$/u.test(before) || /^[\p{L}"”%]/u.test(after);
  const isCountInBrackets = before.endsWith('(') && /^\).*\d/.test(after);
  const isFraction = digits.length === 1 && /^\/\d(?!\d)/.test(after);
  const isDenominator = digits.length === 1 && /(?:^|\D)\d\/$/.test(before);
  const isLeadingCount = before === '' && /^ \p{L}.*\d/u.test(after);
  // "Combo 2 - 150". From 5 up, the number can be the start of a price range: "Tea 5 - 10".
  const isSerialNumber = /^[1-4]$/.test(digits) && /^ ?(?:[-–—:=] |₹|rs)/i.test(after);
  // "Mini Meal 15, Soda 20", but not "Chicken 65, Half 120".
  const isListedPrice = Number(digits) < 20 && /^ ?[,/|;] ?\p{L}/u.test(after);
  return (
    isInsideWord ||
    isCountInBrackets ||
    isFraction ||
    isDenominator ||
    isLeadingCount ||
    isSerialNumber ||
    (isNameNumber(before, digits) && !isListedPrice)
  );
}

/** Finds the numbers in `text` that are prices, as opposed to quantities and parts of a name. */
export function findPrices(text: string): { prices: PriceMatch[]; trailingText: string } {
  const prices: PriceMatch[] = [];
  let endIndex = 0;
  for (const match of text.matchAll(NUMBER_PATTERN)) {
    const [matchedText, currencyPrefix, digits = '', currencySuffix] = match;
    const hasCurrency = Boolean(currencyPrefix || currencySuffix);
    const after = text.slice(match.index + matchedText.length);
    // In "Pizza S 99 M 149 L 199", L is a size and not litres.
    const isQuantity = startsWithUnit(after) && !(digits.length > 1 && /^ l /i.test(after));
    if (!hasCurrency && (isQuantity || isPartOfName(text.slice(0, match.index), digits, after))) continue;

    const pricePaise = amountSchema.safeParse(digits).data ?? null;
    const precedingText = text.slice(endIndex, match.index);
    prices.push({
      precedingText,
      pricePaise: hasCurrency || (pricePaise ?? 0) <= MAX_UNMARKED_PRICE_PAISE ? pricePaise : null,
      hasCurrency,
      isAmbiguous: !hasCurrency && isLikelyCount(precedingText, digits),
    });
    endIndex = match.index + matchedText.length;
  }
  return { prices, trailingText: text.slice(endIndex) };
}
