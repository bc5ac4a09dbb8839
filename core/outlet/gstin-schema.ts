import { z } from 'zod';

import { normalizeGstin, validateGstin } from './gstin';

/** A GSTIN of any state. The value is in upper case, without spaces. */
export const gstinSchema: z.ZodType<string, string> = z
  .string()
  .overwrite(normalizeGstin)
  .superRefine((gstin, context) => {
    const errorCode = validateGstin(gstin, gstin.slice(0, 2));
    if (errorCode) context.addIssue({ code: 'custom', message: `settings:gstinErrors.${errorCode}` });
  });
