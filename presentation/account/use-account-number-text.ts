import { formatMobileNumber } from '@/core/input/parse-input';
import { useAccountContext } from '@/presentation/database/account-context';

/** The account's mobile number for use inside a sentence. Its no-break space keeps both halves on one line. */
export function useAccountNumberText(): string {
  return formatMobileNumber(useAccountContext().identity.phoneNumber).replace(' ', '\u00a0');
}
