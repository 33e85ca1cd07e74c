// A server that was restored from a backup announces it with a new epoch. Whatever was written since that
// backup now exists only on devices, so they drop nothing and offer it back.
import type { Change } from '@fairpenny/core/api/sync';
import { definitionOf, TABLE_NAMES, type Row, type TableName } from '@fairpenny/core/tables';
import type { Edit } from '../store/edit';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { heldScopeIds } from './queries';

function mayOffer(table: TableName, row: Row, userId: string): boolean {
  const { writer, isDerived } = definitionOf(table);
  return !isDerived?.(row) && (writer === 'member' || (writer === 'author' && row.createdBy === userId));
}

async function offersFor(edit: Edit, scopeId: string): Promise<Change[]> {
  const offers: Change[] = [];
  // A scope comes into being together with its members. Every other row stands or falls alone.
  const openingBatchId = edit.newId();
  for (const table of TABLE_NAMES) {
    const opening = table === 'members' || definitionOf(table).root;
    const rows = (await edit.db
      .selectFrom(table)
      .selectAll()
      .where('scopeId', '=', scopeId)
      .execute()) as Row[];
    for (const row of rows.filter((held) => mayOffer(table, held, edit.userId))) {
      const id = edit.newId();
      offers.push({
        id,
        batchId: opening ? openingBatchId : id,
        table,
        op: 'offer',
        scopeId,
        rowId: row.id,
        baseVersion: null,
        updatedAt: row.updatedAt,
        payload: row,
      });
    }
  }
  return offers;
}

/** Queues the scopes' rows ahead of the unsent changes, which may build on them. */
export async function offerScopes(edit: Edit, scopeIds: readonly string[]): Promise<void> {
  let offers: Change[] = [];
  for (const scopeId of scopeIds) offers = offers.concat(await offersFor(edit, scopeId));
  const head = await edit.db
    .selectFrom('outbox')
    .select('sequence')
    .orderBy('sequence')
    .limit(1)
    .executeTakeFirst();
  const start = (head?.sequence ?? 0) - offers.length;
  await edit.upsert(
    'outbox',
    offers.map((offer, index) => ({ ...offer, sequence: start + index, attempts: 0 })),
  );
}

export function enterEpoch(store: Store, epoch: string): Promise<void> {
  return store.edit(async (edit) => {
    // The user's own rows go last, since some of them name a group or household.
    const shared = (await heldScopeIds(edit.db)).filter((scopeId) => scopeId !== edit.userId);
    await offerScopes(edit, [...shared, edit.userId]);
    await edit.db.updateTable('cursors').set({ stamp: 0 }).execute();
    await edit.db.updateTable('syncState').set({ epoch }).execute();
  });
}

/** The user joined these after the backup was made. Their rows stay until the user is invited again. */
export function strand(transaction: Transaction, scopeIds: Iterable<string>): Promise<void> {
  return transaction.upsert(
    'cursors',
    [...scopeIds].map((scopeId) => ({ scopeId, stamp: 0, stranded: true })),
  );
}
