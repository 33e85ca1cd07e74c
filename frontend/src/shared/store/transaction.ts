import { groupBy } from '@fairpenny/core/collections';
import { keyOf, type RowChange, type RowRef } from '@fairpenny/core/sync';
import { ROOT_TABLES, type RootRow, type Row, type ScopeKind, type TableName } from '@fairpenny/core/tables';
import isEqual from 'fast-deep-equal';
import type { Insertable } from 'kysely';
import { anyOf, upsertAll } from '../database/bulk';
import type { Database, Db } from '../database/open';
import type { LocalTables } from '../database/schema';

export interface RowKey {
  scopeId: string;
  id: string;
}

const refOf = (table: TableName, { scopeId, id }: RowKey): RowRef => ({ table, scopeId, rowId: id });

/** Reads and writes the device's rows in one SQLite transaction. Nothing written here is sent to the server. */
export class Transaction {
  readonly db: Db;
  readonly changes: RowChange[] = [];
  private readonly known = new Map<string, Row | undefined>();

  constructor(
    private readonly database: Database,
    readonly userId: string,
  ) {
    this.db = database.db;
  }

  /** Reads many rows in few queries, so that `get` then answers from memory. */
  async preload(refs: readonly RowRef[]): Promise<void> {
    const wanted = refs.filter((ref) => !this.known.has(keyOf(ref)));
    for (const group of groupBy(wanted, ({ table, scopeId }) => table + scopeId).values()) {
      const { table, scopeId } = group[0] as RowRef;
      const ids = anyOf(new Set(group.map((ref) => ref.rowId)));
      const rows = await this.db
        .selectFrom(table)
        .selectAll()
        .where('scopeId', '=', scopeId)
        .where('id', 'in', ids)
        .execute();
      for (const ref of group) this.known.set(keyOf(ref), undefined);
      for (const row of rows) this.known.set(keyOf(refOf(table, row)), row as Row);
    }
  }

  async get<T extends TableName>(table: T, scopeId: string, id: string): Promise<Row<T> | undefined> {
    const ref = refOf(table, { scopeId, id });
    await this.preload([ref]);
    return this.loaded(ref) as Row<T> | undefined;
  }

  /** The profile, group or household row of a scope. */
  async root(scopeId: string): Promise<RootRow | undefined> {
    const kinds: ScopeKind[] = scopeId === this.userId ? ['user'] : ['group', 'household'];
    for (const kind of kinds) {
      const root = await this.get(ROOT_TABLES[kind], scopeId, scopeId);
      if (root) return root;
    }
    return undefined;
  }

  /** Stores rows that came from the server or were derived. One that is stored already is passed over. */
  async put<T extends TableName>(table: T, rows: readonly Row<T>[]): Promise<void> {
    await this.preload(rows.map((row) => refOf(table, row)));
    const changed = rows.filter((row) => this.note(table, row, row));
    await upsertAll(this.database, table, changed);
  }

  /** Takes rows off the device. */
  async discard(table: TableName, keys: readonly RowKey[]): Promise<void> {
    await this.preload(keys.map((key) => refOf(table, key)));
    const held = keys.filter((key) => this.note(table, key, undefined));
    for (const [scopeId, group] of groupBy(held, (key) => key.scopeId)) {
      await this.db
        .deleteFrom(table)
        .where('scopeId', '=', scopeId)
        .where('id', 'in', anyOf(group.map((key) => key.id)))
        .execute();
    }
  }

  /** Takes a whole scope off the device. Only its root row and its members show up in `changes`. */
  async discardScope(scopeId: string): Promise<void> {
    for (const table of ['members', 'groups', 'households'] as const) {
      await this.discard(
        table,
        await this.db.selectFrom(table).select(['scopeId', 'id']).where('scopeId', '=', scopeId).execute(),
      );
    }
    for (const [table, columns] of this.database.columns) {
      if (columns.includes('scopeId'))
        await this.db
          .deleteFrom(table as TableName)
          .where('scopeId', '=', scopeId)
          .execute();
    }
    this.known.clear();
  }

  /** Inserts or replaces rows of a table that only this device has. */
  upsert<T extends Exclude<keyof LocalTables, TableName>>(
    table: T,
    rows: readonly Insertable<LocalTables[T]>[],
  ): Promise<void> {
    return upsertAll(this.database, table, rows);
  }

  /** A row that `preload` has read. */
  protected loaded(ref: RowRef): Row | undefined {
    return this.known.get(keyOf(ref));
  }

  /** Spares looking for a row whose id has only just been made. */
  protected knownToBeNew(ref: RowRef): void {
    this.known.set(keyOf(ref), undefined);
  }

  private note(table: TableName, key: RowKey, after: Row | undefined): boolean {
    const ref = refOf(table, key);
    const before = this.loaded(ref);
    if (isEqual(before, after)) return false;
    this.known.set(keyOf(ref), after);
    this.changes.push({ table, scopeId: key.scopeId, before, after });
    return true;
  }
}
