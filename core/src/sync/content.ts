import type { z } from 'zod';
import type { Change } from '../api/sync';
import { AppError } from '../errors';
import { definitionOf, isTableName, type TableName } from '../tables';
import type { RowRef } from './rowChange';

/** The first message for each field. */
export function fieldErrors(error: z.ZodError): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const issue of error.issues) fields[issue.path.join('.')] ??= issue.message;
  return fields;
}

export function parseOrRefuse<T>(schema: z.ZodType<T>, payload: unknown): T {
  const parsed = schema.safeParse(payload);
  if (!parsed.success) throw new AppError('invalid_row', undefined, fieldErrors(parsed.error));
  return parsed.data;
}

/** Validates a payload and drops whatever the table does not have. */
export const parseContent = (table: TableName, payload: unknown): object =>
  parseOrRefuse(definitionOf(table).schema, payload);

/** The rows that must exist for this content to be stored. */
export function referencesOf(
  { table, scopeId }: Pick<Change, 'table' | 'scopeId'>,
  content: object,
): RowRef[] {
  return Object.entries(definitionOf(table).references?.(content) ?? {}).flatMap(([target, ids]) => {
    if (!isTableName(target)) throw new Error(`${table} refers to the unknown table ${target}`);
    return ids.flatMap((rowId) => (rowId ? [{ table: target, scopeId, rowId }] : []));
  });
}
