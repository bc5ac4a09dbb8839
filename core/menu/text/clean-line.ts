import { normalizeDigits } from '@/core/input/parse-input';

import { normalizeText } from '../name-key';
import { startsWithUnit } from './variation-labels';

export interface CleanLine {
  /** Without WhatsApp's formatting, emoji and list marker. */
  text: string;
  hasListMarker: boolean;
  /** Bold, framed by symbols, or ending in a colon. */
  hasHeadingStyle: boolean;
}

/** "[10/01, 3:04 pm] Sender: ", which WhatsApp adds when several messages are copied. */
const MESSAGE_PREFIX_PATTERN = /^\[\d[^\]]*\d[:.]\d\d[^\]]*\][^:]*:\s/;
const KEYCAP_PATTERN = /(?:\d\ufe0f?\u20e3)+/g;
const DECORATION_PATTERN = /[\p{So}\p{Sk}*_~\ufe0f\u200b\u2060\ufeff]/gu;
const LIST_MARKER_PATTERN =
  /^(?:\(?\d{1,4}\s?[.)](?!\d)|\d{1,4}\s?[-–:]\s|[a-z]\)|[-–—•·>→➢➤+](?![-–—>]))\s*/i;
const HEADING_STYLE_PATTERN = /^[*_].*[*_]\W*$|^#|^[-=–—]{2}|:-?$/;
const EDGE_PUNCTUATION = ' -–—:=.,;|/@#>•·…\u200d';

/** Removes the separators and dot leaders around a name. */
export function trimPunctuation(text: string): string {
  let [start, end] = [0, text.length];
  while (start < end && EDGE_PUNCTUATION.includes(text.charAt(start))) start += 1;
  while (start < end && EDGE_PUNCTUATION.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(start, end);
}

export function cleanLine(line: string): CleanLine {
  const message = normalizeText(normalizeDigits(line)).replace(MESSAGE_PREFIX_PATTERN, '');
  const text = message
    .replace(KEYCAP_PATTERN, '• ')
    .replace(DECORATION_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  return {
    text: text.replace(LIST_MARKER_PATTERN, ''),
    hasListMarker: LIST_MARKER_PATTERN.test(text),
    hasHeadingStyle: HEADING_STYLE_PATTERN.test(message),
  };
}

/** Treats "1 Idli 40" as numbered when a neighbouring line continues the count. Alone, "7 Up 40" keeps its 7. */
export function removeBareNumbering(lines: CleanLine[]): CleanLine[] {
  const numbers = lines.map(({ text }) => Number(/^(\d{1,4}) \p{L}/u.exec(text)?.[1]));
  return lines.map((line, index) => {
    const number = numbers[index] as number;
    const isNumbered = numbers[index - 1] === number - 1 || numbers[index + 1] === number + 1;
    const text = line.text.replace(/^\d+ /, '');
    return isNumbered && !startsWithUnit(text) ? { ...line, text, hasListMarker: true } : line;
  });
}
