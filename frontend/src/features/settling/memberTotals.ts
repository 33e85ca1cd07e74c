import { groupBy } from '@fairpenny/core/collections';
import { sumMinor } from '@fairpenny/core/money';
import { totalsOf, type MemberTotals } from '@fairpenny/core/settling';
import { changesTo, live, type RowChange } from '@fairpenny/core/sync';
import type { Db } from '../../shared/database/open';
import type { Deriver } from '../../shared/store/store';

const SUMS = ['paidMinor', 'shareMinor', 'sentMinor', 'receivedMinor'] as const;

export const noTotals = (memberId: string): MemberTotals => ({
  memberId,
  paidMinor: 0,
  shareMinor: 0,
  sentMinor: 0,
  receivedMinor: 0,
});

export function readTotals(db: Db, groupId: string): Promise<MemberTotals[]> {
  return db
    .selectFrom('memberTotals')
    .select(['memberId', ...SUMS])
    .where('scopeId', '=', groupId)
    .execute();
}

export function totalsAt(state: 'before' | 'after', changes: readonly RowChange[]): MemberTotals[] {
  return totalsOf(
    changesTo('expenses', changes).flatMap((change) => live(change[state]) ?? []),
    changesTo('payments', changes).flatMap((change) => live(change[state]) ?? []),
  );
}

export const deriveMemberTotals: Deriver = async (transaction, changes) => {
  const ledgerChanges = changes.filter(({ table }) => table === 'expenses' || table === 'payments');
  for (const [scopeId, inGroup] of groupBy(ledgerChanges, (change) => change.scopeId)) {
    const totals = new Map(
      (await readTotals(transaction.db, scopeId)).map((member) => [member.memberId, member]),
    );
    for (const [state, sign] of [
      ['before', -1],
      ['after', 1],
    ] as const) {
      for (const part of totalsAt(state, inGroup)) {
        const member = totals.get(part.memberId) ?? noTotals(part.memberId);
        for (const sum of SUMS) member[sum] = sumMinor([member[sum], sign * part[sum]]);
        totals.set(part.memberId, member);
      }
    }
    await transaction.upsert(
      'memberTotals',
      [...totals.values()].map((member) => ({ ...member, scopeId })),
    );
  }
};
