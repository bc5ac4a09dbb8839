import { CATEGORY_ENTRIES } from '../dictionary/dictionary-entries';
import { findDictionaryEntry } from '../dictionary/translate-name';
import { splitWords } from '../spelling';
import { type CleanLine, trimPunctuation } from './clean-line';

export interface SourceLine extends CleanLine {
  lineNumber: number;
  sourceText: string;
  hasPrice: boolean;
  /** Whether it is the first line, or follows a blank line or a rule of symbols. */
  startsParagraph: boolean;
}

/** A line that ends in a dash or a currency sign was meant to go on to a price. */
const UNFINISHED_PRICE_PATTERN = /(?:[^-=:] ?[-–]|₹|\brs\.?|\d|\?)$/i;
const PRICE_REMARK_PATTERN = /\b(?:price|rate|mrp|ask|available)\b/i;
const DISH_FAMILY_PATTERN =
  /^(?:rice|chaat|juice|soup|gravy|curry|tandoori?|(?:non[ -]?)?veg|ice ?cream)$|[^s]s$/i;

function isCategoryName(name: string): boolean {
  const entries = [name, name.split(' ').at(-1) ?? ''].map(findDictionaryEntry);
  return DISH_FAMILY_PATTERN.test(name) || entries.some((entry) => entry && CATEGORY_ENTRIES.includes(entry));
}

function isMarkedHeading(line: SourceLine): boolean {
  return !line.hasPrice && (line.hasHeadingStyle || (line.startsParagraph && !line.hasListMarker));
}

/** Whether the text sets its headings apart, so that a plain line among items is unlikely to be one. */
export function hasMarkedHeadings(lines: SourceLine[]): boolean {
  return lines.slice(1).some(isMarkedHeading);
}

/** Tells a heading from a title, a remark or an item whose price was left out. `line` has no price. */
export function isHeading(
  line: SourceLine,
  next: SourceLine | undefined,
  { hasCategory, areHeadingsMarked }: { hasCategory: boolean; areHeadingsMarked: boolean },
): boolean {
  const name = trimPunctuation(line.text);
  if (!next || name === '' || isMarkedHeading(next)) return false;
  if (line.hasHeadingStyle) return true;
  if (UNFINISHED_PRICE_PATTERN.test(line.text) || PRICE_REMARK_PATTERN.test(name)) return false;
  if (isMarkedHeading(line) && next.hasPrice) return true;
  if (line.hasListMarker && next.hasListMarker && !line.startsParagraph) return false;
  if (isCategoryName(name)) return next.hasPrice || !isCategoryName(trimPunctuation(next.text));
  if (!next.hasPrice) return false;

  const isUppercase = /[A-Z]/.test(name) && !/[a-z]/.test(name) && /[a-z]/.test(next.text);
  if (isUppercase || line.startsParagraph) return true;
  if (areHeadingsMarked && hasCategory) return false;
  // A dish heads its own varieties: "Dosa", then "Plain Dosa 50". Otherwise it is an item.
  const [words, nextWords] = [splitWords(name), splitWords(next.text)];
  return words.some((word) => nextWords.includes(word)) || !words.some(findDictionaryEntry);
}
