import { randomUUID } from 'node:crypto';
import { groupBy, unique } from '@fairpenny/core/collections';
import { activityFor, keyOf, type Happening, type RowChange, type RowRef } from '@fairpenny/core/sync';
import {
  ROOT_TABLES,
  type Content,
  type RootRow,
  type Row,
  type ScopeKind,
  type TableName,
} from '@fairpenny/core/tables';
import type { Database } from '../database/tables';
import { assertMember, findRows, listRows, lockScopes } from './queries';
import { storeRows, type ScopeWrite } from './storeRows';
import type { Scope } from './tables';

interface Written extends RowChange {
  after: Row;
}

const keyOfRow = (table: TableName, { scopeId, id }: Row): string => keyOf({ table, scopeId, rowId: id });

/**
 * The server's one way to change synced rows, within one database transaction. Reading or writing a scope
 * locks it. Writes are held back and stored together at the end, and the reads here already see them.
 */
export class Work {
  readonly now = Date.now();
  private scopes = new Map<string, Scope | undefined>();
  private readonly newScopeIds = new Set<string>();
  private readonly known = new Map<string, Row | undefined>();
  private readonly written: Written[] = [];

  /** `db` is the transaction. Its own queries do not see the writes held back here. */
  constructor(readonly db: Database) {}

  get changes(): readonly RowChange[] {
    return this.written;
  }

  /** Locking all scopes in one call, before touching any, keeps two writers from deadlocking. */
  async lock(scopeIds: readonly string[]): Promise<void> {
    const wanted = unique(scopeIds).filter((id) => !this.scopes.has(id));
    if (wanted.length === 0) return;
    const found = await lockScopes(this.db, wanted);
    for (const id of wanted) this.scopes.set(id, undefined);
    for (const scope of found) this.scopes.set(scope.id, scope);
  }

  async scope(scopeId: string): Promise<Scope | undefined> {
    if (!this.scopes.has(scopeId)) await this.lock([scopeId]);
    return this.scopes.get(scopeId);
  }

  /** Locks a scope and refuses anyone who is not in it. */
  async enter(scopeId: string, userId: string): Promise<Scope> {
    const scope = await this.scope(scopeId);
    assertMember(scope, userId);
    return scope;
  }

  createScope(id: string, kind: ScopeKind, userId: string): void {
    this.scopes.set(id, { id, kind, userIds: [userId], clock: 0 });
    this.newScopeIds.add(id);
  }

  /** Erases a scope and all its rows for good. */
  async eraseScope(scopeId: string): Promise<void> {
    await this.db.deleteFrom('scopes').where('id', '=', scopeId).execute();
    this.scopes.set(scopeId, undefined);
  }

  /** Reads many rows in one query, so that `get` then answers from memory. */
  async preload(refs: readonly RowRef[]): Promise<void> {
    const wanted = new Map(
      refs.map((ref) => [keyOf(ref), ref] as const).filter(([key]) => !this.known.has(key)),
    );
    if (wanted.size === 0) return;
    await this.lock(refs.map((ref) => ref.scopeId));
    const found = await findRows(this.db, [...wanted.values()]);
    for (const key of wanted.keys()) this.known.set(key, undefined);
    for (const { tableName, data } of found) this.known.set(keyOfRow(tableName, data), data);
  }

  async get<T extends TableName>(table: T, scopeId: string, rowId: string): Promise<Row<T> | undefined> {
    const ref = { table, scopeId, rowId };
    const key = keyOf(ref);
    if (!this.known.has(key)) await this.preload([ref]);
    return this.known.get(key) as Row<T> | undefined;
  }

  async root(scopeId: string): Promise<RootRow | undefined> {
    const scope = await this.scope(scopeId);
    return scope && this.get(ROOT_TABLES[scope.kind], scopeId, scopeId);
  }

  /** Rows, deleted ones included, whose plain fields have the given values. */
  async list<T extends TableName>(table: T, scopeId: string, where: Partial<Row<T>> = {}): Promise<Row<T>[]> {
    await this.lock([scopeId]);
    const rows = new Map((await listRows(this.db, table, scopeId, where)).map((row) => [row.id, row]));
    for (const change of this.written) {
      if (change.table === table && change.scopeId === scopeId)
        rows.set(change.after.id, change.after as Row<T>);
    }
    for (const row of rows.values()) this.known.set(keyOfRow(table, row), row);
    const conditions = Object.entries(where) as [keyof Row<T>, unknown][];
    return [...rows.values()].filter((row) => conditions.every(([name, value]) => row[name] === value));
  }

  /** Stores a row as given. The server's own rewrites leave `updatedAt` and `version` alone. */
  async put<T extends TableName>(table: T, row: Row<T>): Promise<void> {
    const { scopeId } = row;
    const before = await this.get(table, scopeId, row.id);
    this.note({ table, scopeId, before, after: row });
  }

  /** Stores a row that is known to be new, which spares looking for an earlier state. */
  add<T extends TableName>(table: T, row: Row<T>): void {
    this.note({ table, scopeId: row.scopeId, before: undefined, after: row });
  }

  /** Makes and stores a new row on a user's behalf. */
  create<T extends TableName>(
    table: T,
    draft: Content<T> & { scopeId: string; id?: string },
    userId: string,
  ): Row<T> {
    const { now } = this;
    const meta = {
      version: randomUUID(),
      deleted: false,
      createdAt: now,
      createdBy: userId,
      updatedAt: now,
      updatedBy: userId,
    };
    const row = { id: randomUUID(), ...draft, ...meta } as unknown as Row<T>;
    this.add(table, row);
    return row;
  }

  /** Puts something that the server did into the scope's feed. */
  record(happening: Omit<Happening, 'id' | 'at'>): void {
    this.add('activities', activityFor({ ...happening, id: randomUUID(), at: this.now }));
  }

  /** Runs a step whose writes are all dropped if it throws. */
  async atomically<R>(step: () => Promise<R>): Promise<R> {
    const scopes = new Map(this.scopes);
    const { length } = this.written;
    try {
      return await step();
    } catch (error) {
      for (const { table, before, after } of this.written.splice(length).reverse())
        this.known.set(keyOfRow(table, after), before);
      for (const id of this.newScopeIds) if (!scopes.get(id)) this.newScopeIds.delete(id);
      this.scopes = scopes;
      throw error;
    }
  }

  /** Stores everything held back. */
  async finish(): Promise<void> {
    const latest = new Map(
      this.written.map(({ table, after }) => [keyOfRow(table, after), { table, row: after }]),
    );
    const writes: ScopeWrite[] = [];
    for (const [scopeId, rows] of groupBy(latest.values(), ({ row }) => row.scopeId)) {
      const scope = await this.scope(scopeId);
      if (!scope) continue;
      // Erasing comes last, so that effects could still read a scope whose last user was leaving.
      if (scope.userIds.length === 0) {
        await this.eraseScope(scopeId);
        continue;
      }
      if (this.newScopeIds.has(scopeId)) await this.db.insertInto('scopes').values(scope).execute();
      writes.push({ scope, rows });
    }
    await storeRows(this.db, writes);
  }

  private note(change: Written): void {
    this.known.set(keyOfRow(change.table, change.after), change.after);
    this.written.push(change);
    if (change.table === 'members') this.followMembership(change as RowChange<'members'>);
  }

  private followMembership({ scopeId, before, after }: RowChange<'members'>): void {
    const scope = this.scopes.get(scopeId);
    if (!scope) throw new Error('A member was written to a scope that is not locked');
    const others = scope.userIds.filter((userId) => userId !== before?.userId);
    if (before?.userId !== after?.userId) {
      this.scopes.set(scopeId, {
        ...scope,
        userIds: after?.userId ? unique([...others, after.userId]) : others,
      });
    }
  }
}
