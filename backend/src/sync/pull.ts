import type { Cursors, PullResponse } from '@fairpenny/core/api/sync';
import { SCOPE_KINDS, type Row, type TableName } from '@fairpenny/core/tables';
import type { Database } from '../database/tables';
import { currentEpoch } from './epoch';
import { scopesOf } from './queries';
import type { Scope } from './tables';

const PAGE_ROWS = 4000;

/** The user's own rows come first, because what a device derives from a group's rows depends on them. */
const ownFirst = (a: Scope, b: Scope): number =>
  SCOPE_KINDS.indexOf(b.kind) - SCOPE_KINDS.indexOf(a.kind) || b.clock - a.clock;

/** One page of what changed after `since`: a stamp for each scope, or one for all. Unnamed scopes come whole. */
export async function pull(
  db: Database,
  userId: string,
  since: Cursors | number = {},
): Promise<PullResponse> {
  const [epoch, scopes] = await Promise.all([currentEpoch(db), scopesOf(db, userId)]);
  const rows: Partial<Record<TableName, Row[]>> = {};
  const cursors: Cursors = {};
  let room = PAGE_ROWS;
  let remaining = 0;

  for (const scope of scopes.sort(ownFirst)) {
    const cursor = typeof since === 'number' ? since : (since[scope.id] ?? 0);
    cursors[scope.id] = scope.clock;
    if (cursor >= scope.clock) continue;

    // Stopping at the clock read above withholds anything written after the user may have been removed.
    const stored = db
      .selectFrom('syncedRows')
      .where('scopeId', '=', scope.id)
      .where('stamp', '<=', scope.clock);
    const page = await stored
      .select(['tableName', 'stamp', 'data'])
      .where('stamp', '>', cursor)
      .orderBy('stamp')
      .limit(room)
      .execute();
    for (const { tableName, data } of page) (rows[tableName] ??= []).push(data);
    room -= page.length;
    if (room > 0) continue;

    const reached = page.at(-1)?.stamp ?? cursor;
    const { left } = await stored
      .select(db.fn.countAll<number>().as('left'))
      .where('stamp', '>', reached)
      .executeTakeFirstOrThrow();
    if (left > 0) cursors[scope.id] = reached;
    remaining += left;
  }
  return { epoch, serverTime: Date.now(), cursors, rows: rows as PullResponse['rows'], remaining };
}
