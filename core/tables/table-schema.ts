import { z } from 'zod';

import { allowBlank, createTextSchema } from '@/core/input/field-schemas';

import type { DiningTable } from './dining-tables';
import { MAX_SEAT_COUNT, type TableFields } from './table-commands';
import { isSameLabel } from './table-labels';

export const MAX_BATCH_TABLE_COUNT = 50;

// A label has to fit a tile on Home and a double-width line of a 58 mm KOT.
const MAX_LABEL_LENGTH = 16;
const MAX_LABEL_PREFIX_LENGTH = 12;

const seatCountSchema = z.int().min(1).max(MAX_SEAT_COUNT);

export const tableBatchSchema = z.object({
  labelPrefix: allowBlank(createTextSchema(MAX_LABEL_PREFIX_LENGTH)).transform((prefix) => prefix ?? ''),
  tableCount: z.int().min(1).max(MAX_BATCH_TABLE_COUNT),
  seatCount: seatCountSchema,
});

export function createTableSchema(otherTables: DiningTable[]): z.ZodType<TableFields, TableFields> {
  return z.object({
    label: createTextSchema(MAX_LABEL_LENGTH).refine(
      (label) => !otherTables.some((table) => isSameLabel(table.label, label)),
      'tables:errors.tableLabelTaken',
    ),
    seatCount: seatCountSchema,
  });
}
