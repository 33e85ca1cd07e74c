import type { Change, Operation } from '@fairpenny/core/api/sync';
import { AppError } from '@fairpenny/core/errors';
import { LIMITS } from '@fairpenny/core/limits';
import { applyChange, parseContent, referencesOf, type RowRef } from '@fairpenny/core/sync';
import type { Content, RootRow, Row, TableName } from '@fairpenny/core/tables';
import type { Database } from '../database/open';
import { Transaction } from './transaction';

/**
 * A row to write. Without an `id` it is new. An edit spreads the row that the person was looking at, so that
 * its `version` tells whether somebody else has changed it since.
 */
export type Draft<T extends TableName> = Content<T> & { scopeId: string; id?: string; version?: string };

/** The one write path: each call stores the row, its feed entry and its outbox change in this transaction. */
export class Edit extends Transaction {
  /** How many changes it has put into the outbox. */
  queued = 0;
  private batch = { id: '', room: 0 };
  private steps = 0;

  constructor(
    database: Database,
    userId: string,
    /** The device's clock, corrected by the last known offset from the server's. */
    readonly now: number,
    readonly newId: () => string,
  ) {
    super(database, userId);
  }

  async save<T extends TableName>(table: T, draft: Draft<T>): Promise<Row<T>> {
    const [row] = await this.saveAll(table, [draft]);
    return row as Row<T>;
  }

  saveAll<T extends TableName>(table: T, drafts: readonly Draft<T>[]): Promise<Row<T>[]> {
    return this.change('save', table, drafts);
  }

  /** A row that does not exist yet, such as an occurrence that is skipped, is stored as deleted. */
  async remove<T extends TableName>(table: T, drafts: readonly Draft<T>[]): Promise<void> {
    await this.change('delete', table, drafts);
  }

  async restore<T extends TableName>(table: T, drafts: readonly Draft<T>[]): Promise<void> {
    await this.change('restore', table, drafts);
  }

  /** Writes rows that a rule makes, under computed ids. Any that a person has touched stays as it is. */
  async generate<T extends TableName>(table: T, drafts: readonly Draft<T>[]): Promise<void> {
    await this.change('generate', table, drafts);
  }

  /** Deletes generated rows that their rule no longer gives. Any that a person has touched stays. */
  async retract<T extends TableName>(table: T, drafts: readonly Draft<T>[]): Promise<void> {
    await this.change('retract', table, drafts);
  }

  /** Lets the server take what came before even if it refuses what follows. */
  endBatch(): void {
    this.batch.room = 0;
  }

  private async change<T extends TableName>(
    op: Operation,
    table: T,
    drafts: readonly Draft<T>[],
  ): Promise<Row<T>[]> {
    const entries = drafts.map((draft) => {
      const ref: RowRef = { table, scopeId: draft.scopeId, rowId: draft.id ?? this.newId() };
      const content = parseContent(table, draft);
      if (!draft.id) this.knownToBeNew(ref);
      return { draft, ref, content, references: referencesOf(ref, content) };
    });
    await this.preload(entries.flatMap(({ ref, references }) => [ref, ...references]));
    const roots = new Map<string, RootRow | undefined>();
    for (const { scopeId } of drafts) if (!roots.has(scopeId)) roots.set(scopeId, await this.root(scopeId));

    // Each step is a millisecond later than the last, which keeps the feed in the order of the steps.
    const now = this.now + this.steps++;
    const rows: Row[] = [];
    const activities: Row<'activities'>[] = [];
    const outbox: Change[] = [];
    for (const { draft, ref, content, references } of entries) {
      const current = this.loaded(ref);
      if (references.some((reference) => !this.loaded(reference))) throw new AppError('missing_reference');
      if (op === 'save' && current?.deleted) throw new AppError('row_deleted');

      const updatedAt = Math.max(now, (current?.updatedAt ?? 0) + 1);
      const baseVersion = current ? (draft.version ?? current.version) : null;
      const change: Change = {
        ...ref,
        id: this.newId(),
        batchId: '',
        op,
        baseVersion,
        updatedAt,
        payload: content,
      };
      const applied = applyChange(change, content, {
        current,
        root: roots.get(ref.scopeId),
        actorId: this.userId,
        now: updatedAt,
      });
      rows.push(applied.row ?? (current as Row));
      if (!applied.row) continue;
      outbox.push({ ...change, batchId: this.nextBatchId() });
      // The server decides whether this change overruled another, and sends that entry itself.
      activities.push(...applied.activities.filter((activity) => activity.kind !== 'overruled'));
    }

    for (const { scopeId, id } of activities) this.knownToBeNew({ table: 'activities', scopeId, rowId: id });
    await this.put(table, rows as Row<T>[]);
    await this.put('activities', activities);
    await this.upsert(
      'outbox',
      outbox.map((change) => ({ ...change, attempts: 0 })),
    );
    return rows as Row<T>[];
  }

  /** What is saved together reaches the server together, in runs of at most one push. */
  private nextBatchId(): string {
    if (this.batch.room === 0) this.batch = { id: this.newId(), room: LIMITS.changesPerPush };
    this.batch.room -= 1;
    this.queued += 1;
    return this.batch.id;
  }
}
