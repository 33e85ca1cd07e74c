import { negate, sumMinor } from '../money';
import { byMember } from './order';
import type { Balance, SharedCost, Transfer } from './types';

export interface MemberTotals {
  memberId: string;
  paidMinor: number;
  shareMinor: number;
  sentMinor: number;
  receivedMinor: number;
}

/** Positive when the member is owed money. */
export function balanceOf(totals: Omit<MemberTotals, 'memberId'>): number {
  return sumMinor([
    totals.paidMinor,
    negate(totals.shareMinor),
    totals.sentMinor,
    negate(totals.receivedMinor),
  ]);
}

export function balancesOf(totals: readonly MemberTotals[]): Balance[] {
  return totals.map((member) => ({ memberId: member.memberId, amountMinor: balanceOf(member) }));
}

/** The totals of every member that the rows name, in order of id. Pass no deleted rows. */
export function totalsOf(expenses: readonly SharedCost[], payments: readonly Transfer[]): MemberTotals[] {
  const members = new Map<string, MemberTotals>();

  function add(memberId: string, total: Exclude<keyof MemberTotals, 'memberId'>, amountMinor: number): void {
    let member = members.get(memberId);
    if (!member) {
      member = { memberId, paidMinor: 0, shareMinor: 0, sentMinor: 0, receivedMinor: 0 };
      members.set(memberId, member);
    }
    member[total] = sumMinor([member[total], amountMinor]);
  }

  for (const { payers, shares } of expenses) {
    for (const payer of payers) add(payer.memberId, 'paidMinor', payer.groupAmountMinor);
    for (const share of shares) add(share.memberId, 'shareMinor', share.amountMinor);
  }
  for (const payment of payments) {
    add(payment.fromMemberId, 'sentMinor', payment.amountMinor);
    add(payment.toMemberId, 'receivedMinor', payment.amountMinor);
  }
  return [...members.values()].sort(byMember);
}
