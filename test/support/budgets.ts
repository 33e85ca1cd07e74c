import { monthOf, STARTING_IDS, totalOf } from '@fairpenny/core/budgeting';
import { today } from '@fairpenny/core/dates';
import { requireBudget } from '../../frontend/src/features/budget/budgets';
import { readEntries, readSums } from '../../frontend/src/features/budget/entries';
import { readMonth } from '../../frontend/src/features/budget/month';
import { addRule } from '../../frontend/src/features/budget/repeatingWrites';
import { addTransactions } from '../../frontend/src/features/budget/writes';
import { addPeople } from '../../frontend/src/features/groups/writes';
import { createHousehold } from '../../frontend/src/features/households/writes';

/** One budget as one device sees it: the user's own, unless another is named. */
export function budgetOn(device, id = device.userId) {
  const { store } = device;
  const read = () => requireBudget(store, id);
  return {
    read,
    add: async (...entries) =>
      store.edit((edit) =>
        addTransactions(
          edit,
          id,
          entries.map((entry) => ({ date: today(), ...entry })),
        ),
      ),
    addRule: (details) =>
      store.edit((edit) =>
        addRule(edit, id, {
          description: 'Rent',
          amountMinor: -90_000,
          currency: 'EUR',
          categoryId: STARTING_IDS.rent,
          isTransfer: false,
          payerId: null,
          date: today(),
          frequency: 'monthly',
          endDate: null,
          isSubscription: false,
          ...details,
        }),
      ),
    entries: async (filter = {}) => readEntries(store.db, await read(), filter),
    /** Over all time. */
    spent: async () => totalOf((await readSums(store.db, await read(), {})).flows).spentMinor,
    async month(day = today()) {
      const budget = await read();
      return readMonth(store.db, budget, monthOf(day, budget.monthStartDay));
    },
  };
}

export async function syncAll(...devices) {
  for (const device of [...devices, ...devices]) await device.sync();
}

/** Ana and Ben, who have a group and a household together. */
export async function couple(server) {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const group = await server.groupOf([ana, ben]);
  const household = await ana.store.edit((edit) => createHousehold(edit, { name: 'Our home' }));
  await ana.store.edit((edit) => addPeople(edit, household.id, [{ name: 'Ben', userId: ben.userId }]));
  await syncAll(ana, ben);
  return { ana, ben, group, household, home: household.id };
}
