import type { Cursors, PullResponse } from '@fairpenny/core/api/sync';
import { keyOf } from '@fairpenny/core/sync';
import { TABLE_NAMES, type Row } from '@fairpenny/core/tables';
import type { Edit } from '../store/edit';
import type { Store } from '../store/store';
import { heldScopeIds, knownCursors, knownEpoch, unsentKeys } from './queries';
import { enterEpoch, offerScopes } from './recovery';
import type { SyncTransport } from './transport';

/** The network's own delay blurs the offset by less than this, so smaller differences are left alone. */
const CLOCK_TOLERANCE_MS = 2000;

async function storeRows(edit: Edit, { rows }: PullResponse, unsent: Set<string>): Promise<void> {
  for (const table of TABLE_NAMES) {
    const pulled: Row[] = rows[table] ?? [];
    await edit.put(
      table,
      pulled.filter(({ scopeId, id }) => !unsent.has(keyOf({ table, scopeId, rowId: id }))),
    );
  }
}

async function followScopes(edit: Edit, cursors: Cursors, unsent: Set<string>): Promise<void> {
  const known = new Map(
    (await edit.db.selectFrom('cursors').selectAll().execute()).map((cursor) => [cursor.scopeId, cursor]),
  );
  const hasUnsent = (scopeId: string): boolean => [...unsent].some((key) => key.startsWith(scopeId));

  for (const scopeId of await heldScopeIds(edit.db)) {
    const listed = scopeId in cursors;
    const stranded = known.get(scopeId)?.stranded;
    if (listed && stranded) await offerScopes(edit, [scopeId]);
    if (!listed && !stranded && !hasUnsent(scopeId)) await edit.discardScope(scopeId);
  }
  const moved = Object.entries(cursors).filter(
    ([scopeId, stamp]) => known.get(scopeId)?.stranded || known.get(scopeId)?.stamp !== stamp,
  );
  await edit.upsert(
    'cursors',
    moved.map(([scopeId, stamp]) => ({ scopeId, stamp, stranded: false })),
  );
}

async function followClock(store: Store, drift: number): Promise<void> {
  if (Math.abs(drift) < CLOCK_TOLERANCE_MS) return;
  store.clockOffset += drift;
  await store.transact(({ db }) =>
    db.updateTable('syncState').set({ clockOffset: store.clockOffset }).execute(),
  );
}

/** Pulls until the device has caught up. Each page is stored together with its cursors. */
export async function pullAll(
  store: Store,
  transport: SyncTransport,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const fetchPage = async (since: Cursors): Promise<PullResponse & { drift: number }> => {
    const page = await transport.pull(since);
    return { ...page, drift: page.serverTime - store.now() };
  };
  let epoch = await knownEpoch(store.db);
  let coming: ReturnType<typeof fetchPage> | undefined = fetchPage(await knownCursors(store.db));
  let received = 0;

  while (coming) {
    const page: Awaited<typeof coming> = await coming;
    if (epoch && page.epoch !== epoch) return enterEpoch(store, page.epoch);

    // The next page travels while this one is stored. If storing fails, nobody will wait for it.
    coming = page.remaining > 0 ? fetchPage(page.cursors) : undefined;
    coming?.catch(() => undefined);
    if (page.remaining > 0 && received === 0) onProgress?.(0);

    await store.edit(async (edit) => {
      const unsent = await unsentKeys(edit.db);
      await storeRows(edit, page, unsent);
      await followScopes(edit, page.cursors, unsent);
      if (!epoch) await edit.db.updateTable('syncState').set({ epoch: page.epoch }).execute();
    });
    epoch = page.epoch;
    await followClock(store, page.drift);

    received += Object.values(page.rows).flat().length;
    if (page.remaining > 0) onProgress?.(received / (received + page.remaining));
  }
}
