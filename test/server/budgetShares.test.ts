import { FIRST_DAY, STARTING_IDS } from '@fairpenny/core/budgeting';
import { plusDays, today } from '@fairpenny/core/dates';
import { describe, expect, it } from 'vitest';
import { settleAllRates } from '../../backend/src/budgets/rates';
import { admit } from '../../backend/src/groups/admit';
import { vacate } from '../../backend/src/groups/vacate';
import { refreshRates } from '../../backend/src/rates/load';
import { expenseDraft } from '../../dev/drafts';
import { refileShare } from '../../frontend/src/features/budget/categoryWrites';
import { changeCurrency, setOwnRate } from '../../frontend/src/features/budget/settings';
import { applyCachedRates } from '../../frontend/src/features/budget/shares';
import { fetchShareRates } from '../../frontend/src/features/budget/upkeep';
import { updateTransaction } from '../../frontend/src/features/budget/writes';
import { routeShares } from '../../frontend/src/features/households/writes';
import { recordPayment } from '../../frontend/src/features/settling/writes';
import { budgetOn, couple, syncAll } from '../support/budgets';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';

const published = ['date,base,quote,rate', `${today()},EUR,USD,1.25`];
const server = await serverForTests({
  env: { RATES_SOURCES: 'rates.csv' },
  adapters: { readRatesSource: async () => new TextEncoder().encode(published.join('\n')) },
});
const { transact } = server.services;
await refreshRates(server.services);

const save = (device, draft) => device.store.edit((edit) => edit.save('expenses', draft));
const route = (device, group, budgetId, from = FIRST_DAY) =>
  device.store.edit((edit) => routeShares(edit, group.id, { from, budgetId }));
const spent = (device, budgetId?) => budgetOn(device, budgetId).spent();

const leave = ({ userId }, scopeId, trace?) =>
  transact(async (work) => vacate(work, (await work.list('members', scopeId, { userId }))[0], userId, trace));
const rejoin = ({ userId }, scopeId) =>
  transact(async (work) =>
    work.put(
      'members',
      await admit(work, (await work.list('members', scopeId, { formerUserId: userId }))[0], userId),
    ),
  );

/** Ana has paid 100 for herself and Ben. */
async function dinner() {
  const people = await couple(server);
  const expense = await save(people.ana, expenseDraft(people.group, 10_000, { categoryId: 'dining' }));
  await syncAll(people.ana, people.ben);
  return { ...people, expense };
}

describe("a share in one's own budget", () => {
  it("is all that counts of an expense and its repayment, and follows anyone's edit or deletion", async () => {
    const { ana, ben, group, expense } = await dinner();
    await recordPayment(ben.store, group, {
      fromMemberId: group.memberIds[1],
      toMemberId: group.memberIds[0],
      amountMinor: 5000,
    });
    await syncAll(ben, ana);
    expect(await budgetOn(ana).month()).toMatchObject({
      spentMinor: 5000,
      incomeMinor: 0,
      lines: [{ category: { starter: 'dining' } }],
    });

    const [share] = await budgetOn(ana).entries();
    await ana.store.edit((edit) => refileShare(edit, share, STARTING_IDS.gifts));
    const edited = await save(ben, { ...expense, ...expenseDraft(group, 8000, { date: '2026-05-05' }) });
    await syncAll(ben, ana);
    expect(await budgetOn(ana).entries()).toMatchObject([
      { valueMinor: -4000, date: '2026-05-05', category: { starter: 'gifts' } },
    ]);

    await ben.store.edit((edit) => edit.remove('expenses', [edited]));
    await syncAll(ben, ana);
    expect(await budgetOn(ana).entries()).toEqual([]);
  });

  it('comes out the same in whatever order the rows arrive', async () => {
    const { ana, group, home } = await dinner();
    await save(ana, expenseDraft(group, 600, { date: '2026-01-01' }));
    await route(ana, group, home, today());
    await ana.sync();
    const { rows } = await ana.transport.pull({});
    const tables = ['expenses', 'members', 'groups', 'profiles', 'shareRoutes', 'households'];
    for (const last of tables) {
      const phone = await server.signIn(ana);
      for (const table of [...tables.filter((name) => name !== last), last])
        await phone.store.transact((transaction) => transaction.put(table, rows[table]));
      expect(await budgetOn(phone).entries()).toMatchObject([{ valueMinor: -300 }]);
    }
  });

  it('stays, as filed, with someone who leaves, and counts once when they return', async () => {
    const { ana, ben, group, expense } = await dinner();
    const [share] = await budgetOn(ben).entries();
    await ben.store.edit((edit) => refileShare(edit, share, STARTING_IDS.gifts));
    await leave(ben, group.id);
    await save(ana, { ...expense, ...expenseDraft(group, 8000) });
    await syncAll(ana, ben);
    expect(await budgetOn(ben).entries()).toMatchObject([
      { valueMinor: -5000, category: { starter: 'gifts' } },
    ]);

    for (const change of [rejoin, leave]) {
      await change(ben, group.id);
      await ben.sync();
      expect(await spent(ben)).toBe(4000);
    }
  });

  it('stays when the group is deleted', async () => {
    const { ana, ben, group } = await dinner();
    await recordPayment(ana.store, group, {
      fromMemberId: group.memberIds[1],
      toMemberId: group.memberIds[0],
      amountMinor: 5000,
    });
    const groups = await rowsOf(ana, 'groups');
    await ana.store.edit((edit) => edit.remove('groups', groups));
    await syncAll(ana, ben);
    expect(await rowsOf(ben, 'groups')).toMatchObject([{ deleted: true }]);
    expect(await spent(ben)).toBe(5000);
  });

  it('needs a rate until one is cached or typed, and follows the base currency', async () => {
    const ana = await server.signUp('Ana');
    for (const currency of ['USD', 'ISK'])
      await save(ana, expenseDraft(await server.groupOf([ana, 'Chi'], { currency }), 1000));
    expect(await budgetOn(ana).month()).toMatchObject({ count: 2, spentMinor: 0, unrated: ['ISK', 'USD'] });

    await fetchShareRates(ana.store, ana.api);
    await applyCachedRates(ana.store);
    expect(await budgetOn(ana).month()).toMatchObject({ spentMinor: 400, unrated: ['ISK'] });
    await ana.store.edit((edit) =>
      setOwnRate(edit, ana.userId, { fromCurrency: 'ISK', toCurrency: 'EUR', rate: '0.006' }),
    );
    expect(await spent(ana)).toBe(700);
    await ana.store.edit((edit) => changeCurrency(edit, ana.userId, 'USD', '2'));
    expect(await spent(ana)).toBe(500 + 600);
  });
});

describe('a share sent to a household', () => {
  async function sent() {
    const people = await dinner();
    await route(people.ben, people.group, people.home);
    /** Ben's own spending, and the household's as Ana sees it. */
    const totals = async () => {
      await syncAll(people.ana, people.ben);
      return [await spent(people.ben), await spent(people.ana, people.home)];
    };
    expect(await totals()).toEqual([0, 5000]);
    return { ...people, totals };
  }

  it('counts there from the chosen day, for a co-owner outside the group too', async () => {
    const { ana, ben, home } = await couple(server);
    const club = await server.groupOf([ben, 'Chi'], { name: 'Club' });
    await save(ben, expenseDraft(club, 2000, { description: 'Secret', date: plusDays(today(), -1) }));
    await route(ben, club, home, today());
    await ben.sync();
    await save(ben, expenseDraft(club, 600));
    await syncAll(ben, ana);
    expect([await spent(ben), await spent(ben, home), await spent(ana, home)]).toEqual([1000, 300, 300]);
    expect(JSON.stringify(await ana.transport.pull({}))).not.toContain('Secret');
  });

  it('follows edits, and leaves no trace when it is sent elsewhere', async () => {
    const { ana, ben, group, home, expense, totals } = await sent();
    await save(ana, { ...expense, ...expenseDraft(group, 8000) });
    expect(await totals()).toEqual([0, 4000]);
    await route(ben, group, null);
    expect(await totals()).toEqual([0, 0]);
    expect((await rowsOf(ana, 'transactions')).filter(({ scopeId }) => scopeId === home)).toMatchObject([
      { description: '', amountMinor: 0, share: null },
    ]);
    await route(ben, group, ben.userId);
    expect(await totals()).toEqual([4000, 0]);
  });

  it('counts once on its own device at every step before a sync, and as the server has it afterwards', async () => {
    const { ana, ben, group, home, expense } = await dinner();
    const inHousehold = async (device) =>
      (await rowsOf(device, 'transactions')).filter(({ scopeId }) => scopeId === home);
    const steps = [
      [() => route(ben, group, home), 0, 5000],
      [() => save(ben, expenseDraft(group, 600)), 0, 5300],
      [() => save(ben, { ...expense, ...expenseDraft(group, 8000) }), 0, 4300],
      [() => route(ben, group, ben.userId), 4300, 0],
      [() => route(ben, group, home), 0, 4300],
      [() => ben.store.edit((edit) => edit.remove('expenses', [expense])), 0, 300],
    ];
    for (const [step, own, shared] of steps) {
      await step();
      expect([await spent(ben), await spent(ben, home)]).toEqual([own, shared]);
      const idsBefore = (await budgetOn(ben, home).entries()).map(({ id }) => id);
      await syncAll(ben, ana);
      expect(await budgetOn(ben, home).entries()).toMatchObject(
        idsBefore.map((id) => ({ id, isUnsent: false })),
      );
      expect(new Set(await inHousehold(ben))).toEqual(new Set(await inHousehold(ana)));
    }
  });

  it('keeps the rate that the server gave it while an edit is unsent', async () => {
    const { ana, home } = await couple(server);
    const trip = await server.groupOf([ana, 'Chi'], { currency: 'USD' });
    await route(ana, trip, home);
    const expense = await save(ana, expenseDraft(trip, 1000));
    await ana.sync();
    await save(ana, { ...expense, ...expenseDraft(trip, 2000) });
    expect(await spent(ana, home)).toBe(800);
  });

  it('is gone again when the server refuses its expense', async () => {
    const { ben, group, home } = await sent();
    await leave(ben, group.id);
    await save(ben, expenseDraft(group, 600));
    expect(await spent(ben, home)).toBe(5300);
    await ben.sync();
    expect([await spent(ben), await spent(ben, home)]).toEqual([0, 5000]);
  });

  it('stays with the household when its owner leaves, while later ones count in their own budget', async () => {
    const { ana, ben, group, home, totals } = await sent();
    await leave(ben, home);
    expect(await totals()).toEqual([0, 5000]);
    expect((await rowsOf(ben, 'transactions')).filter(({ scopeId }) => scopeId === home)).toEqual([]);
    await save(ana, expenseDraft(group, 600, { date: '2026-01-01' }));
    await save(ana, expenseDraft(group, 20, { date: plusDays(today(), 5) }));
    expect(await totals()).toEqual([310, 5000]);
    await rejoin(ben, home);
    expect(await totals()).toEqual([10, 5300]);
  });

  it('is not shown on coming back if it is from the time away, even where a later choice was waiting', async () => {
    const { ana, ben, group, home, totals } = await sent();
    await route(ben, group, null, plusDays(today(), 30));
    await ben.sync();
    await leave(ben, home);
    await save(ana, expenseDraft(group, 20, { date: plusDays(today(), 5) }));
    await save(ana, expenseDraft(group, 600, { date: plusDays(today(), 35) }));
    await rejoin(ben, home);
    expect(await totals()).toEqual([10, 5000]);
  });

  it.each([false, true])(
    'goes back to the last one to leave, with whom the household is erased (after leaving the group: %s)',
    async (hasLeft) => {
      const { ana, ben, group, home } = await sent();
      if (hasLeft) await leave(ben, group.id);
      for (const device of [ana, ben]) await leave(device, home);
      await ben.sync();
      expect(await spent(ben)).toBe(5000);
    },
  );

  it.each([false, true])(
    'goes back while the household is deleted (after leaving the group: %s)',
    async (hasLeft) => {
      const { ana, ben, group, household, totals } = await sent();
      if (hasLeft) await leave(ben, group.id);
      expect(await totals()).toEqual([0, 5000]);
      await ana.store.edit((edit) => edit.remove('households', [household]));
      await syncAll(ana, ben);
      expect(await spent(ben)).toBe(5000);
      await ana.store.edit((edit) => edit.restore('households', [household]));
      expect(await totals()).toEqual([0, 5000]);
    },
  );

  it('is withdrawn, with no copy, when a wrong claim is undone', async () => {
    const { ben, group, totals } = await sent();
    await leave(ben, group.id, { formerUserId: null });
    expect(await totals()).toEqual([0, 0]);
  });

  it("stays in the household's history when the account is deleted", async () => {
    const { ana, ben, home } = await sent();
    await ben.api.call({
      method: 'DELETE',
      url: '/account',
      data: { confirmation: 'DELETE', password: ben.password },
    });
    await ana.sync();
    expect(await spent(ana, home)).toBe(5000);
  });

  it('never reaches a household that the user is not in', async () => {
    const { ana, home } = await couple(server);
    const chi = await server.signUp('Chi');
    const club = await server.groupOf([chi, 'Dev']);
    await save(chi, expenseDraft(club, 600));
    await route(chi, club, home);
    await syncAll(chi, ana);
    expect([await spent(chi), await spent(ana, home)]).toEqual([300, 0]);
  });
});

it('moves no cent when a transaction from before a change of currency gets another text', async () => {
  const ana = await server.signUp('Ana');
  await ana.sync();
  const [row] = await budgetOn(ana).add({ amountMinor: -10_000 });
  await ana.store.edit((edit) => changeCurrency(edit, ana.userId, 'USD', '1.1'));
  await ana.store.edit((edit) => updateTransaction(edit, row, { description: 'Market' }));
  await ana.sync();
  expect(await spent(ana)).toBe(11_000);
});

it('gives transactions and shares the rate that the server has, or gets later', async () => {
  const { ana, ben, home } = await couple(server);
  const trip = await server.groupOf([ana, 'Chi'], { currency: 'CHF' });
  await route(ana, trip, home);
  await save(ana, expenseDraft(trip, 1600));
  await budgetOn(ana, home).add({ amountMinor: -500, currency: 'USD' });
  await syncAll(ana, ben);
  expect(await budgetOn(ben, home).month()).toMatchObject({ spentMinor: 400, unrated: ['CHF'] });

  published.push(`${today()},EUR,CHF,0.8`);
  await refreshRates(server.services);
  await settleAllRates(server.services);
  await syncAll(ana, ben);
  expect([await spent(ana, home), await spent(ben, home)]).toEqual([1400, 1400]);
});
