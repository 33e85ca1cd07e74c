import { plusDays, today } from '@fairpenny/core/dates';
import type { GroupCategory, Row } from '@fairpenny/core/tables';
import type { Transact } from '../../backend/src/sync/transact';
import { recordPayment } from '../../frontend/src/features/settling/writes';
import { expenseDraft, groupOf, type GroupHandle } from '../drafts';
import type { Device } from '../headlessDevice';
import { editOn } from './backdated';

type People = Record<'mara' | 'jonas' | 'priya', Device>;

export interface SampleGroups extends People {
  trip: GroupHandle;
  flat: GroupHandle;
  expenses: Row<'expenses'>[];
}

type Entry = [
  daysAgo: number,
  description: string,
  category: GroupCategory,
  amountMinor: number,
  payer: number,
  currency?: 'JPY',
];

const TRIP: Entry[] = [
  [24, 'Rail passes', 'transport', 124_000, 0],
  [14, 'Guesthouse in Asakusa', 'lodging', 86_400, 1, 'JPY'],
  [13, 'Ramen after landing', 'dining', 4_920, 2, 'JPY'],
  [12, 'Digital art museum', 'entertainment', 15_200, 0, 'JPY'],
  [11, 'Snacks for the train', 'groceries', 2_340, 3, 'JPY'],
  [10, 'Ryokan with hot spring', 'lodging', 112_000, 2, 'JPY'],
  [8, 'Bike hire in Kyoto', 'transport', 6_000, 3, 'JPY'],
  [7, 'Tea ceremony', 'entertainment', 14_000, 1, 'JPY'],
  [5, 'Izakaya night', 'dining', 18_760, 0, 'JPY'],
  [4, 'Taxi from the airport', 'transport', 5_840, 1],
];

const FLAT: Entry[] = [
  [40, 'Electricity', 'utilities', 9_600, 2],
  [33, 'Weekly shop', 'groceries', 7_418, 0],
  [27, 'New kettle', 'household', 3_499, 1],
  [19, 'Internet', 'utilities', 3_995, 2],
  [9, 'Electricity', 'utilities', 9_600, 2],
  [3, 'Weekly shop', 'groceries', 8_263, 1],
  [2, 'Washing powder and bin bags', 'household', 1_785, 0],
  [1, 'Pizza night', 'dining', 4_150, 2],
];

/** Before the first expense. Each sync puts a device's clock right again. */
const FOUNDED_MS_AGO = 45 * 86_400_000;

const daysAgo = (days: number): string => plusDays(today(), -days);

async function enter(
  group: GroupHandle,
  devices: [Device, ...Device[]],
  entries: Entry[],
): Promise<Row<'expenses'>[]> {
  const expenses = [];
  for (const [days, description, categoryId, amountMinor, payer, currency] of entries) {
    const conversion = currency && ({ currency, rate: '0.00612', rateKind: 'typed' } as const);
    const draft = expenseDraft(group, amountMinor, {
      description,
      categoryId,
      date: daysAgo(days),
      paidBy: group.memberIds[payer],
      ...conversion,
    });
    expenses.push(
      await editOn((devices[payer] ?? devices[0]).store, draft.date, (edit) => edit.save('expenses', draft)),
    );
  }
  return expenses;
}

async function setIban({ store, userId }: Device, iban: string): Promise<void> {
  await store.edit(async (edit) => {
    const profile = await edit.get('profiles', userId, userId);
    if (profile) await edit.save('profiles', { ...profile, iban });
  });
}

export async function addGroups(transact: Transact, people: People): Promise<SampleGroups> {
  const users: [Device, Device, Device] = [people.mara, people.jonas, people.priya];
  people.mara.store.clockOffset = -FOUNDED_MS_AGO;
  const trip = await groupOf(transact, [...users, 'Tomás'], {
    name: 'Japan',
    type: 'trip',
    startDate: daysAgo(14),
    endDate: daysAgo(4),
  });
  people.mara.store.clockOffset = -FOUNDED_MS_AGO;
  const flat = await groupOf(transact, users, {
    name: 'Linden Street',
    type: 'housemates',
    openUntilRepaid: true,
  });
  const expenses = [...(await enter(trip, users, TRIP)), ...(await enter(flat, users, FLAT))];

  const [toMemberId = '', , , fromMemberId = ''] = trip.memberIds;
  await recordPayment(people.mara.store, trip, {
    fromMemberId,
    toMemberId,
    amountMinor: 30_000,
    date: daysAgo(2),
  });
  // Valid checksums at a bank code that does not exist, so a scanned sample QR cannot move money.
  await setIban(people.mara, 'DE19999999990000123456');
  await setIban(people.priya, 'DE63999999990000654321');
  return { ...people, trip, flat, expenses };
}
