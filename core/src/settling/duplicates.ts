import { groupBy } from '../collections';
import { daysBetween, type Day } from '../dates';
import { byCreation } from './order';
import type { Recorded, Transfer } from './types';

const MAX_DAYS_APART = 3;

type RecordedPayment = Transfer & Recorded & { date: Day; createdBy: string | null };

/**
 * Payments that two users seem each to have recorded: the later one's id, mapped to the earlier one's. A payment
 * is in one pair at most.
 */
export function likelyDuplicates(payments: readonly RecordedPayment[]): Map<string, string> {
  const lookalikes = groupBy(
    payments.filter((payment) => payment.createdBy !== null).sort(byCreation),
    (payment) => `${payment.fromMemberId}/${payment.toMemberId}/${payment.amountMinor}`,
  );

  const duplicates = new Map<string, string>();
  for (const alike of lookalikes.values()) {
    if (alike.length < 2) continue;
    const unpaired: { id: string; createdBy: string | null; dayNumber: number }[] = [];
    for (const { id, createdBy, date } of alike) {
      const dayNumber = daysBetween('1970-01-01', date);
      const earlier = unpaired.find(
        (other) => other.createdBy !== createdBy && Math.abs(other.dayNumber - dayNumber) <= MAX_DAYS_APART,
      );
      if (earlier) {
        duplicates.set(id, earlier.id);
        unpaired.splice(unpaired.indexOf(earlier), 1);
      } else {
        unpaired.push({ id, createdBy, dayNumber });
      }
    }
  }
  return duplicates;
}
