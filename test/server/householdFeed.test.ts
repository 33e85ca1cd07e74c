import { plusDays, plusMonths, today } from '@fairpenny/core/dates';
import { describe, expect, it } from 'vitest';
import { restoreFromHistory } from '../../frontend/src/features/activity/writes';
import { takeNewAlerts } from '../../frontend/src/features/budget/alerts';
import {
  moveTransaction,
  removeTransactions,
  restoreTransactions,
  updateTransaction,
} from '../../frontend/src/features/budget/writes';
import { importRows, undoImport } from '../../frontend/src/features/imports/writes';
import { depart } from '../../frontend/src/features/people/writes';
import { budgetOn, couple, syncAll } from '../support/budgets';
import { refusalsOf } from '../support/membership';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';

const server = await serverForTests();

const move = (device, row, budgetId) => device.store.edit((edit) => moveTransaction(edit, row, budgetId));

/** Oldest first, without the founding. */
const feedOf = async (device, home) =>
  (await rowsOf(device, 'activities'))
    .filter(({ scopeId, refTable }) => scopeId === home && !['households', 'members'].includes(refTable))
    .sort((a, b) => a.createdAt - b.createdAt);

describe('a moved transaction', () => {
  async function market() {
    const { ana, ben, home } = await couple(server);
    const [row] = await budgetOn(ana, home).add({ description: 'Market', amountMinor: -2000 });
    await syncAll(ana, ben);
    const spent = () =>
      Promise.all([budgetOn(ana), budgetOn(ben), budgetOn(ben, home)].map((budget) => budget.spent()));
    return { ana, ben, home, row, spent };
  }

  it('reads as a move, and comes back only by another move', async () => {
    const { ana, ben, home, row, spent } = await market();
    const moved = await move(ana, row, ana.userId);
    await syncAll(ana, ben);
    const refused = { code: 'overruled' };
    await expect(restoreFromHistory(ben.store, (await feedOf(ben, home))[1])).rejects.toMatchObject(refused);
    expect(await spent()).toEqual([2000, 0, 0]);

    const back = await move(ana, moved, home);
    await expect(ana.store.edit((edit) => restoreTransactions(edit, [moved]))).rejects.toMatchObject(refused);
    await ana.store.edit((edit) => removeTransactions(edit, [back]));
    await ana.store.edit((edit) => restoreTransactions(edit, [back]));
    await syncAll(ana, ben);
    expect(await spent()).toEqual([0, 0, 2000]);
    expect((await feedOf(ben, home)).map(({ kind }) => kind)).toEqual([
      'created',
      'movedOut',
      'movedIn',
      'deleted',
      'restored',
    ]);
  });

  it('counts once when both co-owners take it, even if the slower goes on to edit it', async () => {
    const { ana, ben, row, spent } = await market();
    await move(ana, row, ana.userId);
    const bens = await move(ben, row, ben.userId);
    await ben.store.edit((edit) => updateTransaction(edit, bens, { note: 'Mine' }));
    await ben.store.edit((edit) => removeTransactions(edit, [bens]));
    await ben.store.edit((edit) => restoreTransactions(edit, [bens]));
    await syncAll(ana, ben);
    expect(await spent()).toEqual([2000, 0, 0]);
    expect(await refusalsOf(ben)).toEqual(Array(4).fill('overruled'));
  });

  it('arrives in a budget that it has been through without this device knowing', async () => {
    const { ana, ben, home } = await couple(server);
    const [row] = await budgetOn(ana).add({ amountMinor: -2000 });
    const tablet = await server.signIn(ana);
    await syncAll(ana, tablet);
    await move(tablet, await move(tablet, row, home), ana.userId);
    await syncAll(tablet, ben);
    await move(ana, row, home);
    await syncAll(ana, ben);
    expect([await budgetOn(ana).spent(), await budgetOn(ben, home).spent()]).toEqual([0, 2000]);
  });

  it("is not brought back by the Undo of a co-owner's deletion", async () => {
    const { ana, ben, row, spent } = await market();
    await ben.store.edit((edit) => removeTransactions(edit, [row]));
    await syncAll(ben);
    await move(ana, row, ana.userId);
    await syncAll(ana);
    await ben.store.edit((edit) => restoreTransactions(edit, [row]));
    await syncAll(ben, ana);
    expect(await spent()).toEqual([2000, 0, 0]);
  });

  it.each(['untouched', 'edited'])('still stands for the %s posting whose place it took', async (state) => {
    const { ana, ben, home } = await couple(server);
    await budgetOn(ana).addRule({ date: plusDays(today(), -2) });
    const [posting] = await budgetOn(ana).entries();
    if (state === 'edited')
      await ana.store.edit((edit) => updateTransaction(edit, posting, { note: 'Late' }));
    const [charge] = await budgetOn(ana).add({ description: 'RENT', amountMinor: -90_000, source: 'bank' });
    const spent = () => Promise.all([budgetOn(ana).spent(), budgetOn(ana, home).spent()]);

    const moved = await move(ana, charge, home);
    await syncAll(ana, ben);
    expect(await spent()).toEqual([0, 90_000]);
    expect(await feedOf(ben, home)).toMatchObject([{ kind: 'movedIn' }]);
    await move(ana, moved, ana.userId);
    expect(await spent()).toEqual([90_000, 0]);
  });
});

it('has one entry for an import with its new categories, and one for its Undo', async () => {
  const { ana, ben, home } = await couple(server);
  const rows = ['Books', 'Games', 'Plants'].map((name) => ({
    row: { date: today(), description: name, amountMinor: -500, currency: 'EUR', fingerprint: name },
    filing: { kind: 'new', name },
  }));
  const imported = await importRows(ana.store, { budgetId: home, origin: 'import', rows });
  await syncAll(ana, ben);
  expect((await budgetOn(ben, home).month()).lines).toHaveLength(3);
  await undoImport(ana.store, imported);
  await syncAll(ana, ben);
  expect(await budgetOn(ben, home).spent()).toBe(0);
  for (const device of [ana, ben])
    expect(await feedOf(device, home)).toMatchObject([
      { kind: 'created', refTable: 'imports', after: { rowCount: 3 } },
      { kind: 'deleted', refTable: 'imports' },
    ]);
});

it.each([
  ['leaves', (ben, place) => depart(ben.store, place).then(() => ben.sync())],
  [
    'deletes their account',
    ({ api, password }) =>
      api.call({ method: 'DELETE', url: '/account', data: { confirmation: 'DELETE', password } }),
  ],
])('ends the repeating items of someone who %s, says so, and restores them', async (_, leave) => {
  const { ana, ben, home } = await couple(server);
  const ours = budgetOn(ana, home);
  const place = (await ours.read()).members.find(({ userId }) => userId === ben.userId);
  await ours.addRule({});
  await ours.addRule({ description: 'Salary', amountMinor: 200_000, categoryId: null, payerId: place.id });
  await ours.addRule({
    description: 'Gym',
    amountMinor: -3000,
    payerId: place.id,
    date: plusDays(today(), 9),
  });
  await syncAll(ana, ben);
  await leave(ben, place);
  await ana.sync();

  const forecast = async () => (await ours.month(plusMonths(today(), 2))).forecastMinor;
  expect(await forecast()).toBe(-90_000);
  expect((await ours.month()).incomeMinor).toBe(200_000);
  expect(await takeNewAlerts(ana.store, today())).toMatchObject([{ descriptions: ['Gym', 'Salary'] }]);

  for (const entry of await feedOf(ana, home))
    if (entry.kind === 'lapsed') await restoreFromHistory(ana.store, entry, entry.before);
  await ana.sync();
  expect(await forecast()).toBe(107_000);
});
