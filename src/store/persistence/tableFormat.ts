import * as z from 'zod';

import { ROW_SCHEMAS, type TableName } from './tables';

const FORMAT_VERSION = 1;

const newerTableSchema = z.object({ version: z.int().gt(FORMAT_VERSION) });
const tableSchema = z.object({ version: z.literal(FORMAT_VERSION), rows: z.array(z.unknown()) });

export class NewerVersionError extends Error {}
export class TableSizeError extends Error {}

interface ParsedTable {
  validRows: unknown[];
  hasInvalidData: boolean;
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Validates `json` row by row. Throws NewerVersionError for a format of a later release. */
export function parseTable(name: TableName, json: string): ParsedTable {
  const value = parseJson(json);
  const table = tableSchema.safeParse(value);
  if (!table.success) {
    if (newerTableSchema.safeParse(value).success) {
      throw new NewerVersionError(`Table ${name} has a version above ${FORMAT_VERSION}`);
    }
    return { validRows: [], hasInvalidData: true };
  }
  const validRows = table.data.rows
    .map((row) => ROW_SCHEMAS[name].safeParse(row).data)
    .filter((row) => row !== undefined);
  return { validRows, hasInvalidData: validRows.length < table.data.rows.length };
}

/** Throws TableSizeError if the result exceeds `maxByteCount` bytes of UTF-8. */
export function serializeTable(rows: unknown[], maxByteCount: number): string {
  const json = JSON.stringify({ version: FORMAT_VERSION, rows });
  const byteCount = new TextEncoder().encode(json).length;
  if (byteCount > maxByteCount) {
    throw new TableSizeError(`Table has ${byteCount} bytes, maxByteCount is ${maxByteCount}`);
  }
  return json;
}
