import { applyChange, keyOf, parseContent } from '@fairpenny/core/sync';
import { ROOT_TABLES } from '@fairpenny/core/tables';

const EPOCH = '00000000-0000-4000-8000-000000000000';

/** A sync server for one user that lives in memory. It settles changes by the same rule as the real one. */
export function createMemoryServer(profile) {
  const stored = new Map();
  let clock = 0;
  const find = (table, scopeId, rowId) => stored.get(keyOf({ table, scopeId, rowId }))?.row;
  const put = (table, row) =>
    stored.set(keyOf({ table, scopeId: row.scopeId, rowId: row.id }), { table, row, stamp: ++clock });
  put('profiles', profile);

  function apply(change) {
    const { id, table, scopeId, rowId } = change;
    const root = Object.values(ROOT_TABLES)
      .map((rootTable) => find(rootTable, scopeId, scopeId))
      .find(Boolean);
    const context = { current: find(table, scopeId, rowId), root, actorId: profile.id, now: Date.now() };
    const { outcome, row, activities } = applyChange(change, parseContent(table, change.payload), context);
    if (row) put(table, row);
    for (const activity of activities) put('activities', activity);
    return { id, outcome, recorded: activities.length > 0, row: find(table, scopeId, rowId) };
  }

  return {
    push: async ({ changes }) => ({ epoch: EPOCH, results: changes.map(apply) }),
    async pull(since) {
      const page = { epoch: EPOCH, serverTime: Date.now(), cursors: {}, rows: {}, remaining: 0 };
      for (const { table, row, stamp } of stored.values()) {
        page.cursors[row.scopeId] = clock;
        if (stamp > (since[row.scopeId] ?? 0)) (page.rows[table] ??= []).push(row);
      }
      return page;
    },
    wait: (_since, signal) =>
      new Promise((resolve) => signal.addEventListener('abort', () => resolve(false))),
  };
}
