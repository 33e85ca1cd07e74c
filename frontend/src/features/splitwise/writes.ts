import { chunk, compareText } from '@fairpenny/core/collections';
import { AppError } from '@fairpenny/core/errors';
import type { SplitwiseExpense, SplitwiseFile, SplitwisePayment } from '@fairpenny/core/imports';
import { LIMITS } from '@fairpenny/core/limits';
import type { Content } from '@fairpenny/core/tables';
import type { Edit } from '../../shared/store/edit';
import type { Store } from '../../shared/store/store';
import { heldScopeIds } from '../../shared/sync/queries';
import { createGroup } from '../groups/writes';
import { memberNameOf, planGroups, type PlannedGroup } from './plan';

const ROWS_PER_STEP = 500;

type IdOf = (name: string) => string;

export interface ImportChoices {
  name: string;
  /** The user's name in the file. */
  me: string;
}

function expenseOf(entry: SplitwiseExpense, idOf: IdOf): Content<'expenses'> {
  const { description, date, categoryId, amountMinor, currency, splitMode } = entry;
  return {
    description,
    date,
    categoryId,
    amountMinor,
    currency,
    splitMode,
    note: '',
    groupCurrency: currency,
    groupAmountMinor: amountMinor,
    rate: '1',
    rateKind: 'same',
    rateDate: null,
    payers: entry.payers.map(({ name, ...paid }) => ({
      ...paid,
      memberId: idOf(name),
      groupAmountMinor: paid.amountMinor,
    })),
    shares: entry.shares.map(({ name, ...share }) => ({ ...share, memberId: idOf(name) })),
    seriesId: null,
    imported: true,
  };
}

function paymentOf(entry: SplitwisePayment, idOf: IdOf): Content<'payments'> {
  return {
    fromMemberId: idOf(entry.from),
    toMemberId: idOf(entry.to),
    amountMinor: entry.amountMinor,
    groupCurrency: entry.currency,
    date: entry.date,
    method: 'manual',
    note: entry.description,
    basis: null,
    pinnedRates: [],
    confirmed: true,
    imported: true,
  };
}

/** The server would refuse as well, but only after the whole history had been stored and sent. */
async function checkRoomFor({ db, userId }: Edit, newGroups: number): Promise<void> {
  const scopes = (await heldScopeIds(db)).filter((scopeId) => scopeId !== userId);
  if (scopes.length + newGroups > LIMITS.scopesPerUser)
    throw new AppError('too_many_scopes', { limit: LIMITS.scopesPerUser });
}

async function startGroup(
  edit: Edit,
  { name, currency }: PlannedGroup,
  { people }: SplitwiseFile,
  me: string,
): Promise<{ groupId: string; idOf: IdOf }> {
  const { groupId, memberIds } = await createGroup(
    edit,
    {
      name,
      currency,
      type: 'other',
      openUntilRepaid: false,
      startDate: null,
      endDate: null,
      defaultSplit: null,
    },
    people.map((person) => ({
      name: memberNameOf(person, people),
      userId: person.name === me ? edit.userId : null,
    })),
  );
  const ids = new Map(people.map((person, index) => [person.name, memberIds[index]]));
  const idOf: IdOf = (person) => ids.get(person) ?? '';
  for (const person of people) {
    const gone =
      person.removed && person.name !== me && (await edit.get('members', groupId, idOf(person.name)));
    if (gone) await edit.save('members', { ...gone, active: false });
  }
  return { groupId, idOf };
}

/** Stores the whole file or nothing. Gives the ids of the new groups. */
export function importSplitwise(
  store: Store,
  file: SplitwiseFile,
  { name, me }: ImportChoices,
  onProgress?: (stored: number) => void,
): Promise<string[]> {
  return store.edit(async (edit) => {
    const planned = planGroups(file, name);
    await checkRoomFor(edit, planned.length);
    const groupIds: string[] = [];
    let stored = 0;
    for (const group of planned) {
      const { groupId, idOf } = await startGroup(edit, group, file, me);
      groupIds.push(groupId);
      for (const entries of chunk(group.entries, ROWS_PER_STEP)) {
        // Rows that are saved together are listed by id, so sorted ids keep each day's rows in the file's order.
        const ids = entries.map(() => edit.newId()).sort(compareText);
        const rows = entries.map((entry, index) => ({ entry, key: { scopeId: groupId, id: ids[index] } }));
        await edit.saveAll(
          'expenses',
          rows.flatMap(({ entry, key }) =>
            entry.kind === 'expense' ? { ...key, ...expenseOf(entry, idOf) } : [],
          ),
        );
        await edit.saveAll(
          'payments',
          rows.flatMap(({ entry, key }) =>
            entry.kind === 'payment' ? { ...key, ...paymentOf(entry, idOf) } : [],
          ),
        );
        stored += entries.length;
        onProgress?.(stored);
      }
    }
    return groupIds;
  });
}
