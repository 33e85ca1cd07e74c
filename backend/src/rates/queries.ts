import { unique } from '@fairpenny/core/collections';
import { plusDays, today, type Day } from '@fairpenny/core/dates';
import {
  lookUpRates,
  RATE_LOOKBACK_DAYS,
  type FoundRate,
  type Publication,
  type RateNeed,
  type RateWindow,
} from '@fairpenny/core/rates';
import { sql } from 'kysely';
import type { Database } from '../database/tables';

/** How far back a device can ask for all currencies at once. */
const ALL_CURRENCIES_DAYS = 366;

/** The window's publications, and for each pair also the last one before it and the newest. */
async function readWindow(
  db: Database,
  { currencies, since, until = 'infinity' }: Pick<RateWindow, 'since'> & Partial<RateWindow>,
): Promise<Publication[]> {
  const ofPair = sql`select date, base, quote, rate from rates where (base, quote) = (pair.base, pair.quote)`;
  const { rows } = await sql<Publication>`
    select found.* from rate_pairs as pair
    cross join lateral (
      (${ofPair} and date between ${since} and ${until})
      union (${ofPair} and date < ${since} order by date desc limit 1)
      union (${ofPair} order by date desc limit 1)
    ) as found
    where ${currencies ? sql`array[pair.base, pair.quote] && ${currencies}` : sql`true`}`.execute(db);
  return rows;
}

/** The rate for each need, in order. Null where there is none at all. */
export const findRates = (db: Database, needs: readonly RateNeed[]): Promise<(FoundRate | null)[]> =>
  lookUpRates(needs, (window) => readWindow(db, window));

export function publicationsSince(db: Database, since: Day, currencies?: string[]): Promise<Publication[]> {
  const earliest = plusDays(today(), -ALL_CURRENCIES_DAYS);
  return readWindow(db, { currencies, since: currencies || since > earliest ? since : earliest });
}

/** A day's rates from one currency into each other that has one, dated by their publication. */
export async function ratesOfDay(db: Database, day: Day, base: string): Promise<Publication[]> {
  const pairs = await db.selectFrom('ratePairs').selectAll().execute();
  const quotes = unique(pairs.flatMap((pair) => [pair.base, pair.quote]))
    .filter((quote) => quote !== base)
    .sort();
  const rates = await findRates(
    db,
    quotes.map((to) => ({ from: base, to, day })),
  );
  const earliest = plusDays(day, -RATE_LOOKBACK_DAYS);
  return quotes.flatMap((quote, index) => {
    const found = rates[index];
    return found && found.date >= earliest && found.date <= day
      ? { date: found.date, base, quote, rate: found.rate }
      : [];
  });
}

/** Every expense whose rate is an estimate, with the rate that it waits for. */
export async function listEstimates(db: Database): Promise<(RateNeed & { scopeId: string; id: string })[]> {
  return db
    .selectFrom('syncedRows')
    .select([
      'scopeId',
      'id',
      sql<string>`data ->> 'currency'`.as('from'),
      sql<string>`data ->> 'groupCurrency'`.as('to'),
      sql<string>`data ->> 'date'`.as('day'),
    ])
    .where(sql<boolean>`table_name = 'expenses' and data ->> 'rateKind' = 'estimated'`)
    .where(sql<boolean>`data ->> 'deleted' = 'false'`)
    .execute();
}
