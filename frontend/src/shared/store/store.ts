import type { RowChange } from '@fairpenny/core/sync';
import type { SqlConnection } from '../database/connection';
import { openDatabase, type Database, type Db } from '../database/open';
import { noteTables } from '../database/tracking';
import { Edit } from './edit';
import { Transaction } from './transaction';

/**
 * Keeps rows up to date that follow from others, in the transaction that changed those, whether a person or a
 * pull did. It is called again with what derivers wrote.
 */
export type Deriver = (transaction: Transaction, changes: readonly RowChange[]) => Promise<void>;

export interface Commit {
  tables: ReadonlySet<string>;
  changes: readonly RowChange[];
  /** Whether it put changes into the outbox. */
  queued: boolean;
}

export interface StoreOptions {
  userId: string;
  derivers: readonly Deriver[];
  newId(): string;
  /** The device's own time, which may be wrong. */
  clock(): number;
}

/** One user's data on one device. */
export class Store {
  /** For reading. Inside a transaction use that transaction's `db`: this one would wait for it forever. */
  readonly db: Db;
  readonly userId: string;
  /** The server's time less the device's. */
  clockOffset = 0;
  private readonly listeners = new Set<(commit: Commit) => void>();

  private constructor(
    private readonly database: Database,
    private readonly options: StoreOptions,
  ) {
    this.db = database.db;
    this.userId = options.userId;
  }

  static async open(sqlite: SqlConnection, options: StoreOptions): Promise<Store> {
    const store = new Store(await openDatabase(sqlite), options);
    store.clockOffset = (
      await store.db.selectFrom('syncState').select('clockOffset').executeTakeFirstOrThrow()
    ).clockOffset;
    return store;
  }

  now(): number {
    return this.options.clock() + this.clockOffset;
  }

  /** Makes changes that are sent to the server. All of them are stored, or none. */
  edit<R>(task: (edit: Edit) => Promise<R>): Promise<R> {
    return this.run((database) => new Edit(database, this.userId, this.now(), this.options.newId), task);
  }

  /** Makes changes that stay on the device. */
  transact<R>(task: (transaction: Transaction) => Promise<R>): Promise<R> {
    return this.run((database) => new Transaction(database, this.userId), task);
  }

  /** Returns the way to stop listening. */
  onCommit(listener: (commit: Commit) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.database.close();
  }

  private async run<T extends Transaction, R>(
    begin: (database: Database) => T,
    task: (transaction: T) => Promise<R>,
  ): Promise<R> {
    const tables = new Set<string>();
    const noteWrites = noteTables(tables, (query) => query.kind !== 'SelectQueryNode');
    const { result, changes, queued } = await this.db.transaction().execute(async (db) => {
      const transaction = begin({ ...this.database, db: db.withPlugin(noteWrites) });
      const result = await task(transaction);
      for (let seen = 0; seen < transaction.changes.length;) {
        const fresh = transaction.changes.slice(seen);
        seen += fresh.length;
        for (const derive of this.options.derivers) await derive(transaction, fresh);
      }
      return {
        result,
        changes: transaction.changes,
        queued: transaction instanceof Edit && transaction.queued > 0,
      };
    });
    if (tables.size > 0) for (const listener of this.listeners) listener({ tables, changes, queued });
    return result;
  }
}
