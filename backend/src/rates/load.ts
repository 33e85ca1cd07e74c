import { groupBy } from '@fairpenny/core/collections';
import { readRatesFile } from '@fairpenny/core/imports';
import type { Publication } from '@fairpenny/core/rates';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { Services } from '../services';
import { finaliseEstimates } from './estimates';

async function readSource(
  { readRatesSource, log }: Services,
  address: string,
  index: number,
): Promise<Publication[]> {
  try {
    return await readRatesFile(await readRatesSource(address));
  } catch (error) {
    // Named by its place in the list, since an address may hold a key.
    log.error(`Could not read entry ${index + 1} of RATES_SOURCES: ${(error as Error).message}`);
    return [];
  }
}

/** Writes only what is new or corrected. Where publications disagree about a day, the later one counts. */
async function storePair(db: Database, publications: Publication[]): Promise<void> {
  const { base, quote } = publications[0] as Publication;
  const byDay = new Map(publications.map(({ date, rate }) => [date, rate]));
  await db
    .insertInto('ratePairs')
    .values({ base, quote })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await sql`
    insert into rates (base, quote, date, rate)
    select ${base}, ${quote}, date, rate from (
      select * from unnest(${[...byDay.keys()]}::date[], ${[...byDay.values()]}::text[]) as given (date, rate)
      except select date, rate from rates where base = ${base} and quote = ${quote}
    ) as news
    order by date
    on conflict (base, quote, date) do update set rate = excluded.rate`.execute(db);
}

async function loadSources(services: Services): Promise<void> {
  const { db, settings } = services;
  const files = await Promise.all(
    settings.ratesSources.map((address, index) => readSource(services, address, index)),
  );
  // One transaction, so that nobody takes a day that is still being stored for one without a publication.
  await db.transaction().execute(async (transaction) => {
    await sql`lock table rate_pairs in exclusive mode`.execute(transaction);
    for (const pair of groupBy(files.flat(), ({ base, quote }) => base + quote).values())
      await storePair(transaction, pair);
  });
}

const firstLoads = new WeakMap<Services, Promise<unknown>>();

/** Resolves once this process has tried its sources, so that a fresh server does not answer "no rates". */
export async function untilFirstLoad(services: Services): Promise<void> {
  await firstLoads.get(services);
}

export async function refreshRates(services: Services): Promise<void> {
  const loading = loadSources(services);
  if (!firstLoads.has(services)) {
    firstLoads.set(services, Promise.allSettled([loading]));
    if (services.settings.ratesSources.length === 0)
      services.log.warn(
        'RATES_SOURCES is not set, so no exchange rates are loaded and people must type them',
      );
  }
  await loading;
  await finaliseEstimates(services);
}
