import { z } from 'zod';

import { allowBlank, noteSchema } from '@/core/input/field-schemas';

export const receiptFooterSchema = z.object({ receiptFooter: allowBlank(noteSchema) });
