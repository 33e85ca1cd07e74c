import { FIRST_DAY, STARTING_IDS } from '@fairpenny/core/budgeting';
import { plusDays, plusMonths, today } from '@fairpenny/core/dates';
import { describe, expect, it } from 'vitest';
import { takeNewAlerts } from '../../frontend/src/features/budget/alerts';
import {
  deleteCategory,
  ensureCategories,
  setLimit,
} from '../../frontend/src/features/budget/categoryWrites';
import { readEntries } from '../../frontend/src/features/budget/entries';
import { readPots, savePot } from '../../frontend/src/features/budget/pots';
import { readSeries } from '../../frontend/src/features/budget/repeating';
import {
  adoptPrice,
  changeThisAndFuture,
  changeThisOne,
  reachesIntoPast,
  setSkipped,
  stopSeries,
} from '../../frontend/src/features/budget/repeatingWrites';
import { changeCurrency, setMonthStartDay } from '../../frontend/src/features/budget/settings';
import { postAllDue } from '../../frontend/src/features/budget/upkeep';
import { removeTransactions, undoMatch, updateTransaction } from '../../frontend/src/features/budget/writes';
import { budgetOn, syncAll } from '../support/budgets';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';

const server = await serverForTests();
const { groceries, dining, salary } = STARTING_IDS;

async function person() {
  const ana = await server.signUp('Ana');
  await ana.sync();
  return { ana, mine: budgetOn(ana), edit: (task) => ana.store.edit(task) };
}

async function secondDevice(ana) {
  const tablet = await server.signIn(ana);
  await syncAll(ana, tablet);
  return tablet;
}

const upcoming = async ({ store, userId }, from) => (await readSeries(store.db, userId, from))[0].upcoming;

describe('a month', () => {
  it('takes a refund off its category, and counts a transfer as neither', async () => {
    const { mine } = await person();
    await mine.add(
      { amountMinor: -5000, categoryId: groceries },
      { amountMinor: 1200, categoryId: groceries },
      { amountMinor: -30_000, isTransfer: true },
      { amountMinor: 700 },
      { amountMinor: -200 },
    );
    expect(await mine.month()).toMatchObject({
      incomeMinor: 700,
      spentMinor: 4000,
      lines: [{ spentMinor: 3800 }, { category: null, spentMinor: 200 }],
    });
  });

  it('keeps its limit when a later month gets another', async () => {
    const { ana, mine, edit } = await person();
    const limit = (month, minor) => edit((e) => setLimit(e, ana.userId, groceries, month, minor));
    const limits = () =>
      Promise.all(
        ['01', '02', '03', '04', '05'].map(
          async (month) => (await mine.month(`2090-${month}-01`)).lines[0]?.limitMinor,
        ),
      );
    await limit('2090-02', 100);
    await limit('2090-04', 200);
    expect(await limits()).toEqual([undefined, 100, 100, 200, 200]);
    await limit('2090-03', 300);
    expect(await limits()).toEqual([undefined, 100, 300, 300, 300]);
    await limit('2090-04', null);
    await ana.sync();
    expect(await limits()).toEqual([undefined, 100, 300, undefined, undefined]);
    expect(await rowsOf(ana, 'refusals')).toEqual([]);
  });

  it('keeps its limits when a later start day makes it begin in the month before', async () => {
    const { ana, mine, edit } = await person();
    await edit((e) => setLimit(e, ana.userId, groceries, '2090-02', 100));
    await edit((e) => setLimit(e, ana.userId, groceries, '2090-04', 200));
    await edit((e) => setMonthStartDay(e, ana.userId, 25));
    await ana.sync();
    const limitOn = async (day) => (await mine.month(day)).lines[0]?.limitMinor;
    expect(await Promise.all(['2090-01-08', '2090-02-08', '2090-04-30'].map(limitOn))).toEqual([
      undefined,
      100,
      200,
    ]);
  });

  it('has its own limit again when another start day is taken back', async () => {
    const { ana, mine, edit } = await person();
    await edit((e) => setLimit(e, ana.userId, groceries, '2090-01', 100));
    await edit((e) => setLimit(e, ana.userId, groceries, '2090-02', 200));
    for (const day of [25, 1]) await edit((e) => setMonthStartDay(e, ana.userId, day));
    expect((await mine.month('2090-01-08')).lines).toMatchObject([{ limitMinor: 100 }]);
  });

  it("moves a deleted category's transactions, even one entered offline, until it is restored", async () => {
    const { ana, mine, edit } = await person();
    const {
      created: [cafe],
    } = await edit((e) =>
      ensureCategories(e, ana.userId, [
        { name: 'Café', kind: 'spend' },
        { name: ' CAFÉ', kind: 'spend' },
      ]),
    );
    const tablet = await secondDevice(ana);
    await mine.add({ amountMinor: -300, categoryId: cafe.id });
    await budgetOn(tablet).add({ amountMinor: -400, categoryId: cafe.id });
    const deleted = await edit((e) => deleteCategory(e, cafe, dining));
    await syncAll(ana, tablet);
    expect((await mine.month()).lines).toMatchObject([{ category: { id: dining }, spentMinor: 700 }]);
    expect(await mine.entries({ categoryId: dining })).toHaveLength(2);

    await edit((e) => e.restore('categories', [deleted]));
    expect((await mine.month()).lines).toMatchObject([{ category: { name: 'Café' }, spentMinor: 700 }]);
  });
});

it('searches in any case, takes wildcards as text, and pages without gaps', async () => {
  const { ana, mine } = await person();
  await mine.add(
    ...['Ärzte [privat]', '100% juice', 'a*b?', 'Bakery', 'Bakery'].map((description) => ({
      description,
      amountMinor: -100,
    })),
  );
  const found = async (...words) =>
    (await mine.entries({ search: { words, amountMinor: null, categoryIds: [] } })).length;
  expect([
    await found('äRZ', '[privat]'),
    await found('%'),
    await found('*'),
    await found('?'),
    await found('^'),
  ]).toEqual([1, 1, 1, 1, 0]);

  const first = await readEntries(ana.store.db, await mine.read(), {}, { size: 2 });
  const rest = await readEntries(ana.store.db, await mine.read(), {}, { size: 9, after: first[1] });
  expect([...first, ...rest]).toEqual(await mine.entries());
});

it('converts on a change of currency, also what another device entered meanwhile, and converts back exactly', async () => {
  const { ana, mine, edit } = await person();
  const tablet = await secondDevice(ana);
  const euros = await mine.read();
  await mine.add({ amountMinor: -1001, categoryId: groceries });
  await edit((e) => setLimit(e, ana.userId, groceries, '2020-01', 10_000));
  await edit((e) =>
    savePot(e, euros, { name: 'Bike', targetMinor: 60_000, savedMinor: 1000, dueDate: null }),
  );
  await edit((e) => changeCurrency(e, ana.userId, 'JPY', '160'));
  await budgetOn(tablet).add({ amountMinor: -3000, categoryId: groceries });
  await syncAll(ana, tablet);
  expect((await budgetOn(tablet).month()).lines).toMatchObject([
    { spentMinor: 1602 + 4800, limitMinor: 16_000 },
  ]);
  expect(await readPots(ana.store.db, await mine.read())).toMatchObject([
    { targetMinor: 96_000, savedMinor: 1600 },
  ]);

  const yen = await mine.read();
  const [pot] = await readPots(ana.store.db, yen);
  await edit((e) => savePot(e, yen, { ...pot, name: 'Tandem' }, pot));
  await edit((e) => changeCurrency(e, ana.userId, 'EUR', '0.007'));
  expect(await readPots(ana.store.db, await mine.read())).toMatchObject([
    { name: 'Tandem', targetMinor: 60_000, savedMinor: 1000 },
  ]);
  expect((await mine.month()).lines).toMatchObject([{ spentMinor: 4001, limitMinor: 10_000 }]);
});

it('keeps a typed rate when the amount or the text is edited', async () => {
  const { mine, edit } = await person();
  const [row] = await mine.add({ amountMinor: -10_000, currency: 'JPY', typedRate: '0.0062' });
  expect(await mine.spent()).toBe(6200);
  await edit((e) => updateTransaction(e, row, { description: 'Ramen', amountMinor: -5000 }));
  expect(await mine.spent()).toBe(3100);
});

describe('a repeating item', () => {
  it('is signed in the forecast, and not still due once it is paid', async () => {
    const { mine, edit } = await person();
    await mine.addRule({ date: '2090-03-15' });
    await mine.addRule({
      date: '2090-03-28',
      description: 'Salary',
      amountMinor: 200_000,
      categoryId: salary,
    });
    expect((await mine.month('2090-03-01')).forecastMinor).toBe(110_000);

    const [charge] = await mine.add({ date: '2090-03-12', description: 'Rent March', amountMinor: -90_000 });
    expect(await mine.month('2090-03-01')).toMatchObject({ spentMinor: 90_000, forecastMinor: 110_000 });
    await edit((e) => undoMatch(e, charge));
    expect((await mine.month('2090-03-01')).forecastMinor).toBe(20_000);
  });

  it.each(['untouched', 'edited'])(
    'gives its %s posting up for an imported charge, until that is undone',
    async (state) => {
      const { ana, mine, edit } = await person();
      await mine.addRule({ date: plusDays(today(), -2) });
      const [posting] = await mine.entries();
      if (state === 'edited') await edit((e) => updateTransaction(e, posting, { note: 'Late' }));
      await ana.sync();
      const rows = await mine.add({ description: 'SEPA RENT', amountMinor: -91_000, source: 'import' });
      await ana.sync();
      expect(await mine.entries()).toMatchObject([{ valueMinor: -91_000, category: { starter: 'rent' } }]);
      await edit((e) => removeTransactions(e, rows));
      await ana.sync();
      expect(await mine.spent()).toBe(90_000);
    },
  );

  it('does not post what was paid before it was set up', async () => {
    const { mine } = await person();
    await mine.add({
      date: plusDays(today(), -3),
      description: 'SEPA RENT',
      amountMinor: -90_000,
      source: 'import',
    });
    await mine.addRule({ date: today() });
    expect(await mine.entries()).toMatchObject([{ source: 'import', category: { starter: 'rent' } }]);
  });

  it('changes for one occurrence, or from one on with the past left alone', async () => {
    const { ana, mine, edit } = await person();
    await mine.addRule({ date: '2090-01-31', amountMinor: -5000 });
    const [, february, , april] = await upcoming(ana, '2090-01-01');
    await edit((e) => changeThisOne(e, february, { ...february, amountMinor: -7000 }));
    await edit((e) => changeThisAndFuture(e, april, { ...april.rule, date: april.date, amountMinor: -6000 }));
    await ana.sync();
    expect(
      (await upcoming(ana, '2090-01-01'))
        .slice(0, 5)
        .map(({ date, amountMinor }) => `${date} ${amountMinor}`),
    ).toEqual([
      '2090-01-31 -5000',
      '2090-02-28 -7000',
      '2090-03-31 -5000',
      '2090-04-30 -6000',
      '2090-05-31 -6000',
    ]);
    expect(await reachesIntoPast(ana.store.db, february, { ...february.rule, date: '2090-01-31' })).toBe(
      true,
    );
  });

  it('counts an occurrence in the month that it was moved to', async () => {
    const { ana, mine, edit } = await person();
    await mine.addRule({ date: '2090-01-31' });
    const [january] = await upcoming(ana, '2090-01-01');
    await edit((e) => changeThisOne(e, january, { ...january, date: '2090-02-02' }));
    expect((await mine.month('2090-01-01')).forecastMinor).toBe(0);
    expect((await mine.month('2090-02-01')).forecastMinor).toBe(-180_000);
  });

  it('posts once from two devices, and not at all where one of them skipped it', async () => {
    const { ana, mine, edit } = await person();
    await mine.addRule({ date: '2090-01-01' });
    const tablet = await secondDevice(ana);
    const [, february] = await upcoming(ana, '2090-01-01');
    await edit((e) => setSkipped(e, february, true));
    for (let round = 0; round < 2; round++) {
      for (const { store } of [tablet, ana]) await postAllDue(store, '2090-03-01');
      await syncAll(tablet, ana);
    }
    expect((await budgetOn(tablet).entries()).map(({ date }) => date)).toEqual(['2090-03-01', '2090-01-01']);

    await postAllDue(ana.store, '2090-02-28');
    expect(await mine.entries()).toEqual(await budgetOn(tablet).entries());
  });

  it('keeps its postings when stopped, and loses them when deleted, until that is undone', async () => {
    const { ana, mine, edit } = await person();
    const rule = await mine.addRule({ date: plusDays(today(), -40) });
    await edit((e) => stopSeries(e, rule, plusDays(today(), 1)));
    expect([await mine.spent(), await upcoming(ana, today())]).toEqual([180_000, []]);
    const undo = await edit((e) => stopSeries(e, rule, FIRST_DAY));
    expect(await mine.spent()).toBe(0);
    await edit(undo);
    await ana.sync();
    expect(await mine.spent()).toBe(180_000);
  });
});

it('raises a price rise once, and not for a charge older than the last', async () => {
  const { ana, mine, edit } = await person();
  const description = 'Streamy';
  await mine.addRule({ description, amountMinor: -999, isSubscription: true, date: plusMonths(today(), -2) });
  const [charge] = await mine.add({ description, amountMinor: -1199 });
  expect(await takeNewAlerts(ana.store, today())).toMatchObject([{ charge: { risenFromMinor: -999 } }]);

  await mine.add(
    { description, amountMinor: -1499, date: plusMonths(today(), -1) },
    { description, amountMinor: -1199, date: plusMonths(today(), 1) },
  );
  expect(await takeNewAlerts(ana.store, today())).toEqual([]);
  await edit((e) => adoptPrice(e, charge));
  expect((await upcoming(ana, today())).at(-1).amountMinor).toBe(-1199);
});

it('takes a higher amount typed over a posting for a price rise', async () => {
  const { ana, mine, edit } = await person();
  await mine.addRule({ description: 'Streamy', amountMinor: -999, isSubscription: true });
  const [posting] = await mine.entries();
  await edit((e) => updateTransaction(e, posting, { amountMinor: -1199 }));
  expect(await takeNewAlerts(ana.store, today())).toHaveLength(1);
  expect(await mine.add({ description: 'Streamy', amountMinor: -1199, source: 'bank' })).toMatchObject([
    { risenFromMinor: null },
  ]);
});
