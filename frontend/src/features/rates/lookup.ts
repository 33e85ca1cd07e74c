import {
  CROSS_CURRENCY,
  lookUpRates,
  type FoundRate,
  type Publication,
  type RateNeed,
  type RateWindow,
} from '@fairpenny/core/rates';
import type { Db } from '../../shared/database/open';

export type { RateNeed };
export type KnownRate = FoundRate;

function readWindow(db: Db, { currencies, since, until }: RateWindow): Promise<Publication[]> {
  const codes = [...currencies, CROSS_CURRENCY];
  const pairs = db
    .selectFrom('rates')
    .select(['base', 'quote', 'rate'])
    .where('base', 'in', codes)
    .where('quote', 'in', codes);
  // SQLite takes the other columns from the row that has the maximum.
  const newest = pairs.select(({ fn }) => fn.max('date').as('date')).groupBy(['base', 'quote']);
  return pairs.select('date').where('date', '>=', since).where('date', '<=', until).union(newest).execute();
}

/** What the device's cache gives for each need, in order. Null where it has no rate at all. */
export const findRates = (db: Db, needs: readonly RateNeed[]): Promise<(KnownRate | null)[]> =>
  lookUpRates(needs, (window) => readWindow(db, window));
