import { normalizeDigits } from '@/core/input/parse-input';

import { STATE_CODES } from './gst-states';

type GstinErrorCode = 'length' | 'format' | 'unknownState' | 'checkCharacter' | 'stateMismatch';

export const EXAMPLE_GSTIN = '33AAAAA0000A1Z9';

const GSTIN_LENGTH = 15;
const CHECK_RADIX = 36;
// State code, PAN, registration count of the PAN in that state, "Z", check character.
const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[0-9A-Z]$/;

export function normalizeGstin(text: string): string {
  return normalizeDigits(text).replace(/\s/g, '').toUpperCase();
}

/** The state code that a complete or partial GSTIN starts with, or null. */
export function findGstinStateCode(text: string): string | null {
  const stateCode = normalizeGstin(text).slice(0, 2);
  return STATE_CODES.includes(stateCode) ? stateCode : null;
}

/** Luhn mod 36 over the first 14 characters. */
function calculateCheckCharacter(gstin: string): string {
  const sum = [...gstin.slice(0, -1)].reduce((total, character, index) => {
    const product = parseInt(character, CHECK_RADIX) * (index % 2 === 0 ? 1 : 2);
    return total + Math.floor(product / CHECK_RADIX) + (product % CHECK_RADIX);
  }, 0);
  return ((CHECK_RADIX - (sum % CHECK_RADIX)) % CHECK_RADIX).toString(CHECK_RADIX).toUpperCase();
}

/** Returns null when `gstin` is valid and registered in `stateCode`. Letter case and spaces are ignored. */
export function validateGstin(gstin: string, stateCode: string): GstinErrorCode | null {
  const normalizedGstin = normalizeGstin(gstin);
  if (normalizedGstin.length !== GSTIN_LENGTH) return 'length';
  if (!GSTIN_PATTERN.test(normalizedGstin)) return 'format';
  const gstinStateCode = findGstinStateCode(normalizedGstin);
  if (gstinStateCode === null) return 'unknownState';
  if (!normalizedGstin.endsWith(calculateCheckCharacter(normalizedGstin))) return 'checkCharacter';
  return gstinStateCode === stateCode ? null : 'stateMismatch';
}
