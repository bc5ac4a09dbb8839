import { MAX_AMOUNT_PAISE } from '@/core/input/field-schemas';

export function assertPositivePaise(parameterName: string, paise: number): void {
  if (!Number.isInteger(paise) || paise < 1 || paise > MAX_AMOUNT_PAISE) {
    throw new RangeError(`${parameterName} must be an integer from 1 to ${MAX_AMOUNT_PAISE}, got ${paise}`);
  }
}
