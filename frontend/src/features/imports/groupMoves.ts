import { convertAll } from '@fairpenny/core/budgeting';
import { plusDays } from '@fairpenny/core/dates';
import { MATCH_DAYS, type GroupMove, type Period } from '@fairpenny/core/preview';
import { sql } from 'kysely';
import type { Db } from '../../shared/database/open';
import { findRates } from '../rates/lookup';

/** A user's place in a group. */
interface Place {
  scopeId: string;
  memberId: string;
  groupName: string;
}

async function expensesPaid(db: Db, place: Place, { from, to }: Period): Promise<GroupMove[]> {
  const { scopeId, memberId, groupName } = place;
  const expenses = await db
    .selectFrom('expenses')
    .select(['date', 'description', 'currency', 'groupCurrency', 'rateKind', 'payers'])
    .where((where) => where.and({ scopeId, deleted: false }))
    .where((where) => where.between('date', from, to))
    .where(sql<boolean>`instr(payers, ${memberId})`)
    .execute();

  return expenses.flatMap(({ date, description, currency, groupCurrency, rateKind, payers }): GroupMove[] => {
    const paid = payers.find((payer) => payer.memberId === memberId);
    if (!paid) return [];
    const amounts = [{ amountMinor: -paid.amountMinor, currency, converted: false }];
    if (currency !== groupCurrency) {
      const converted = rateKind !== 'charged';
      amounts.push({ amountMinor: -paid.groupAmountMinor, currency: groupCurrency, converted });
    }
    return [{ kind: 'expense', groupName, label: description, date, amounts }];
  });
}

async function repayments(db: Db, place: Place, { from, to }: Period): Promise<GroupMove[]> {
  const { scopeId, memberId, groupName } = place;
  const [payments, members] = await Promise.all([
    db
      .selectFrom('payments')
      .select(['date', 'fromMemberId', 'toMemberId', 'amountMinor', 'groupCurrency'])
      .where((where) => where.and({ scopeId, deleted: false }))
      .where((where) => where.between('date', from, to))
      .where((where) => where.or({ fromMemberId: memberId, toMemberId: memberId }))
      .execute(),
    db.selectFrom('members').select(['id', 'name']).where('scopeId', '=', scopeId).execute(),
  ]);

  return payments.map(({ date, fromMemberId, toMemberId, amountMinor, groupCurrency }) => {
    const sent = fromMemberId === memberId;
    return {
      kind: sent ? 'sent' : 'received',
      groupName,
      label: members.find(({ id }) => id === (sent ? toMemberId : fromMemberId))?.name ?? '',
      date,
      amounts: [
        { amountMinor: sent ? -amountMinor : amountMinor, currency: groupCurrency, converted: false },
      ],
    };
  });
}

/** What these users paid and got back around a period. Deleted groups count, since their shares stay in the budget. */
export async function readGroupMoves(
  db: Db,
  userIds: readonly string[],
  period: Period,
  budgetCurrency: string,
): Promise<GroupMove[]> {
  const around = { from: plusDays(period.from, -MATCH_DAYS), to: plusDays(period.to, MATCH_DAYS) };
  const places = await db
    .selectFrom('members')
    .innerJoin('groups', 'groups.scopeId', 'members.scopeId')
    .select(['members.scopeId', 'members.id as memberId', 'groups.name as groupName'])
    .where('members.userId', 'in', userIds)
    .execute();
  const reads = places.flatMap((place) => [expensesPaid(db, place, around), repayments(db, place, around)]);
  const moves = (await Promise.all(reads)).flat();

  // A card bills in its own currency, whichever the group counts in.
  const foreign = moves.flatMap(({ date, amounts }) =>
    amounts[0] && amounts.every(({ currency }) => currency !== budgetCurrency)
      ? { ...amounts[0], date, amounts }
      : [],
  );
  for (const billed of await convertAll(foreign, budgetCurrency, (needs) => findRates(db, needs))) {
    if (billed.rate)
      billed.amounts.push({ amountMinor: billed.convertedMinor, currency: budgetCurrency, converted: true });
  }
  return moves;
}
