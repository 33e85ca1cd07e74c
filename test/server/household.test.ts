import { STARTING_IDS } from '@fairpenny/core/budgeting';
import { today } from '@fairpenny/core/dates';
import { expect, it } from 'vitest';
import { restoreFromHistory } from '../../frontend/src/features/activity/writes';
import { takeNewAlerts } from '../../frontend/src/features/budget/alerts';
import { setLimit } from '../../frontend/src/features/budget/categoryWrites';
import { addDeposit, readPots, savePot } from '../../frontend/src/features/budget/pots';
import { moveTransaction, updateTransaction } from '../../frontend/src/features/budget/writes';
import { budgetOn, couple, syncAll } from '../support/budgets';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';

const server = await serverForTests();
const { groceries } = STARTING_IDS;

it('moves a transaction into a household and back, and shows co-owners nothing else', async () => {
  const { ana, ben, home } = await couple(server);
  const [row] = await budgetOn(ana).add(
    { description: 'Market', amountMinor: -2000, categoryId: groceries },
    { description: 'Ring', amountMinor: -50_000 },
  );
  const moved = await ana.store.edit((edit) => moveTransaction(edit, row, home));
  await syncAll(ana, ben);
  const { myMemberId } = await budgetOn(ana, home).read();
  expect(await budgetOn(ben, home).entries({ payerId: myMemberId })).toMatchObject([
    { description: 'Market', categoryId: groceries, createdBy: ana.userId },
  ]);
  expect(await budgetOn(ana).spent()).toBe(50_000);
  expect(JSON.stringify(await ben.transport.pull({}))).not.toContain('Ring');

  await ana.store.edit((edit) => moveTransaction(edit, moved, ana.userId));
  await syncAll(ana, ben);
  expect([await budgetOn(ana).spent(), await budgetOn(ben, home).spent()]).toEqual([52_000, 0]);
});

it("counts a transaction once when a co-owner's later edit overrules its move", async () => {
  const { ana, ben, home } = await couple(server);
  const [row] = await budgetOn(ana, home).add({ amountMinor: -2000 });
  await syncAll(ana, ben);
  const moved = await ana.store.edit((edit) => moveTransaction(edit, row, ana.userId));
  await expect.poll(() => Date.now()).toBeGreaterThan(moved.updatedAt);
  await ben.store.edit((edit) => updateTransaction(edit, row, { amountMinor: -2500 }));
  await syncAll(ben, ana);
  expect([await budgetOn(ana).spent(), await budgetOn(ana, home).spent()]).toEqual([0, 2500]);
});

it('counts both a deposit and a corrected amount that were made offline, and keeps a new name', async () => {
  const { ana, ben, home } = await couple(server);
  const budget = await budgetOn(ana, home).read();
  await ana.store.edit((edit) =>
    savePot(edit, budget, { name: 'Sofa', targetMinor: 60_000, savedMinor: 1000, dueDate: null }),
  );
  await syncAll(ana, ben);
  const [pot] = await readPots(ana.store.db, budget);
  await ben.store.edit((edit) => savePot(edit, budget, { ...pot, name: 'Couch' }, pot));
  await syncAll(ben, ana);
  await ana.store.edit((edit) => savePot(edit, budget, { ...pot, savedMinor: 1500 }, pot));
  await ben.store.edit((edit) => addDeposit(edit, budget, pot.row.id, 3000));
  await syncAll(ana, ben);
  expect(await readPots(ben.store.db, budget)).toMatchObject([{ name: 'Couch', savedMinor: 4500 }]);
});

it('tells a co-owner once when a category passes its limit', async () => {
  const { ana, ben, home } = await couple(server);
  await ana.store.edit((edit) => setLimit(edit, home, groceries, '2020-01', 5000));
  const alerts = [];
  for (const amountMinor of [-5000, -1, -1]) {
    await budgetOn(ana, home).add({ amountMinor, categoryId: groceries });
    await syncAll(ana, ben);
    alerts.push(await takeNewAlerts(ben.store, today()));
  }
  expect(alerts).toMatchObject([[], [{ kind: 'limits', spentMinor: 5001 }], []]);
});

it("keeps a limit's earlier value in the feed and restores it, and leaves imported rows out", async () => {
  const { ana, ben, home } = await couple(server);
  await ana.store.edit((edit) => setLimit(edit, home, groceries, '2020-01', 5000));
  await ana.store.edit((edit) => setLimit(edit, home, groceries, '2020-06', 7000));
  await budgetOn(ana, home).add({ amountMinor: 100, source: 'import' });
  await syncAll(ana, ben);
  const feed = await rowsOf(ben, 'activities');
  expect(feed.filter(({ refTable }) => refTable === 'transactions')).toEqual([]);

  const raised = feed.find(({ after }) => after.limitMinor === 7000);
  await restoreFromHistory(ben.store, raised, raised.before);
  await syncAll(ben, ana);
  expect((await budgetOn(ana, home).month()).lines).toMatchObject([{ limitMinor: 5000 }]);
});
