import { getTableColumns } from 'drizzle-orm';
import { z } from 'zod';

import type { RecordRow, RecordTable } from '@/core/database/records';

import { COLUMN_SCHEMAS } from './column-schemas';
import { joinTableNames, SYNCED_TABLES } from './record-registry';

/** Increase it when an older app would misread a record. A new nullable column needs no increase. */
export const FORMAT_VERSION = 1;

/** Changes with every app version that can read records which the previous one could not. */
export const REGISTRY_SIGNATURE = `${FORMAT_VERSION}:${joinTableNames(SYNCED_TABLES)}`;

export type Row = RecordRow<RecordTable>;

/** The `data` of a synced record. */
interface RecordData {
  formatVersion: number;
  row: Row;
}

type DecodeResult = { status: 'valid'; row: Row } | { status: 'newerFormat' | 'malformed' };

const SCHEMA_BY_DATA_TYPE: Partial<Record<string, z.ZodType>> = {
  string: z.string(),
  number: z.number(),
  boolean: z.boolean(),
};
const jsonContainerSchema = z.union([z.array(z.unknown()), z.object({})]);
const versionSchema = z.object({ formatVersion: z.int().positive() });

function createRowSchema(table: RecordTable): z.ZodType {
  const entries = Object.entries(getTableColumns(table)).map(([name, column]) => {
    const schema =
      COLUMN_SCHEMAS.get(table)?.[name] ?? SCHEMA_BY_DATA_TYPE[column.dataType] ?? jsonContainerSchema;
    return [name, column.notNull ? schema : schema.nullish()];
  });
  return z.object(Object.fromEntries(entries));
}

const ROW_SCHEMAS = new Map(SYNCED_TABLES.map((table) => [table, createRowSchema(table)]));

export function encodeRow(row: Row): RecordData {
  return { formatVersion: FORMAT_VERSION, row };
}

export function decodeRow(table: RecordTable, id: string, data: unknown): DecodeResult {
  const version = versionSchema.safeParse(data);
  if (!version.success) return { status: 'malformed' };
  if (version.data.formatVersion > FORMAT_VERSION) return { status: 'newerFormat' };

  // The row is stored as it came, because the schemas' output omits the JSON fields that they do not name.
  const { row } = data as RecordData;
  const isValid = ROW_SCHEMAS.get(table)?.safeParse(row).success && row.id === id;
  return isValid ? { status: 'valid', row } : { status: 'malformed' };
}
