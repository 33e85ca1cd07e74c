import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { expenseDraft } from '../../dev/drafts';
import { restoreFromHistory } from '../../frontend/src/features/activity/writes';
import { createGroup } from '../../frontend/src/features/groups/writes';
import { depart } from '../../frontend/src/features/people/writes';
import { readTotals } from '../../frontend/src/features/settling/memberTotals';
import { syncOnce } from '../../frontend/src/shared/sync/engine';
import { pushAll } from '../../frontend/src/shared/sync/push';
import { accept, invite, placesIn, refusalsOf, syncAll } from '../support/membership';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';

const server = await serverForTests();
const HOUR = 3_600_000;

const save = (device, draft) => device.store.edit((edit) => edit.save('expenses', draft));
const later = () => new Promise((resolve) => setTimeout(resolve, 5));

/** Two users who both hold one expense. */
async function pair(hardware?) {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben', hardware)];
  const group = await server.groupOf([ana, ben, 'Chi']);
  const expense = await save(ana, expenseDraft(group, 3000));
  await syncAll(ana, ben);
  return { ana, ben, group, expense };
}

const lostEdits = async (device) =>
  (await rowsOf(device, 'activities')).filter(({ kind }) => kind === 'overruled');

describe('two offline edits of one expense', () => {
  it.each(['earlier', 'later'])('leave the later one whole when the %s one arrives first', async (first) => {
    const { ana, ben, group, expense } = await pair();
    await save(ana, { ...expense, ...expenseDraft(group, 4500) });
    await later();
    await save(ben, { ...expense, description: 'Lunch' });
    await (first === 'earlier' ? syncAll(ana, ben) : syncAll(ben, ana));

    expect(await rowsOf(ana, 'expenses')).toMatchObject([{ description: 'Lunch', amountMinor: 3000 }]);
    expect(await rowsOf(ben, 'expenses')).toEqual(await rowsOf(ana, 'expenses'));
    expect(await readTotals(ben.store.db, group.id)).toEqual(await readTotals(ana.store.db, group.id));
    expect(await lostEdits(ana)).toMatchObject([{ createdBy: ana.userId, after: { amountMinor: 4500 } }]);

    const [lost] = await lostEdits(ana);
    await restoreFromHistory(ana.store, lost, lost.after);
    await syncAll(ana, ben);
    expect(await rowsOf(ben, 'expenses')).toMatchObject([{ amountMinor: 4500 }]);
  });

  it('do not bring back an expense that was deleted', async () => {
    const { ana, ben, expense } = await pair();
    await ana.store.edit((edit) => edit.remove('expenses', [expense]));
    await later();
    await save(ben, { ...expense, description: 'Lunch' });
    await syncAll(ana, ben);
    expect(await rowsOf(ben, 'expenses')).toMatchObject([{ deleted: true }]);
    expect(await lostEdits(ben)).toMatchObject([{ after: { description: 'Lunch' } }]);
  });

  it("keep the edit when the other person's deletion was undone", async () => {
    const { ana, ben, expense } = await pair();
    await save(ben, { ...expense, description: 'Lunch' });
    await later();
    await ana.store.edit((edit) => edit.remove('expenses', [expense]));
    await ana.store.edit((edit) => edit.restore('expenses', [expense]));
    await syncAll(ben, ana);
    expect(await rowsOf(ana, 'expenses')).toMatchObject([{ deleted: false, description: 'Lunch' }]);
  });

  it('are not decided by a clock that has jumped hours ahead', async () => {
    let ahead = 0;
    const { ana, ben, expense } = await pair({ clock: () => Date.now() + ahead });
    ahead = 5 * HOUR;
    await save(ben, { ...expense, description: 'From the future' });
    await ben.sync();
    await later();
    await save(ana, { ...expense, description: 'Really later' });
    await syncAll(ana, ben);
    expect(await rowsOf(ben, 'expenses')).toMatchObject([{ description: 'Really later' }]);
    expect(Math.abs(ben.store.now() - Date.now())).toBeLessThan(HOUR);
  });
});

describe('push', () => {
  it('applies a change once when its reply is lost', async () => {
    const { ana, group } = await pair();
    await save(ana, expenseDraft(group, 500));
    const deaf = {
      ...ana.transport,
      push: (request) => ana.transport.push(request).then(() => Promise.reject(new Error('lost'))),
    };
    await expect(syncOnce(ana.store, deaf)).rejects.toThrow('lost');
    expect(await rowsOf(ana, 'outbox')).toMatchObject([{ attempts: 1 }]);

    await ana.sync();
    expect(await rowsOf(ana, 'outbox')).toEqual([]);
    expect((await rowsOf(ana, 'activities')).filter(({ refTable }) => refTable === 'expenses')).toHaveLength(
      2,
    );
  });

  it('undoes and lists a rejected change, and goes on with the queue', async () => {
    const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
    const [group, other] = [await server.groupOf([ana, ben]), await server.groupOf([ben, 'Chi'])];
    await save(ben, expenseDraft(group, 3000));
    await save(ben, expenseDraft(other, 700));
    const [row] = await rowsOf(ana, 'groups');
    await ana.store.edit((edit) => edit.save('groups', { ...row, currency: 'JPY' }));
    await syncAll(ana, ben);

    expect(await rowsOf(ben, 'expenses')).toMatchObject([{ amountMinor: 700 }]);
    expect(await rowsOf(ben, 'refusals')).toMatchObject([
      { error: { code: 'currency_changed' }, changes: [{ payload: { amountMinor: 3000, currency: 'EUR' } }] },
    ]);
    expect(await readTotals(ben.store.db, group.id)).toMatchObject([{ shareMinor: 0 }, { shareMinor: 0 }]);
  });

  it('undoes what a removed user entered, even if they are back before their next pull', async () => {
    const { ana, ben, group, expense } = await pair();
    await save(ben, expenseDraft(group, 900));
    await save(ben, { ...expense, description: 'Lunch' });
    await depart(ana.store, (await placesIn(ana, group))[1]);
    await ana.sync();
    await pushAll(ben.store, ben.transport);
    await accept(ben, await invite(ana, group.id), group.memberIds[1]);

    expect(await rowsOf(ben, 'expenses')).toEqual(await rowsOf(ana, 'expenses'));
    expect(await refusalsOf(ben)).toEqual(['no_access', 'no_access']);
  });

  it('drops all of a new group that its maker left, on another device, before ever pulling it', async () => {
    const { ana, ben } = await pair();
    const [content] = await rowsOf(ana, 'groups');
    const people = [ana, ben].map(({ userId }) => ({ name: 'Someone', userId }));
    const { groupId } = await ana.store.edit((edit) => createGroup(edit, content, people));
    await pushAll(ana.store, ana.transport);
    const tablet = await server.signIn(ana);
    await tablet.sync();
    await depart(tablet.store, (await placesIn(tablet, { id: groupId }))[0]);
    await tablet.sync();
    await ana.store.edit(async (edit) =>
      edit.save('groups', { ...(await edit.root(groupId)), name: 'Porto' }),
    );
    await ana.sync();

    expect(await placesIn(ana, { id: groupId })).toEqual([]);
  });

  it('applies rows that were saved together all or not at all', async () => {
    const { ana, group } = await pair();
    const batchId = randomUUID();
    const change = (payload) => ({
      id: randomUUID(),
      batchId,
      table: 'expenses',
      op: 'save',
      scopeId: group.id,
      rowId: randomUUID(),
      baseVersion: null,
      updatedAt: Date.now(),
      payload,
    });
    const { results } = await ana.transport.push({
      changes: [
        change(expenseDraft(group, 100)),
        change({ ...expenseDraft(group, 200), groupAmountMinor: 1 }),
      ],
    });
    expect(results).toMatchObject([
      { outcome: 'rejected', row: null },
      { outcome: 'rejected', row: null },
    ]);
  });
});

describe('pull', () => {
  it('brings a row that was made long before it was uploaded', async () => {
    let behind = 0;
    const { ana, ben, group } = await pair({ clock: () => Date.now() - behind });
    behind = 72 * HOUR;
    await save(ben, expenseDraft(group, 900));
    await ana.sync();
    await syncAll(ben, ana);
    expect(await rowsOf(ana, 'expenses')).toHaveLength(2);
  });

  it('misses no row while others push at the same time', async () => {
    const { ana, ben, group } = await pair();
    const writers = await Promise.all(Array.from({ length: 8 }, () => server.signIn(ana)));
    await Promise.all(writers.map((writer) => writer.sync()));
    let writing = true;
    const written = Promise.all(
      writers.map(async (writer) => {
        for (let count = 1; count <= 25; count += 1) {
          await save(writer, expenseDraft(group, count));
          await pushAll(writer.store, writer.transport);
        }
      }),
    ).finally(() => (writing = false));
    while (writing) await ben.sync();
    await written;
    await ben.sync();
    expect(await rowsOf(ben, 'expenses')).toHaveLength(201);
  });

  it('comes in pages, with progress', async () => {
    const { ana, ben, group } = await pair();
    await ana.store.edit((edit) =>
      edit.saveAll(
        'expenses',
        Array.from({ length: 2100 }, (_, index) => expenseDraft(group, index + 1)),
      ),
    );
    await ana.sync();
    const progress = [];
    await syncOnce(ben.store, ben.transport, (fraction) => progress.push(fraction));
    expect(progress.length).toBeGreaterThan(1);
    expect(await readTotals(ben.store.db, group.id)).toEqual(await readTotals(ana.store.db, group.id));
  });

  it('takes a plain time for all scopes', async () => {
    const { ana, group } = await pair();
    await later();
    const since = new Date().toISOString();
    await later();
    await save(ana, expenseDraft(group, 1234));
    await ana.sync();
    const { rows } = await ana.api.call({ url: '/sync/pull', params: { since } });
    expect(rows.expenses).toMatchObject([{ amountMinor: 1234 }]);
    expect(rows.groups).toBeUndefined();
  });

  it('wakes a waiting device', async () => {
    const { ana, ben, group } = await pair();
    const waiting = ben.transport.wait((await ben.transport.pull({})).cursors, new AbortController().signal);
    await save(ana, expenseDraft(group, 100));
    await ana.sync();
    expect(await waiting).toBe(true);
  });
});
