import type { Row, TableName } from '../tables';

/** One row's step from one state to the next. `after` is missing when a device lets go of the row. */
export interface RowChange<T extends TableName = TableName> {
  table: T;
  scopeId: string;
  before: Row<T> | undefined;
  after: Row<T> | undefined;
}

export function changesTo<T extends TableName>(table: T, changes: readonly RowChange[]): RowChange<T>[] {
  return changes.filter((change) => change.table === table) as RowChange<T>[];
}

/** The row, unless it is missing or deleted. */
export const live = <R extends { deleted: boolean }>(row: R | undefined): R | undefined =>
  row?.deleted ? undefined : row;

export interface RowRef<T extends TableName = TableName> {
  table: T;
  scopeId: string;
  rowId: string;
}

export const keyOf = ({ table, scopeId, rowId }: RowRef): string => `${scopeId}/${table}/${rowId}`;
