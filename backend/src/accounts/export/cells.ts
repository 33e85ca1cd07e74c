// Turns any table's rows into cells for a person to read, going by the names that fields have throughout.
import { toTypedText } from '@fairpenny/core/comments';
import type { CsvCell } from '@fairpenny/core/csv';
import { toDecimalText } from '@fairpenny/core/money';
import { definitionOf, type Row, type TableName } from '@fairpenny/core/tables';
import { z } from 'zod';

/** What a scope's rows refer to. */
export interface Legend {
  /** The names of members, users, categories and the like, by id. */
  names: ReadonlyMap<string, string>;
  /** The currency of the amounts that name none. */
  currency: string;
  serverUrl: string;
}

type Fields = Record<string, unknown>;

const META_COLUMNS = ['deleted', 'createdAt', 'createdBy', 'updatedAt', 'updatedBy', 'id'];

export function columnsOf(table: TableName): string[] {
  const { properties = {} } = z.toJSONSchema(definitionOf(table).schema, {
    io: 'input',
    unrepresentable: 'any',
  });
  return [...Object.keys(properties), ...META_COLUMNS];
}

/** `groupAmountMinor` is in `groupCurrency`, and so on. */
function currencyOf(row: Fields, column: string, legend: Legend): string {
  return String(
    row[column.replace(/(Amount)?Minor$/, 'Currency')] ??
      row.currency ??
      row.groupCurrency ??
      legend.currency,
  );
}

function partsCell(parts: Row<'expenses'>['shares' | 'payers'], currency: string, { names }: Legend): string {
  return parts
    .map(
      ({ memberId, amountMinor }) =>
        `${names.get(memberId)} ${toDecimalText(amountMinor, currency)} ${currency}`,
    )
    .join('; ');
}

function cellOf(row: Fields, column: string, legend: Legend): CsvCell {
  const value = row[column] ?? null;
  if (value === null) return null;
  if (typeof value === 'number') {
    if (column.endsWith('Minor')) return { decimal: toDecimalText(value, currencyOf(row, column, legend)) };
    if (column.endsWith('At')) return value > 0 ? new Date(value).toJSON() : null;
    return { decimal: String(value) };
  }
  if (typeof value !== 'string') return JSON.stringify(value, (_, inner) => legend.names.get(inner) ?? inner);
  if (column === 'storageKey') return `${legend.serverUrl}/photos/${value}`;
  return /(Id|By)$/.test(column) ? (legend.names.get(value) ?? value) : value;
}

export function cellsOf(table: TableName, row: Row, columns: readonly string[], legend: Legend): CsvCell[] {
  const fields: Fields = { ...row };
  if (table === 'comments')
    fields.text = toTypedText(row as Row<'comments'>, (memberId) => legend.names.get(memberId) ?? '').text;
  if (table === 'expenses' || table === 'repeatingExpenses') {
    const { payers, currency, shares, groupCurrency } = row as Row<typeof table>;
    fields.payers = partsCell(payers, currency, legend);
    fields.shares = partsCell(shares, groupCurrency, legend);
  }
  return columns.map((column) => cellOf(fields, column, legend));
}
