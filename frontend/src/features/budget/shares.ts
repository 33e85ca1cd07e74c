// The user's shares in their own budget. They follow from the groups' expenses, and are never sent to the server.
import {
  convertAll,
  SHARED_FIELDS,
  shareIdOf,
  sharesIn,
  UNSETTLED_RATES,
  type Sharer,
} from '@fairpenny/core/budgeting';
import { groupBy } from '@fairpenny/core/collections';
import { changesTo, live, type RowChange } from '@fairpenny/core/sync';
import type { Row } from '@fairpenny/core/tables';
import { sql } from 'kysely';
import type { Db } from '../../shared/database/open';
import type { Deriver, Store } from '../../shared/store/store';
import type { RowKey, Transaction } from '../../shared/store/transaction';
import { findRates } from '../rates/lookup';
import { expensesHeardOf, standInsFor, UNSENT_MARK } from './unsentShares';

async function readSharer(transaction: Transaction, groupId: string): Promise<Sharer | undefined> {
  const { db, userId } = transaction;
  const place = await db
    .selectFrom('members')
    .innerJoin('groups', 'groups.scopeId', 'members.scopeId')
    .leftJoin('shareRoutes', (join) =>
      join.onRef('shareRoutes.id', '=', 'groups.id').on('shareRoutes.deleted', '=', false),
    )
    .select(['members.id as memberId', 'groups.name as groupName', 'routeSteps'])
    .where('members.scopeId', '=', groupId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!place) return undefined;
  const { routeSteps } = place;
  if (!routeSteps) return { ...place, userId, routeSteps: [], householdIds: new Set(), leftBehind: [] };

  const households = await db.selectFrom('households').select('id').where('deleted', '=', false).execute();
  const leftBehind = await db
    .selectFrom('sharesLeftBehind')
    .selectAll()
    .where((where) => where.and({ groupId, deleted: false }))
    .execute();
  return { ...place, userId, routeSteps, householdIds: new Set(households.map(({ id }) => id)), leftBehind };
}

function readDerivedKeys({ db, userId }: Transaction, groupId: string): Promise<RowKey[]> {
  const ofGroup = db
    .selectFrom('transactions')
    .select(['scopeId', 'id'])
    .where(sql<boolean>`share is not null and share ->> 'groupId' = ${groupId}`);
  return ofGroup
    .where('scopeId', '=', userId)
    .whereRef('id', '=', 'sourceRef')
    .unionAll(
      ofGroup
        .where('scopeId', 'in', db.selectFrom('households').select('households.id'))
        .whereRef('id', '!=', 'sourceRef'),
    )
    .execute();
}

/** Wherever the device may have put a share. */
const keysOf = (id: string, { userId, householdIds }: Sharer): RowKey[] => [
  { scopeId: userId, id },
  ...[...householdIds].map((scopeId) => ({ scopeId, id: id + UNSENT_MARK })),
];

/** Without `only`, all of the group's shares are derived afresh. */
async function deriveGroup(
  transaction: Transaction,
  groupId: string,
  only?: RowChange<'expenses'>[],
): Promise<void> {
  const { db, userId } = transaction;
  const [profile, sharer] = [
    await transaction.get('profiles', userId, userId),
    await readSharer(transaction, groupId),
  ];
  let shares: Row<'transactions'>[] = [];
  let earlier = only ? [] : await readDerivedKeys(transaction, groupId);
  if (profile && sharer) {
    const expenses = only
      ? [...new Map(only.map(({ before, after }) => [(after ?? before)?.id, after])).values()].flatMap(
          (last) => last ?? [],
        )
      : await db.selectFrom('expenses').select(SHARED_FIELDS).where('scopeId', '=', groupId).execute();
    const target = { budgetId: userId, currency: profile.baseCurrency, payerId: null };
    const own = await sharesIn(target, sharer, expenses, (needs) => findRates(db, needs));
    shares = own.concat(await standInsFor(transaction, sharer, expenses));
    if (only)
      earlier = only.flatMap(({ before }) =>
        before ? keysOf(shareIdOf(groupId, before.id, sharer.memberId), sharer) : [],
      );
  }
  const current = new Set(shares.map(({ scopeId, id }) => scopeId + id));
  await transaction.discard(
    'transactions',
    earlier.filter(({ scopeId, id }) => !current.has(scopeId + id)),
  );
  await transaction.put('transactions', shares);
}

/** The groups in which a change may have moved every share. */
async function groupsToRedo(
  { db, userId }: Transaction,
  changes: readonly RowChange[],
): Promise<Set<string>> {
  const touched = [
    ...changesTo('groups', changes).filter(({ before, after }) => before?.name !== after?.name),
    ...changesTo('members', changes).filter(
      ({ before, after }) => (before?.userId === userId) !== (after?.userId === userId),
    ),
  ];
  const groupIds = [
    ...touched.map((change) => change.scopeId),
    ...changesTo('shareRoutes', changes).flatMap(({ before, after }) => (after ?? before)?.id ?? []),
    ...changesTo('sharesLeftBehind', changes).flatMap(
      ({ before, after }) => (after ?? before)?.groupId ?? [],
    ),
  ];
  const idsOf = async (table: 'groups' | 'shareRoutes'): Promise<string[]> =>
    (await db.selectFrom(table).select('id').execute()).map(({ id }) => id);
  if (
    changesTo('profiles', changes).some(({ before, after }) => before?.baseCurrency !== after?.baseCurrency)
  )
    groupIds.push(...(await idsOf('groups')));
  if (changesTo('households', changes).some(({ before, after }) => !live(before) !== !live(after)))
    groupIds.push(...(await idsOf('shareRoutes')));
  return new Set(groupIds);
}

export const deriveShares: Deriver = async (transaction, changes) => {
  const redone = await groupsToRedo(transaction, changes);
  for (const groupId of redone) await deriveGroup(transaction, groupId);
  const touched = changesTo('expenses', changes).concat(await expensesHeardOf(transaction, changes));
  for (const [groupId, inGroup] of groupBy(touched, (change) => change.scopeId)) {
    if (!redone.has(groupId)) await deriveGroup(transaction, groupId, inGroup);
  }
};

export function readSharesAwaitingRates(db: Db, userId: string): Promise<Row<'transactions'>[]> {
  return db
    .selectFrom('transactions')
    .selectAll()
    .where('scopeId', '=', userId)
    .where('rateKind', '!=', sql.lit('same'))
    .where('rateKind', 'in', UNSETTLED_RATES)
    .whereRef('id', '=', 'sourceRef')
    .execute();
}

/** The rate cache is no synced table, so the deriver does not hear of it. */
export function applyCachedRates(store: Store): Promise<void> {
  return store.transact(async (transaction) => {
    const { db, userId } = transaction;
    const profile = await transaction.get('profiles', userId, userId);
    if (!profile) return;
    const waiting = await readSharesAwaitingRates(db, userId);
    await transaction.put(
      'transactions',
      await convertAll(waiting, profile.baseCurrency, (needs) => findRates(db, needs)),
    );
  });
}
