import { FIRST_DAY, monthOf, STARTING_IDS, stepMonth } from '@fairpenny/core/budgeting';
import { plusDays, plusMonths, today, type Day } from '@fairpenny/core/dates';
import type { StartingCategory } from '@fairpenny/core/tables';
import { requireBudget } from '../../frontend/src/features/budget/budgets';
import { setLimit } from '../../frontend/src/features/budget/categoryWrites';
import { savePot, type PotDetails } from '../../frontend/src/features/budget/pots';
import { addRule } from '../../frontend/src/features/budget/repeatingWrites';
import { addTransactions, type NewTransaction } from '../../frontend/src/features/budget/writes';
import { addPeople } from '../../frontend/src/features/groups/writes';
import { createHousehold, routeShares } from '../../frontend/src/features/households/writes';
import type { Device } from '../headlessDevice';
import type { SampleGroups } from './groups';
import { editOn } from './backdated';

const MONTHS_BACK = 3;

interface Life {
  monthly: [
    dayOfMonth: number,
    description: string,
    category: StartingCategory,
    amountMinor: number,
    joint?: true,
  ][];
  habits: [everyDays: number, description: string, category: StartingCategory, usualMinor: number][];
  limits?: [category: StartingCategory, limitMinor: number][];
  pots?: PotDetails[];
}

/** Amounts vary by up to a quarter, the same way on every run. */
function purchasesSince(
  start: Day,
  [everyDays, description, category, usualMinor]: Life['habits'][number],
): NewTransaction[] {
  const purchases: NewTransaction[] = [];
  for (let date = plusDays(today(), -(everyDays % 4)); date >= start; date = plusDays(date, -everyDays)) {
    const percent = 75 + (((purchases.length + everyDays) * 37) % 51);
    purchases.push({
      date,
      description,
      categoryId: STARTING_IDS[category],
      amountMinor: -Math.round((usualMinor * percent) / 100),
    });
  }
  return purchases;
}

async function enter(
  { store }: Device,
  budgetId: string,
  { monthly, habits, limits = [], pots = [] }: Life,
): Promise<void> {
  const first = stepMonth(monthOf(today(), 1), -MONTHS_BACK);
  await editOn(store, first.from, async (edit) => {
    const budget = await requireBudget(edit, budgetId);
    for (const [category, limitMinor] of limits)
      await setLimit(edit, budgetId, STARTING_IDS[category], first.key, limitMinor);
    for (const [dayOfMonth, description, category, amountMinor, joint] of monthly) {
      await addRule(edit, budgetId, {
        description,
        amountMinor,
        currency: budget.currency,
        categoryId: STARTING_IDS[category],
        isTransfer: false,
        payerId: joint ? null : budget.myMemberId,
        date: plusDays(first.from, dayOfMonth - 1),
        frequency: 'monthly',
        endDate: null,
        isSubscription: category === 'subscriptions',
      });
    }

    for (const pot of pots) await savePot(edit, budget, pot);
  });
  for (const purchase of habits.flatMap((habit) => purchasesSince(first.from, habit)))
    await editOn(store, purchase.date, (edit) => addTransactions(edit, budgetId, [purchase]));
}

export async function addBudgets({ mara, jonas, flat }: SampleGroups): Promise<void> {
  await enter(mara, mara.userId, {
    monthly: [
      [1, 'Salary', 'salary', 294_000],
      [2, 'My part of the household', 'household', -105_000],
      [1, 'Music streaming', 'subscriptions', -999],
      [18, 'Climbing gym', 'subscriptions', -5_400],
      [24, 'Phone plan', 'utilities', -1_999],
    ],
    habits: [
      [4, 'Coffee and a pastry', 'dining', 640],
      [9, 'Lunch with colleagues', 'dining', 1_580],
      [13, 'Train ticket', 'transport', 2_460],
      [22, 'Bookshop', 'shopping', 2_890],
      [41, 'Pharmacy', 'health', 1_470],
    ],
    limits: [
      ['dining', 15_000],
      ['shopping', 12_000],
      ['transport', 10_000],
    ],
    pots: [{ name: 'New bike', targetMinor: 120_000, savedMinor: 45_000, dueDate: plusMonths(today(), 5) }],
  });
  await mara.store.edit((edit) =>
    addTransactions(edit, mara.userId, [
      {
        date: monthOf(today(), 1).from,
        description: 'Music streaming',
        amountMinor: -1_199,
        categoryId: STARTING_IDS.subscriptions,
      },
    ]),
  );

  const home = await mara.store.edit(async (edit) => {
    const { id } = await createHousehold(edit, { name: 'Mara & Jonas' });
    await addPeople(edit, id, [{ name: jonas.displayName, userId: jonas.userId }]);
    return id;
  });
  await enter(mara, home, {
    monthly: [
      [2, 'From Mara', 'otherIncome', 105_000],
      [3, 'Rent', 'rent', -98_000, true],
      [21, 'Home insurance', 'household', -1_850, true],
    ],
    habits: [
      [6, 'Supermarket', 'groceries', 5_870],
      [28, 'Cinema', 'entertainment', 2_700],
    ],
    limits: [
      ['groceries', 52_000],
      ['dining', 16_000],
      ['entertainment', 8_000],
      ['household', 10_000],
    ],
    pots: [
      { name: 'Summer in Norway', targetMinor: 240_000, savedMinor: 90_000, dueDate: plusMonths(today(), 6) },
      { name: 'Rainy day', targetMinor: 300_000, savedMinor: 175_000, dueDate: null },
    ],
  });
  for (const device of [mara, jonas]) await device.sync();
  await enter(jonas, home, {
    monthly: [
      [2, 'From Jonas', 'otherIncome', 105_000],
      [15, 'Film streaming', 'subscriptions', -1_399],
    ],
    habits: [
      [7, 'Farmers’ market', 'groceries', 2_640],
      [17, 'Dinner for two', 'dining', 5_900],
      [33, 'Hardware shop', 'household', 3_150],
    ],
  });
  for (const { store } of [mara, jonas])
    await store.edit((edit) => routeShares(edit, flat.id, { from: FIRST_DAY, budgetId: home }));
}
