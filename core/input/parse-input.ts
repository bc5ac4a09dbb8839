const DEVANAGARI_ZERO = 0x0966;
const TAMIL_ZERO = 0x0be6;

/** Hindi and Tamil keyboards can type their own digits, and copied text can hold invisible direction marks. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/[\u0966-\u096f]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(/[\u0be6-\u0bef]/g, (digit) => String(digit.charCodeAt(0) - TAMIL_ZERO))
    .replace(/[\u200e\u200f\u202a-\u202e]/g, '');
}

/** Returns the ten digits of an Indian mobile number, or null. */
export function parseMobileNumber(text: string): string | null {
  const compactText = normalizeDigits(text).replace(/[\s()-]/g, '');
  return /^(?:\+91|0091|91|0)?([6-9]\d{9})$/.exec(compactText)?.[1] ?? null;
}

/** "98765 43210" */
export function formatMobileNumber(mobileNumber: string): string {
  return `${mobileNumber.slice(0, 5)} ${mobileNumber.slice(5)}`;
}

/**
 * Reads a non-negative decimal as an integer scaled by 10^`decimalCount`, or returns null.
 * Commas must be Indian or Western grouping, so "12,50" is refused and not read as 1250.
 */
export function parseScaledDecimal(text: string, decimalCount: number): number | null {
  const match = /^(\d*|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/.exec(normalizeDigits(text).trim());
  const [, wholeDigits = '', fractionDigits = ''] = match ?? [];
  if (wholeDigits + fractionDigits === '' || fractionDigits.length > decimalCount) return null;
  return Number(wholeDigits.replace(/,/g, '') + fractionDigits.padEnd(decimalCount, '0'));
}

/** Reads "1,250.50", "₹40", "Rs. 40" or "40/-" as paise, or returns null. */
export function parseAmountPaise(text: string): number | null {
  return parseScaledDecimal(text.replace(/^\s*(?:₹|rs\.?|inr)/i, '').replace(/\/-\s*$/, ''), 2);
}
