interface NumberedNameRule {
  /** Matches the text before the number. */
  namePattern: RegExp;
  numberPattern: RegExp;
}

const NUMBERED_DISHES =
  'chicken|mutton|beef|fish|prawns?|crab|egg|gobi|cauliflower|paneer|mushroom|corn|aloo|potato|soya|' +
  'சிக்கன்|மட்டன்|மீன்|இறால்|கோபி|காலிஃபிளவர்|பனீர்|பன்னீர்|காளான்|चिकन|मटन|फिश|गोभी|गोबी|पनीर|मशरूम';
const SET_MEALS =
  'combo|meals?|thali|set|(?:family|party|combo) pack|package|platter|bucket|offer|deal|option|menu|no|number|' +
  'காம்போ|மீல்ஸ்|சாப்பாடு|செட்|எண்|कॉम्बो|कोम्बो|मील|थाली|सेट|नंबर';
const LOW_PRICED_GOODS =
  'toffee|candy|chocolate|eclairs?|mint|gum|bag|cover|packet|sachet|மிட்டாய்|சாக்லேட்|टॉफी|टॉफ़ी|चॉकलेट';

const NUMBERED_NAME_RULES: NumberedNameRule[] = [
  // "Chicken 65"
  { namePattern: new RegExp(`(?:${NUMBERED_DISHES}) ?$`, 'iu'), numberPattern: /^(?:65|555|777|999)$/ },
  // "Combo 1" to "Combo 19", "Meal No. 2", "Special #3"
  {
    namePattern: new RegExp(`(?:(?:^| )(?:${SET_MEALS})[ .:(–—-]*|^special |\\p{L} ?# ?)$`, 'iu'),
    numberPattern: /^0?[1-9]$|^1\d$/,
  },
  // "Menu 2026"
  { namePattern: /(?:menu|price list|rate card)[ (–—-]*$/i, numberPattern: /^20\d\d$/ },
];

const LOW_PRICED_GOODS_PATTERN = new RegExp(`(?:^| )(?:${LOW_PRICED_GOODS})[ .:=@,–—-]*$`, 'iu');

/** Whether the name in `precedingText` is one that usually ends in `digits`, as "Chicken 65" and "Combo 1" do. */
export function isNameNumber(precedingText: string, digits: string): boolean {
  return NUMBERED_NAME_RULES.some(
    ({ namePattern, numberPattern }) => numberPattern.test(digits) && namePattern.test(precedingText),
  );
}

export function endsWithNameNumber(text: string): boolean {
  const [, precedingText = '', digits = ''] = /^(.*\D)(\d+)[.)]?$/.exec(text) ?? [];
  return isNameNumber(precedingText, digits);
}

/** No dish costs less than ₹5, so 1 to 4 is more likely a count or a serial number, except after "Toffee". */
export function isLikelyCount(precedingText: string, digits: string): boolean {
  return /^[1-4]$/.test(digits) && !LOW_PRICED_GOODS_PATTERN.test(precedingText);
}
