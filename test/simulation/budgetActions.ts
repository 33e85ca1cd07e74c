import { plusDays, today } from '@fairpenny/core/dates';
import { postDue } from '../../frontend/src/features/budget/posting';
import { readSeries } from '../../frontend/src/features/budget/repeating';
import {
  changeThisAndFuture,
  changeThisOne,
  stopSeries,
} from '../../frontend/src/features/budget/repeatingWrites';
import {
  addTransactions,
  moveTransaction,
  removeTransactions,
  restoreTransactions,
  updateTransaction,
} from '../../frontend/src/features/budget/writes';
import { addPeople } from '../../frontend/src/features/groups/writes';
import { fetchRates } from '../../frontend/src/features/rates/fetch';

const aBudget = ({ choose }) => choose.budgetId();
const aTransaction = ({ choose }) => choose.any('transactions', (row) => !row.deleted && !row.share);

async function anOccurrence({ choose, phone, random }) {
  const series = await readSeries(phone.store.db, await choose.budgetId(), today());
  const due = series.flatMap(({ upcoming }) => upcoming.filter(({ state }) => state === 'due').slice(0, 3));
  return due.length > 0 && random.pick(due);
}

export const BUDGET_ACTIONS = {
  createHousehold: [
    1,
    ({ choose, phone }) => choose.any('members', ({ userId }) => userId && userId !== phone.userId),
    ({ edit, phone }, partner) =>
      edit(async (it) => {
        const id = it.newId();
        await it.save('households', { id, scopeId: id, name: 'Home', baseCurrency: 'EUR', monthStartDay: 1 });
        await addPeople(it, id, [{ name: phone.displayName, userId: phone.userId }, partner]);
      }),
  ],
  editProfile: [
    1,
    ({ choose }) => choose.any('profiles'),
    ({ edit, random }, profile) =>
      edit((it) =>
        it.save('profiles', {
          ...profile,
          baseCurrency: random.pick(['EUR', 'USD']),
          iban: random.pick([null, 'DE89370400440532013000']),
        }),
      ),
  ],
  fetchRates: [
    1,
    () => true,
    ({ phone, choose }) =>
      fetchRates(phone.store, phone.api, [{ from: 'EUR', to: 'USD', day: choose.day() }]),
  ],
  addTransaction: [
    5,
    aBudget,
    ({ edit, choose, random }, budgetId) =>
      edit((it) =>
        addTransactions(it, budgetId, [
          { date: choose.day(), amountMinor: -choose.amount(), description: random.pick(['Shop', 'Rent']) },
        ]),
      ),
  ],
  editTransaction: [
    3,
    aTransaction,
    ({ edit, choose }, row) =>
      edit((it) => updateTransaction(it, row, { ...row, amountMinor: -choose.amount() })),
  ],
  moveTransaction: [
    2,
    aTransaction,
    async ({ edit, choose }, row) => {
      const budgetId = await choose.budgetId();
      if (budgetId !== row.scopeId) await edit((it) => moveTransaction(it, row, budgetId));
    },
  ],
  deleteOrRestoreTransaction: [
    2,
    ({ choose }) => choose.any('transactions', ({ source }) => source !== 'group'),
    ({ edit }, row) => edit((it) => (row.deleted ? restoreTransactions : removeTransactions)(it, [row])),
  ],
  addCategoryWithLimit: [
    1,
    aBudget,
    ({ edit, choose }, scopeId) =>
      edit(async (it) => {
        const { id } = await it.save('categories', {
          scopeId,
          name: 'Hobby',
          starter: null,
          kind: 'spend',
          symbol: 'tag',
          movedTo: null,
          passage: null,
        });
        await it.save('categoryLimits', {
          scopeId,
          categoryId: id,
          fromDay: today(),
          limitMinor: choose.amount(),
          currency: 'EUR',
        });
      }),
  ],
  addRule: [
    1,
    aBudget,
    ({ edit, choose }, scopeId) => {
      const terms = {
        description: 'Rent',
        amountMinor: -choose.amount(),
        currency: 'EUR',
        categoryId: null,
        isTransfer: false,
        payerId: null,
      };
      return edit((it) =>
        it.save('recurringRules', { scopeId, ...terms, ...choose.schedule(), isSubscription: false }),
      );
    },
  ],
  changeSeries: [
    3,
    anOccurrence,
    ({ edit, choose, random }, item) => {
      const details = { ...item.rule, date: item.date, endDate: null, amountMinor: -choose.amount() };
      return edit(
        random.pick([
          (it) => changeThisOne(it, item, { ...details, date: choose.day() }),
          (it) => changeThisAndFuture(it, item, details),
          (it) => stopSeries(it, item.rule, plusDays(today(), 1)),
        ]),
      );
    },
  ],
  postDue: [3, aBudget, ({ edit }, budgetId) => edit((it) => postDue(it, budgetId))],
  addPot: [
    1,
    aBudget,
    ({ edit }, scopeId) =>
      edit((it) =>
        it.save('pots', { scopeId, name: 'Bike', targetMinor: 60_000, currency: 'EUR', dueDate: null }),
      ),
  ],
  deposit: [
    2,
    ({ choose }) => choose.any('pots'),
    ({ edit, choose }, { scopeId, id }) =>
      edit((it) =>
        it.save('potDeposits', {
          scopeId,
          potId: id,
          amountMinor: choose.amount(),
          currency: 'EUR',
          date: today(),
        }),
      ),
  ],
  routeShares: [
    4,
    ({ choose }) => choose.group(),
    async ({ edit, choose, phone, random }, group) => {
      const routeSteps = [
        { from: choose.day(), budgetId: random.chance(15) ? null : await choose.budgetId() },
      ];
      await edit((it) => it.save('shareRoutes', { scopeId: phone.userId, id: group.id, routeSteps }));
    },
  ],
};
