import { today } from '@fairpenny/core/dates';
import { divideExpense, type SplitPart } from '@fairpenny/core/splitting';
import type { Content } from '@fairpenny/core/tables';
import { createGroup } from '../frontend/src/features/groups/writes';
import type { Draft } from '../frontend/src/shared/store/edit';
import { admit } from '../backend/src/groups/admit';
import type { Transact } from '../backend/src/sync/transact';
import type { Device } from './headlessDevice';

export interface GroupHandle {
  id: string;
  currency: string;
  /** In the order of the people that the group was made with. */
  memberIds: string[];
}

/** A group of users and placeholders, made by the first person, and synced to every device named. */
export async function groupOf(
  transact: Transact,
  people: [Device, ...(Device | string)[]],
  content: Partial<Content<'groups'>> = {},
): Promise<GroupHandle> {
  const [creator] = people;
  const group = {
    name: 'Lisbon',
    type: 'other',
    currency: 'EUR',
    openUntilRepaid: false,
    startDate: null,
    endDate: null,
    defaultSplit: null,
    ...content,
  } as const;
  const places = people.map((person) => ({
    name: typeof person === 'string' ? person : person.displayName,
    userId: person === creator ? creator.userId : null,
  }));
  const { groupId, memberIds } = await creator.store.edit((edit) => createGroup(edit, group, places));
  await creator.sync();

  await transact(async (work) => {
    for (const place of await work.list('members', groupId, { userId: null })) {
      const person = people[place.position];
      if (typeof person === 'object') await work.put('members', await admit(work, place, person.userId));
    }
  });
  for (const person of people) if (typeof person === 'object') await person.sync();
  return { id: groupId, currency: group.currency, memberIds };
}

type ExpenseDetails = Partial<Omit<Content<'expenses'>, 'shares' | 'payers'>> & {
  paidBy?: string;
  shares?: SplitPart[];
};

/** Unless `details` say otherwise: paid today by the first member, and split equally among all. */
export function expenseDraft(
  group: GroupHandle,
  amountMinor: number,
  { paidBy = group.memberIds[0] ?? '', ...details }: ExpenseDetails = {},
): Draft<'expenses'> {
  const terms = {
    scopeId: group.id,
    description: 'Dinner',
    note: '',
    date: today(),
    categoryId: 'general',
    amountMinor,
    currency: group.currency,
    groupCurrency: group.currency,
    rate: '1',
    rateKind: 'same',
    rateDate: null,
    splitMode: 'equal',
    payers: [{ memberId: paidBy, amountMinor }],
    shares: group.memberIds.map((memberId) => ({ memberId, value: '1' })),
    seriesId: null,
    imported: false,
    ...details,
  } as const;
  return { ...terms, ...divideExpense(terms) };
}
