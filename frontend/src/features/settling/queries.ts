import {
  directDebts,
  likelyDuplicates,
  planBasis,
  steadyPlan,
  type Transfer,
} from '@fairpenny/core/settling';
import type { Row } from '@fairpenny/core/tables';
import type { Db } from '../../shared/database/open';
import { useRead, type Loading } from '../../shared/store/hooks';
import { readGroups, type Group } from '../groups/queries';
import { readTotals } from './memberTotals';

export type Payment = Row<'payments'>;

/** Duplicates are noticed when they are made, so only the latest payments need comparing. */
const PAYMENTS_COMPARED = 200;

const paymentsOf = (db: Db, groupId: string) =>
  db.selectFrom('payments').selectAll().where('scopeId', '=', groupId).where('deleted', '=', false);

/** The user's own lines come first, and the rest in the order of the members. */
export function usePlan(groupId: string): Loading<Transfer[]> {
  return useRead(['plan', groupId], async (db, userId) => {
    const totals = await readTotals(db, groupId);
    const plan = steadyPlan(
      totals,
      await paymentsOf(db, groupId).where('basis', '=', planBasis(totals)).execute(),
    );
    const members = await db
      .selectFrom('members')
      .select(['id', 'userId'])
      .where('scopeId', '=', groupId)
      .orderBy('position')
      .orderBy('id')
      .execute();
    const myId = members.find((member) => member.userId === userId)?.id;
    const isMine = (line: Transfer): number => Number(line.fromMemberId === myId || line.toMemberId === myId);
    const rank = (memberId: string): number => members.findIndex((member) => member.id === memberId);
    return plan.sort(
      (a, b) =>
        isMine(b) - isMine(a) ||
        rank(a.fromMemberId) - rank(b.fromMemberId) ||
        rank(a.toMemberId) - rank(b.toMemberId),
    );
  });
}

export function useDirectDebts(groupId: string): Loading<Transfer[]> {
  return useRead(['directDebts', groupId], async (db) => {
    const expenses = await db
      .selectFrom('expenses')
      .select(['payers', 'shares'])
      .where('scopeId', '=', groupId)
      .where('deleted', '=', false)
      .execute();
    return directDebts(expenses, await paymentsOf(db, groupId).execute());
  });
}

/** Payments that both sides seem to have recorded, and that nobody has confirmed as separate. */
export function useLikelyDuplicates(groupId: string): Payment[] {
  const { data } = useRead(['likelyDuplicates', groupId], async (db) => {
    const payments = await paymentsOf(db, groupId).orderBy('date', 'desc').limit(PAYMENTS_COMPARED).execute();
    const duplicates = likelyDuplicates(payments);
    return payments.filter((payment) => duplicates.has(payment.id) && !payment.confirmed);
  });
  return data ?? [];
}

export function usePayment(
  groupId: string,
  paymentId: string,
): Loading<{ group: Group; payment: Payment } | null> {
  return useRead(['payment', groupId, paymentId], async (db, userId) => {
    const [group] = await readGroups(db, userId, groupId);
    const payment = await db
      .selectFrom('payments')
      .selectAll()
      .where('scopeId', '=', groupId)
      .where('id', '=', paymentId)
      .executeTakeFirst();
    return group && payment ? { group, payment } : null;
  });
}
