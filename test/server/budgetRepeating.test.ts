import { FIRST_DAY } from '@fairpenny/core/budgeting';
import { plusDays, today } from '@fairpenny/core/dates';
import { describe, expect, it } from 'vitest';
import { readSeries } from '../../frontend/src/features/budget/repeating';
import {
  changeThisAndFuture,
  changeThisOne,
  stopSeries,
} from '../../frontend/src/features/budget/repeatingWrites';
import { postAllDue } from '../../frontend/src/features/budget/upkeep';
import { removeTransactions, undoMatch, updateTransaction } from '../../frontend/src/features/budget/writes';
import { budgetOn, couple, syncAll } from '../support/budgets';
import { serverForTests } from '../support/server';

const server = await serverForTests();
const inDays = (days) => plusDays(today(), days);

/** A household with a monthly rent of 900. */
async function rentFrom(date) {
  const { ana, ben, home } = await couple(server);
  const ours = budgetOn(ana, home);
  const rule = await ours.addRule({ date });
  await syncAll(ana, ben);
  const items = async () => (await readSeries(ana.store.db, home, date))[0]?.upcoming ?? [];
  return { ana, ben, home, ours, rule, items, edit: (task) => ana.store.edit(task) };
}

const thisOne = (item, changes) => (edit) => changeThisOne(edit, item, { ...item, ...changes });
const thisAndFuture = (item, changes) => (edit) =>
  changeThisAndFuture(edit, item, { ...item.rule, date: item.date, ...changes });

/** The steps of one edit are stamped a few milliseconds ahead. */
const aMomentLater = () => new Promise((resolve) => setTimeout(resolve, 100));

describe('stopping a series', () => {
  it('keeps a posting that was brought forward', async () => {
    const { ours, rule, items, edit } = await rentFrom(inDays(10));
    await edit(thisOne((await items())[0], { date: inDays(-1) }));
    await edit((e) => stopSeries(e, rule, inDays(1)));
    expect([await ours.spent(), await items()]).toEqual([90_000, []]);
  });

  it('also stops an occurrence that was put off, until that is undone', async () => {
    const { ours, rule, items, edit } = await rentFrom('2090-01-05');
    await edit(thisOne((await items())[0], { date: '2090-01-20' }));
    const undo = await edit((e) => stopSeries(e, rule, '2090-01-10'));
    expect((await ours.month('2090-01-01')).forecastMinor).toBe(0);
    await edit(undo);
    expect((await ours.month('2090-01-01')).forecastMinor).toBe(-90_000);
  });

  it("outranks a co-owner's earlier change of a later date", async () => {
    const { ana, ben, rule, items, edit } = await rentFrom('2090-01-05');
    await ben.store.edit(thisAndFuture((await items())[4], { amountMinor: -95_000 }));
    await aMomentLater();
    await edit((e) => stopSeries(e, rule, '2090-01-10'));
    await syncAll(ben, ana);
    expect((await items()).map(({ date }) => date)).toEqual(['2090-01-05']);
  });
});

describe('the forecast', () => {
  it('has one rent a month after both co-owners gave it another day', async () => {
    const { ana, ben, home, items, edit } = await rentFrom('2090-01-15');
    const [, february] = await items();
    await edit(thisAndFuture(february, { date: '2090-02-05' }));
    await ben.store.edit(thisAndFuture(february, { date: '2090-02-20' }));
    await syncAll(ana, ben);
    const dates = async (from) =>
      (await readSeries(ana.store.db, home, from))[0].upcoming.map(({ date }) => date);
    const all = await dates('2090-01-01');
    expect(await dates('2090-02-10')).toEqual(all.filter((date) => date >= '2090-02-10'));
  });

  it('follows the later of two changes from the same month on', async () => {
    const { ana, ben, ours, items, edit } = await rentFrom('2090-01-15');
    const [, february] = await items();
    await ben.store.edit(thisAndFuture(february, { date: '2090-02-20' }));
    await aMomentLater();
    await edit(thisAndFuture(february, { amountMinor: -95_000 }));
    await syncAll(ana, ben);
    expect((await ours.month('2090-03-01')).forecastMinor).toBe(-95_000);
  });

  it('keeps an occurrence that was put off when the series gets an earlier day', async () => {
    const { ours, items, edit } = await rentFrom('2090-01-25');
    const [, february, march] = await items();
    await edit(thisOne(march, { date: '2090-04-02' }));
    await edit(thisAndFuture(february, { date: '2090-02-05' }));
    expect((await ours.month('2090-04-01')).forecastMinor).toBe(-180_000);
  });
});

describe('a charge', () => {
  it('keeps its place when it was renamed and is then corrected, but not when it is dated far away', async () => {
    const { ours, edit } = await rentFrom(inDays(-2));
    let [charge] = await ours.add({ description: 'Rent', amountMinor: -90_000 });
    for (const changes of [{ description: 'Flat' }, { amountMinor: -91_000 }, { date: inDays(-1) }])
      charge = await edit((e) => updateTransaction(e, charge, changes));
    expect(await ours.entries()).toMatchObject([{ description: 'Flat', amountMinor: -91_000 }]);
    await edit((e) => updateTransaction(e, charge, { date: inDays(-15) }));
    expect(await ours.spent()).toBe(181_000);
  });

  it.each([
    ['moved to its day', (item) => thisOne(item, { date: today() })],
    ['and all later ones are moved to its day', (item) => thisAndFuture(item, { date: today() })],
  ])('takes the place of an occurrence that is %s', async (_, change) => {
    const { ours, items, edit } = await rentFrom(inDays(12));
    await ours.add({ description: 'Rent', amountMinor: -90_000 });
    await edit(change((await items())[0]));
    expect(await ours.spent()).toBe(90_000);
  });

  it('takes over the place of its deleted duplicate, and one in a series that is set up anew', async () => {
    const { ours, rule, edit } = await rentFrom(inDays(-100));
    const rent = { description: 'Rent', amountMinor: -90_000, date: inDays(-99) };
    const typed = await ours.add(rent);
    await ours.add({ ...rent, source: 'bank' });
    await edit((e) => removeTransactions(e, typed));
    const first = () => ours.entries({ to: inDays(-90) });
    expect(await first()).toMatchObject([{ source: 'bank' }]);

    await edit((e) => stopSeries(e, rule, FIRST_DAY));
    await ours.addRule({ date: inDays(-100) });
    expect(await first()).toMatchObject([{ source: 'bank' }]);
  });

  it("takes its own person's occurrence, and never a co-owner's other salary", async () => {
    const { ana, ben, home } = await couple(server);
    const [anas, bens] = [budgetOn(ana, home), budgetOn(ben, home)];
    const [anaId, benId] = [(await anas.read()).myMemberId, (await bens.read()).myMemberId];
    const gym = { description: 'Gym', amountMinor: -3000 };
    await anas.addRule({ description: 'Salary', amountMinor: 200_000, categoryId: null, payerId: anaId });
    await anas.addRule({ ...gym, payerId: anaId });
    await anas.addRule({ ...gym, payerId: benId, date: inDays(-2) });
    await syncAll(ana, ben);
    await bens.add(gym, { description: 'Salary', amountMinor: 180_000 });
    expect((await bens.month()).incomeMinor).toBe(380_000);
    expect(await bens.entries({ payerId: benId })).toHaveLength(2);
  });

  it('stays apart once its match is undone, whatever becomes of it or the series', async () => {
    const { ours, items, edit } = await rentFrom(inDays(2));
    const [charge] = await ours.add({ description: 'Rent', amountMinor: -5000 });
    const apart = await edit((e) => undoMatch(e, charge));
    await edit((e) => updateTransaction(e, apart, { amountMinor: -5500 }));
    await edit(thisOne((await items())[0], { date: today() }));
    expect(await ours.spent()).toBe(95_500);
  });

  it('takes its place when it was typed before the series had reached that device', async () => {
    const { ana, ben, home } = await couple(server);
    await budgetOn(ana, home).addRule({});
    await budgetOn(ben, home).add({ description: 'Rent', amountMinor: -90_000 });
    for (let round = 0; round < 2; round++) {
      await syncAll(ana, ben);
      for (const { store } of [ana, ben]) await postAllDue(store, today());
    }
    expect(await budgetOn(ben, home).spent()).toBe(90_000);
  });
});
