import categories from './categories.json';
import drinks from './drinks.json';
import ingredients from './ingredients.json';
import mains from './mains.json';
import qualifiers from './qualifiers.json';
import snacksAndSweets from './snacks-and-sweets.json';
import tiffin from './tiffin.json';

export interface DictionaryEntry {
  /** The usual name, then other names and spellings of it. */
  en: string[];
  ta: string;
  hi: string;
}

export const CATEGORY_ENTRIES: DictionaryEntry[] = categories;

/** Model-written. When two entries share a spelling key, the earlier one has it. */
export const DICTIONARY_ENTRIES: DictionaryEntry[] = [
  ...tiffin,
  ...mains,
  ...snacksAndSweets,
  ...drinks,
  ...ingredients,
  ...qualifiers,
  ...CATEGORY_ENTRIES,
];
