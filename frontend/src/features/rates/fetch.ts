import { CURRENCIES_PER_REQUEST } from '@fairpenny/core/api/rates';
import { chunk } from '@fairpenny/core/collections';
import { dayOf, plusDays, type Day } from '@fairpenny/core/dates';
import { indexRates, windowOf, type Publication } from '@fairpenny/core/rates';
import type { Api } from '../../shared/api/api';
import type { Store } from '../../shared/store/store';
import type { Transaction } from '../../shared/store/transaction';
import { findRates, type RateNeed } from './lookup';

type Caller = Pick<Api, 'call'>;

/** Long enough to enter a whole trip on the flight home. */
const RECENT_DAYS = 35;

/** `run` is one pair's publications, oldest first. Nothing is written unless it holds news. */
async function cacheRun(transaction: Transaction, run: readonly Publication[]): Promise<void> {
  const { base, quote, date: first } = run[0] as Publication;
  const cached = await transaction.db
    .selectFrom('rates')
    .select(['date', 'rate'])
    .where((where) => where.and({ base, quote }))
    .where('date', '>=', first)
    .execute();
  const held = new Map(cached.map(({ date, rate }) => [date, rate]));
  // Older rates that the run does not join up with must go, or the gap would pass for days without a rate.
  if (!held.has(first)) {
    await transaction.db
      .deleteFrom('rates')
      .where((where) => where.and({ base, quote }))
      .where('date', '<', first)
      .execute();
  }
  await transaction.upsert(
    'rates',
    run.filter(({ date, rate }) => held.get(date) !== rate),
  );
}

async function download(
  store: Store,
  api: Caller,
  params: { since: Day; currencies?: string },
): Promise<void> {
  const publications = await api.call<Publication[]>({ url: '/rates/published', params });
  await store.transact(async (transaction) => {
    for (const run of indexRates(publications).byPair.values()) await cacheRun(transaction, run);
  });
}

/** Caches what the server has for those needs that are not final yet. Rejects when it cannot be reached. */
export async function fetchRates(store: Store, api: Caller, needs: readonly RateNeed[]): Promise<void> {
  const known = await findRates(store.db, needs);
  const open = windowOf(needs.filter((_, index) => known[index]?.estimated !== false));
  if (!open) return;
  for (const currencies of chunk(open.currencies, CURRENCIES_PER_REQUEST))
    await download(store, api, { since: open.since, currencies: currencies.join() });
}

/** Caches the recent rates of every currency, ahead of the day on which there is no signal. */
export async function fetchRecentRates(store: Store, api: Caller): Promise<void> {
  const recent = plusDays(dayOf(store.now()), -RECENT_DAYS);
  const { newest } = await store.db
    .selectFrom('rates')
    .select(({ fn }) => fn.max<Day | null>('date').as('newest'))
    .executeTakeFirstOrThrow();
  await download(store, api, { since: newest && newest < recent ? newest : recent });
}
