import { definitionOf, type ActivityKind, type Row, type TableName } from '../tables';

export interface Happening {
  id: string;
  kind: ActivityKind;
  table: TableName;
  before?: Row;
  after: Row;
  /** Null when a rule or the server acted. */
  actorId: string | null;
  /** Whose device ran the rule, so that nobody can pass an entry of their own off as nobody's. */
  senderId?: string;
  at: number;
}

function headlineOf(table: TableName, row: Row): Record<string, unknown> {
  const fields = definitionOf(table).history?.headline ?? [];
  return Object.fromEntries(fields.map((name) => [name, row[name]]));
}

function snapshotOf(table: TableName, row: Row): Record<string, unknown> {
  const omitted: readonly string[] = definitionOf(table).history?.omits ?? [];
  return { ...row, ...Object.fromEntries(omitted.map((name) => [name, null])) };
}

/** The feed entry for something that happened to a row. With a `before`, it keeps both states whole. */
export function activityFor({
  id,
  kind,
  table,
  before,
  after,
  actorId,
  senderId,
  at,
}: Happening): Row<'activities'> {
  return {
    id,
    scopeId: after.scopeId,
    version: id,
    deleted: false,
    createdAt: at,
    createdBy: actorId,
    updatedAt: at,
    updatedBy: senderId ?? null,
    kind,
    refTable: table,
    refId: after.id,
    before: before ? snapshotOf(table, before) : null,
    after: before ? snapshotOf(table, after) : headlineOf(table, after),
  };
}
