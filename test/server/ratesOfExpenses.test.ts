import { plusDays } from '@fairpenny/core/dates';
import { balanceOf } from '@fairpenny/core/settling';
import { describe, expect, it } from 'vitest';
import { refreshRates } from '../../backend/src/rates/load';
import { expenseDraft } from '../../dev/drafts';
import { readTotals } from '../../frontend/src/features/settling/memberTotals';
import { recordPayment } from '../../frontend/src/features/settling/writes';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';

let day = '2026-01-01';
const file = [`${day},USD,EUR,0.9`];
const server = await serverForTests({
  env: { RATES_SOURCES: 'file' },
  adapters: { readRatesSource: async () => Buffer.from(file.join('\n')) },
});

function publish(date, rate = '0.96') {
  file.push(`${date},USD,EUR,${rate}`);
  return refreshRates(server.services);
}

const save = (device, draft) => device.store.edit((edit) => edit.save('expenses', draft));

async function synced(device) {
  await device.sync();
  return (await rowsOf(device, 'expenses'))[0];
}

/** Ana has entered USD 100 for herself and Ben at 0.9, on a day that has no publication yet. */
async function unsentExpense(rateKind = 'estimated', amountMinor = 10_000) {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const group = await server.groupOf([ana, ben]);
  day = plusDays(day, 10);
  const terms = { date: day, currency: 'USD', rate: '0.9', rateKind, rateDate: '2026-01-01' };
  const expense = await save(ana, expenseDraft(group, amountMinor, terms));
  const [toMemberId, fromMemberId] = group.memberIds;
  const repay = (device) =>
    recordPayment(device.store, group, { fromMemberId, toMemberId, amountMinor: 4500 });
  const balances = async (device) => (await readTotals(device.store.db, group.id)).map(balanceOf);
  return { ana, ben, group, terms, expense, repay, balances };
}

describe('an estimated rate', () => {
  it('is replaced once the day is published, and the feed says so', async () => {
    const { ana, ben, expense } = await unsentExpense();
    const before = await synced(ana);
    expect(before.rateKind).toBe('estimated');
    await Promise.all([publish(day), publish(day)]);

    expect(await synced(ben)).toMatchObject({
      rateKind: 'published',
      rateDate: day,
      groupAmountMinor: 9600,
      shares: [{ amountMinor: 4800 }, { amountMinor: 4800 }],
      version: expense.version,
      updatedAt: before.updatedAt,
    });
    expect((await rowsOf(ben, 'activities')).filter(({ kind }) => kind === 'edited')).toMatchObject([
      { createdBy: null, before: { rate: '0.9' }, after: { rate: '0.96' } },
    ]);
  });

  it('is replaced on arrival, by the last rate before a day that has none', async () => {
    const { ana } = await unsentExpense();
    await publish(plusDays(day, -2), '0.95');
    await publish(plusDays(day, 1));
    expect(await synced(ana)).toMatchObject({ rateKind: 'published', rate: '0.95' });
  });

  it('does not come back with an edit that was made offline', async () => {
    const { ana, group, terms, expense } = await unsentExpense();
    await ana.sync();
    await publish(day);
    await save(ana, { ...expense, description: 'Lunch' });
    const renamed = await synced(ana);
    expect(renamed).toMatchObject({ description: 'Lunch', groupAmountMinor: 9600 });
    expect((await rowsOf(ana, 'activities')).filter(({ createdBy }) => !createdBy)).toHaveLength(1);

    await save(ana, { ...renamed, ...expenseDraft(group, 20_000, terms) });
    expect(await synced(ana)).toMatchObject({ rateKind: 'published', groupAmountMinor: 19_200 });
  });

  it('stays where the final one would pass the limit on amounts', async () => {
    const { ana } = await unsentExpense('estimated', 10 ** 12);
    await publish(day, '1.01');
    expect(await synced(ana)).toMatchObject({ rateKind: 'estimated', rate: '0.9' });
  });
});

it.each(['typed', 'charged'])('never refreshes a %s rate', async (rateKind) => {
  const { ana } = await unsentExpense(rateKind);
  await ana.sync();
  await publish(day);
  expect(await synced(ana)).toMatchObject({ rateKind, groupAmountMinor: 9000 });
});

describe('a repayment pins the estimates that it was made on', () => {
  it('when it arrives before the final rate, and through a later offline edit', async () => {
    const { ana, ben, expense, repay, balances } = await unsentExpense();
    await ana.sync();
    await ben.sync();
    await repay(ben);
    await ben.sync();
    await publish(day);
    await save(ana, { ...expense, description: 'Lunch' });
    expect(await synced(ana)).toMatchObject({ description: 'Lunch', rateKind: 'pinned', rate: '0.9' });
    expect(await balances(ana)).toEqual([0, 0]);
  });

  it('when it arrives after the final rate, and through an edit made on that', async () => {
    const { ana, ben, repay, balances } = await unsentExpense();
    await ana.sync();
    await ben.sync();
    await repay(ben);
    await publish(day);
    await save(ana, { ...(await synced(ana)), description: 'Lunch' });
    expect(await synced(ben)).toMatchObject({ rateKind: 'pinned', rate: '0.9' });
    expect(await synced(ana)).toMatchObject({ description: 'Lunch', rateKind: 'pinned' });
    expect(await balances(ana)).toEqual([0, 0]);
  });

  it('when both arrive in one push', async () => {
    const { ana, repay, balances } = await unsentExpense();
    await repay(ana);
    await publish(day);
    expect((await synced(ana)).rateKind).toBe('pinned');
    expect(await balances(ana)).toEqual([0, 0]);
  });

  it('but not if it was undone before it was sent', async () => {
    const { ana, repay } = await unsentExpense();
    const payment = await repay(ana);
    await ana.store.edit((edit) => edit.remove('payments', [payment]));
    await publish(day);
    expect((await synced(ana)).rateKind).toBe('published');
  });

  it.each([true, false])('nor once it has been sent and undone (published by then: %s)', async (early) => {
    const { ana, repay } = await unsentExpense();
    const payment = await repay(ana);
    expect((await synced(ana)).rateKind).toBe('pinned');
    if (early) await publish(day);
    await ana.store.edit((edit) => edit.remove('payments', [payment]));
    await ana.sync();
    if (!early) await publish(day);
    expect(await synced(ana)).toMatchObject({ rateKind: 'published', rate: '0.96' });

    await ana.store.edit((edit) => edit.restore('payments', [payment]));
    expect(await synced(ana)).toMatchObject({ rateKind: 'pinned', rate: '0.9' });
  });

  it.each([true, false])(
    'even if the one that pinned them first is deleted (sent by then: %s)',
    async (sent) => {
      const { ana, ben, repay, balances } = await unsentExpense();
      const first = await repay(ana);
      await ana.sync();
      await ben.sync();
      await repay(ben);
      if (sent) await ben.sync();
      await publish(day);
      await ana.store.edit((edit) => edit.remove('payments', [first]));
      await ana.sync();
      expect(await synced(ben)).toMatchObject({ rateKind: 'pinned', rate: '0.9' });
      expect(await balances(ben)).toEqual([0, 0]);
    },
  );

  it('and not once somebody has given the expense another day', async () => {
    const { ana, ben, expense, repay } = await unsentExpense();
    await ana.sync();
    await ben.sync();
    await repay(ben);
    await save(ana, { ...expense, date: plusDays(day, 1) });
    await ana.sync();
    expect((await synced(ben)).rateKind).toBe('estimated');
  });
});
