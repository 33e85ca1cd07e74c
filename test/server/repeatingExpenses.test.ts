import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { expenseDraft } from '../../dev/drafts';
import { restoreFromHistory, restoreRow } from '../../frontend/src/features/activity/writes';
import { postRepeatingExpenses } from '../../frontend/src/features/expenses/posting';
import { endSeries, saveUpcoming, saveWithFuture } from '../../frontend/src/features/expenses/series';
import { expensesOf, rowsOf } from '../support/people';
import { serverForTests } from '../support/server';

const server = await serverForTests({
  env: { RATES_SOURCES: 'file' },
  adapters: { readRatesSource: async () => Buffer.from('2098-02-27,USD,EUR,0.8\n2098-03-31,USD,EUR,0.7') },
});
const MONTHLY = { frequency: 'monthly', endDate: null };
const WEEKLY = { frequency: 'weekly', endDate: null };

const post = (device, day, options?) => postRepeatingExpenses(device.store, `2098-${day}`, options);
const ruleOf = async (device) => (await rowsOf(device, 'repeatingExpenses'))[0];
const listed = async (device) =>
  (await expensesOf(device))
    .map(({ date, amountMinor }) => `${date.slice(5)} ${amountMinor / 100}`)
    .join(', ');
const sharesOf = async (device) =>
  (await expensesOf(device)).map(({ shares }) => shares.map((share) => share.amountMinor / 100));

/** Ana, Ben and a placeholder, with a monthly rent of 900 from 31 January of a year still to come. */
async function flat(details = () => ({})) {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const group = await server.groupOf([ana, ben, 'Chi']);
  const rent = (euros, day, more?) =>
    expenseDraft(group, euros * 100, { date: `2098-${day}`, ...details(group.memberIds), ...more });
  const withFuture = (draft, day, repeat = MONTHLY, device = ana) =>
    device.store.edit((edit) => saveWithFuture(edit, draft, repeat, `2098-${day}`));

  async function fromNext(draft, day, repeat = MONTHLY, device = ana) {
    const rule = await ruleOf(device);
    await device.store.edit((edit) => saveUpcoming(edit, draft, repeat, `2098-${day}`, rule));
    // Each step of an edit is stamped a millisecond later, so its stamps run ahead of the clock.
    await sleep(20);
  }

  /** Both open the app on that day. */
  async function meet(day) {
    for (const device of [ben, ana, ben]) {
      await device.sync();
      await post(device, day);
      await device.sync();
    }
    await ana.sync();
    expect(await expensesOf(ana)).toEqual(await expensesOf(ben));
    return listed(ben);
  }
  const setActive = (index, active) =>
    ana.store.edit(async (edit) =>
      edit.save('members', { ...(await edit.get('members', group.id, group.memberIds[index])), active }),
    );

  await withFuture(rent(900, '01-31'), '01-31');
  await meet('01-31');
  return { ana, ben, group, rent, withFuture, fromNext, meet, setActive };
}

describe('posting', () => {
  it('adds each month once, though two devices post it offline', async () => {
    const { ana, ben, meet } = await flat();
    await post(ana, '04-30');
    await post(ben, '05-30');
    expect(await meet('05-30')).toBe('01-31 900, 02-28 900, 03-31 900, 04-30 900');
    expect((await rowsOf(ana, 'activities')).filter(({ refTable }) => refTable === 'expenses')).toHaveLength(
      4,
    );
  });

  it('makes one series of an expense that two people each set to repeat', async () => {
    const { ana, ben, rent, withFuture, meet } = await flat();
    const internet = await withFuture(rent(40, '01-05'), '01-31', null);
    await meet('01-31');
    for (const device of [ana, ben]) await withFuture(internet, '02-05', MONTHLY, device);
    expect(await meet('02-05')).toBe('01-05 40, 01-31 900, 02-05 40');
  });

  it('leaves what a phone further east has posted already', async () => {
    const { ana, meet } = await flat();
    await post(ana, '02-28');
    expect(await meet('02-27')).toBe('01-31 900, 02-28 900');
  });

  it("converts each one at its own day's rate", async () => {
    const { ana, meet } = await flat(() => ({ currency: 'USD', rate: '0.9', rateKind: 'charged' }));
    await ana.api.call({ url: '/rates' });
    await meet('03-31');
    expect((await expensesOf(ana)).map(({ rate }) => rate)).toEqual(['0.9', '0.8', '0.7']);
  });

  it('skips the months in which the group was deleted', async () => {
    const { ana, rent, meet } = await flat((ids) => ({ shares: [{ memberId: ids[0], value: '1' }] }));
    const [stored] = await rowsOf(ana, 'groups');
    const since = { description: 'Internet', date: '2025-01-05' };
    await ana.store.edit((edit) =>
      saveWithFuture(edit, rent(40, '01-05', since), { ...MONTHLY, endDate: '2025-06-30' }, since.date),
    );
    for (const step of ['remove', 'restore']) {
      await ana.sync();
      await ana.store.edit((edit) => edit[step]('groups', [stored]));
    }
    expect(await meet('02-28')).toBe('01-05 40, 01-31 900, 02-28 900');
  });

  it('does not write again what has been undone', async () => {
    const { ana } = await flat();
    const tried = new Set();
    await post(ana, '02-28', { tried });
    const [, february] = await expensesOf(ana);
    await ana.store.transact((transaction) => transaction.discard('expenses', [february]));
    await post(ana, '02-28', { tried });
    expect(await listed(ana)).toBe('01-31 900');
  });
});

describe('changing a series', () => {
  it('leaves alone the past, one that was changed on its own, and one that was deleted', async () => {
    const { ana, rent, withFuture, meet } = await flat();
    await meet('06-30');
    const [, , march, april, may] = await expensesOf(ana);
    await ana.store.edit(async (edit) => {
      await edit.save('expenses', { ...april, ...rent(500, '04-30'), seriesId: april.seriesId });
      await edit.remove('expenses', [may]);
    });
    await withFuture({ ...march, ...rent(950, '03-31') }, '06-30');
    expect(await meet('07-31')).toBe('01-31 900, 02-28 900, 03-31 950, 04-30 500, 06-30 950, 07-31 950');
  });

  it.each([
    ['a short month', '02-28', MONTHLY, '02-28 950, 03-31 950'],
    ['another day', '02-03', MONTHLY, '02-03 950, 03-03 950, 04-03 950'],
    ['a day in another month', '03-01', MONTHLY, '03-01 950, 04-01 950'],
    [
      'weekly, with an end',
      '02-28',
      { frequency: 'weekly', endDate: '2098-03-14' },
      '02-28 950, 03-07 950, 03-14 950',
    ],
    [
      'weekly, from weeks before',
      '02-03',
      { frequency: 'weekly', endDate: '2098-02-20' },
      '02-03 950, 02-10 950, 02-17 950',
    ],
    ['never again', '02-28', null, '02-28 950'],
  ])('neither doubles nor drops one: %s', async (_, day, repeat, expected) => {
    const { ana, rent, withFuture, meet } = await flat();
    await meet('04-05');
    await withFuture({ ...(await expensesOf(ana))[1], ...rent(950, day) }, '04-05', repeat);
    expect(await meet('04-05')).toBe(`01-31 900, ${expected}`);
  });

  it('keeps later rises when only the name or the end changes', async () => {
    const { ana, rent, withFuture, meet } = await flat();
    await meet('04-30');
    const [january, , march] = await expensesOf(ana);
    await withFuture({ ...march, ...rent(950, '03-31') }, '04-30');
    const rule = await ruleOf(ana);
    await ana.store.edit((edit) => saveUpcoming(edit, rent(990, '05-31'), MONTHLY, '2098-04-30', rule));

    const renamed = await withFuture({ ...january, description: 'Rent' }, '04-30');
    await withFuture(renamed, '04-30', { ...MONTHLY, endDate: '2098-06-01' });
    expect(await meet('07-31')).toBe('01-31 900, 02-28 900, 03-31 950, 04-30 950, 05-31 990');
    expect((await expensesOf(ana)).map(({ description }) => description).join()).toBe(
      'Rent,Rent,Dinner,Rent,Rent',
    );
  });

  it('adds and moves none when the amount changes from before a new day was chosen', async () => {
    const { ana, rent, withFuture, fromNext, meet } = await flat();
    await meet('03-10');
    await fromNext(rent(900, '04-01'), '03-10');
    await meet('04-10');
    await withFuture({ ...(await expensesOf(ana))[0], ...rent(950, '01-31') }, '04-10');
    expect(await meet('05-01')).toBe('01-31 950, 02-28 950, 04-01 950, 05-01 950');
  });

  it('carries forward one that was first changed on its own', async () => {
    const { ana, rent, withFuture, meet } = await flat();
    await meet('03-31');
    const [, february] = await expensesOf(ana);
    const draft = { ...february, ...rent(950, '02-28'), seriesId: february.seriesId };
    await withFuture(await ana.store.edit((edit) => edit.save('expenses', draft)), '03-31');
    expect(await meet('03-31')).toBe('01-31 900, 02-28 950, 03-31 950');
  });

  it('puts right what another device posted before it heard of the change', async () => {
    const { ana, ben, rent, meet } = await flat();
    const rule = await ruleOf(ana);
    await ana.store.edit((edit) => saveUpcoming(edit, rent(950, '02-28'), MONTHLY, '2098-02-20', rule));
    await post(ben, '03-31');
    expect(await meet('03-31')).toBe('01-31 900, 02-28 950, 03-31 950');
  });

  it('takes back what another device posted before it heard of the stop', async () => {
    const { ana, ben, meet } = await flat();
    const rule = await ruleOf(ana);
    await ana.store.edit((edit) => endSeries(edit, rule, '2098-03-10', '2098-03-10'));
    await post(ben, '04-30');
    expect(await meet('04-30')).toBe('01-31 900, 02-28 900');
  });

  it('takes back what another device posted before it heard that the next date was put off', async () => {
    const { ben, rent, fromNext, meet } = await flat();
    await fromNext(rent(900, '03-01'), '02-20');
    await post(ben, '02-28');
    expect(await meet('03-01')).toBe('01-31 900, 03-01 900');
  });

  it('brings back what an end took away, once the end is undone from the history', async () => {
    const { ana, withFuture, meet } = await flat();
    await meet('03-31');
    await withFuture((await expensesOf(ana))[0], '03-31', null);
    expect(await meet('03-31')).toBe('01-31 900');
    const end = (await rowsOf(ana, 'activities')).find(({ after }) => after.endDate);
    await ana.store.edit((edit) => restoreRow(edit, end, end.before, '2098-03-31'));
    expect(await expensesOf(ana)).toHaveLength(3);
    expect(await meet('04-30')).toBe('01-31 900, 02-28 900, 03-31 900, 04-30 900');
  });

  it('does not double one that a phone further east has posted and changed', async () => {
    const { ben, rent, fromNext, meet } = await flat();
    await post(ben, '02-28');
    const [, february] = await expensesOf(ben);
    await ben.store.edit((edit) => edit.save('expenses', { ...february, note: 'Paid in cash' }));
    await meet('02-27');
    await fromNext(rent(950, '02-28'), '02-27');
    expect(await meet('03-31')).toBe('01-31 900, 02-28 900, 03-31 950');
  });

  it('doubles none when an expense that was later set to repeat moves by some days', async () => {
    const { ana, rent, withFuture, meet } = await flat();
    const internet = await withFuture(await withFuture(rent(40, '01-05'), '01-31', null), '02-10');
    const february = (await expensesOf(ana)).at(-1);
    const dearer = { ...february, ...rent(45, '02-05'), seriesId: february.seriesId };
    await ana.store.edit((edit) => edit.save('expenses', dearer));
    await withFuture({ ...internet, date: '2098-01-07' }, '02-10');
    expect(await meet('03-07')).toBe('01-07 40, 01-31 900, 02-05 45, 02-28 900, 03-07 40');
  });

  it('doubles none when the day moves into the next month', async () => {
    const { ana, withFuture, meet } = await flat();
    await meet('04-15');
    const [, february, march] = await expensesOf(ana);
    await ana.store.edit((edit) => edit.save('expenses', { ...march, note: 'Paid in cash' }));
    await withFuture({ ...february, date: '2098-03-03' }, '04-15');
    expect(await meet('05-03')).toBe('01-31 900, 03-03 900, 03-31 900, 05-03 900');
  });

  it('knows the expense that began a series after it has moved into the next month on its own', async () => {
    const { ana, rent, withFuture, meet } = await flat();
    const internet = await withFuture(await withFuture(rent(40, '01-27'), '01-31', null), '02-27');
    const late = await ana.store.edit((edit) => edit.save('expenses', { ...internet, date: '2098-02-02' }));
    await withFuture({ ...late, date: '2098-02-03' }, '03-03');
    expect(await meet('03-03')).toBe('01-31 900, 02-03 40, 02-28 900, 03-03 40');
  });
});

describe('two people changing a series offline', () => {
  it('leaves one series when both give it another frequency', async () => {
    const { ben, rent, fromNext, meet } = await flat();
    await fromNext(rent(200, '02-14'), '02-10', WEEKLY);
    await fromNext(rent(210, '02-14'), '02-11', WEEKLY, ben);
    expect(await meet('02-28')).toBe('01-31 900, 02-14 210, 02-21 210, 02-28 210');
  });

  it('keeps the new frequency if that was edited last', async () => {
    const { ana, ben, rent, withFuture, fromNext, meet } = await flat();
    await fromNext(rent(200, '02-14'), '02-10', WEEKLY);
    await fromNext(rent(950, '02-28'), '02-11', MONTHLY, ben);
    await post(ben, '02-28');
    await post(ana, '02-21');
    await withFuture({ ...(await expensesOf(ana)).at(-1), ...rent(210, '02-21') }, '02-21', WEEKLY);
    expect(await meet('02-28')).toBe('01-31 900, 02-14 200, 02-21 210, 02-28 210');
  });

  it('follows the later edit alone, and the other alone once that is restored', async () => {
    const { ana, ben, rent, fromNext, meet } = await flat();
    await fromNext(rent(200, '02-14'), '02-10', WEEKLY);
    await post(ana, '02-21');
    await ana.sync();
    await fromNext(rent(950, '02-28'), '02-22', MONTHLY, ben);
    expect(await meet('02-28')).toBe('01-31 900, 02-28 950');

    const lost = (await rowsOf(ana, 'activities')).find(({ kind }) => kind === 'overruled');
    await restoreFromHistory(ana.store, lost, lost.after);
    expect(await meet('02-28')).toBe('01-31 900, 02-14 200, 02-21 200, 02-28 200');
  });
});

describe('moving out', () => {
  it('leaves the others to share in proportion, and changes no past month', async () => {
    const { ana, rent, withFuture, meet, setActive } = await flat((ids) => ({
      splitMode: 'exact',
      shares: ['400', '200', '300'].map((value, index) => ({ memberId: ids[index], value })),
    }));
    await meet('02-28');
    await setActive(2, false);
    await ana.sync();
    await meet('03-31');
    await setActive(2, true);
    await ana.sync();
    await meet('04-30');
    await withFuture({ ...(await expensesOf(ana))[0], ...rent(900, '01-31'), description: 'Rent' }, '04-30');
    expect(await sharesOf(ana)).toEqual([
      [400, 200, 300],
      [400, 200, 300],
      [600, 300],
      [400, 200, 300],
    ]);
  });

  it('skips the months in which the payer is away, for good', async () => {
    const { ana, meet, setActive } = await flat((ids) => ({ paidBy: ids[2] }));
    await setActive(2, false);
    await ana.sync();
    await meet('03-31');
    await setActive(2, true);
    await ana.sync();
    expect(await meet('04-30')).toBe('01-31 900, 04-30 900');
  });

  it('takes back a month that was posted by a device that had not heard of its payer moving out', async () => {
    const { ana, ben, meet, setActive } = await flat((ids) => ({ paidBy: ids[2] }));
    await setActive(2, false);
    await ana.sync();
    await post(ben, '02-28');
    expect(await meet('02-28')).toBe('01-31 900');
  });

  it('leaves a month that was due before, though its posting reached the server later', async () => {
    const { ana, ben, group, meet, setActive } = await flat();
    const water = expenseDraft(group, 3000, { date: '2025-01-01' });
    await ana.store.edit((edit) =>
      saveUpcoming(edit, water, { ...MONTHLY, endDate: water.date }, '2024-12-01'),
    );
    await ana.sync();
    await ben.sync();
    await post(ana, '01-31');
    await setActive(2, false);
    await ben.sync();
    await meet('01-31');
    expect((await sharesOf(ana))[0]).toEqual([10, 10, 10]);
  });

  it('counts from its day, though a device that had not heard of it posted the month', async () => {
    const { ana, ben, meet, setActive } = await flat();
    await setActive(2, false);
    await ana.sync();
    await post(ben, '02-28');
    await meet('02-28');
    expect(await sharesOf(ana)).toEqual([
      [300, 300, 300],
      [450, 450],
    ]);
  });
});
