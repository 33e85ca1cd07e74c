import type { Cursors } from '@fairpenny/core/api/sync';
import { keyOf } from '@fairpenny/core/sync';
import { anyOf } from '../database/bulk';
import type { Db } from '../database/open';

export async function knownEpoch(db: Db): Promise<string | null> {
  return (await db.selectFrom('syncState').select('epoch').executeTakeFirstOrThrow()).epoch;
}

export async function knownCursors(db: Db): Promise<Cursors> {
  const cursors = await db.selectFrom('cursors').selectAll().where('stranded', '=', false).execute();
  return Object.fromEntries(cursors.map(({ scopeId, stamp }) => [scopeId, stamp]));
}

/** The keys of those rows that have changes in the outbox. The device shows its own state of them. */
export async function unsentKeys(db: Db, rowIds?: readonly string[]): Promise<Set<string>> {
  const all = db.selectFrom('outbox').select(['scopeId', 'table', 'rowId']);
  return new Set((await (rowIds ? all.where('rowId', 'in', anyOf(rowIds)) : all).execute()).map(keyOf));
}

/** Every scope of which the device has rows, pulled or made here. */
export async function heldScopeIds(db: Db): Promise<string[]> {
  const roots = await db
    .selectFrom('groups')
    .select('scopeId')
    .union(db.selectFrom('households').select('scopeId'))
    .union(db.selectFrom('cursors').select('scopeId'))
    .execute();
  return roots.map((root) => root.scopeId);
}
