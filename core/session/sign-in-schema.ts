import { z } from 'zod';

import { mobileNumberSchema } from '@/core/input/field-schemas';

export const signInSchema = z.object({ phoneNumber: mobileNumberSchema });
