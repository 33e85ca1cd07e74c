import type { Day } from '@fairpenny/core/dates';
import type { Db } from '../../shared/database/open';

export interface RateNeed {
  from: string;
  to: string;
  day: Day;
}

export interface KnownRate {
  rate: string;
  date: Day;
  estimated: boolean;
}

/** What the device's cache gives for each need, in order. Null where it has no rate at all. */
export async function findRates(_db: Db, needs: readonly RateNeed[]): Promise<(KnownRate | null)[]> {
  return needs.map(() => null);
}
