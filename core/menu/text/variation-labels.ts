const UNITS =
  'kgs?|kilo|gms?|grams?|g|ml|ltrs?|litres?|liters?|l|pcs?|pieces?|nos?|inch|scoops?|கிலோ|கிராம்|பீஸ்|किलो|ग्राम|पीस';
const SIZES =
  'half|full|quarter|qtr|small|medium|large|big|regular|single|double|mini|jumbo|family|' +
  'அரை|முழு|கால்|ஆஃப்|ஹாஃப்|ஃபுல்|சிறியது|பெரியது|हाफ|हाफ़|फुल|आधा|पूरा|छोटा|बड़ा';
const CONTAINERS = 'plate|cup|glass|pack|scoop|பிளேட்|प्लेट';
const STYLES = 'dry|gravy|hot|cold|parcel|bone|boneless|veg|egg|chicken|mutton|[smlhfq]';

const PORTION = `(?:${SIZES})(?: (?:${CONTAINERS}))?|(?:[\\d./]+|[½¼¾]) ?(?:${UNITS})`;
const LABEL = `${PORTION}|${CONTAINERS}|${STYLES}`;

const UNIT_PATTERN = new RegExp(`^ ?(?:${UNITS})(?![\\p{L}\\p{M}])`, 'iu');
const PORTION_PATTERN = new RegExp(`^(?:${PORTION})$`, 'iu');
const LABEL_PATTERN = new RegExp(`^(?:${LABEL})$`, 'iu');
const TRAILING_LABEL_PATTERN = new RegExp(`^(.*?)[ (:–—-]+(${LABEL})\\)?$`, 'iu');
const LABEL_LIST_PATTERN = new RegExp(
  `^(.*?)(?:^|[ (:–—-]+)((?:${LABEL})(?: ?[/|] ?(?:${LABEL}))+)\\)?$`,
  'iu',
);

export function startsWithUnit(text: string): boolean {
  return UNIT_PATTERN.test(text);
}

/** "Half", "Large cup" or "500 ml": text that cannot be an item's name on its own. */
export function isPortionLabel(text: string): boolean {
  return PORTION_PATTERN.test(text);
}

export function isVariationLabel(text: string): boolean {
  return LABEL_PATTERN.test(text);
}

/** "Biryani Half" gives the name "Biryani" and the label "Half". */
export function splitTrailingLabel(text: string): { name: string; label: string } | null {
  const [, name, label] = TRAILING_LABEL_PATTERN.exec(text) ?? [];
  return name && label ? { name, label } : null;
}

/** "Biryani (Half/Full)" gives the name "Biryani" and two labels. Other text has no labels. */
export function splitLabelList(text: string): { name: string; labels: string[] } {
  const [, name = text, labelList] = LABEL_LIST_PATTERN.exec(text) ?? [];
  // A slash between digits is a fraction: "1/2 kg".
  return { name, labels: labelList?.split(/ ?(?:\||(?<!\d)\/) ?/) ?? [] };
}
