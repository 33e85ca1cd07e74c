import { Decimal, sumMinor } from '../money';
import type { MemberTotals } from '../settling';
import { lengthOf, type Trip } from './dates';

export interface TripSummary {
  totalMinor: number;
  /** The average over the trip's days. What was booked ahead counts too. Missing without both dates. */
  perDayMinor?: number;
  /** What the trip cost each person who had a share in it, the most first. */
  shares: Pick<MemberTotals, 'memberId' | 'shareMinor'>[];
}

/** Refunds count against the cost. Repayments only move money between people, so they do not count. */
export function summarize(trip: Trip, totals: readonly MemberTotals[]): TripSummary {
  const totalMinor = sumMinor(totals.map((member) => member.shareMinor));
  const days = lengthOf(trip);
  return {
    totalMinor,
    perDayMinor: days && Number(Decimal(totalMinor).div(days).round()) + 0,
    shares: totals
      .filter((member) => member.shareMinor !== 0)
      .map(({ memberId, shareMinor }) => ({ memberId, shareMinor }))
      .sort((a, b) => b.shareMinor - a.shareMinor),
  };
}
