// The one query behind lists, totals and exports, so that they cannot disagree about what counts.
import { resolveCategory, valueOf, type Category, type Flow } from '@fairpenny/core/budgeting';
import type { Day } from '@fairpenny/core/dates';
import type { Row } from '@fairpenny/core/tables';
import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../shared/database/bulk';
import type { Db } from '../../shared/database/open';
import type { Budget } from './budgets';
import { UNSENT_MARK } from './unsentShares';

export type Entry = Row<'transactions'> & {
  category: Category | null;
  /** In the budget's currency. Null while it needs a rate. */
  valueMinor: number | null;
  /** A share that co-owners do not see like this until the next sync. */
  isUnsent: boolean;
};

/** Null asks for those without a category, or for the joint account's. */
export interface EntryFilter {
  id?: string;
  from?: Day;
  to?: Day;
  categoryId?: string | null;
  payerId?: string | null;
  /** An entry matches if its text has all the words, or if it has the amount or one of the categories. */
  search?: { words: string[]; amountMinor: number | null; categoryIds: string[] };
}

const FILED_UNDER = sql<string | null>`coalesce(filing.categoryId, entry.categoryId)`;

/** SQLite's `like` knows the cases of ASCII letters only. */
function anyCaseGlob(word: string): string {
  const classes = [...word].map((sign) =>
    sign === '^' || sign === ']' ? sign : `[${sign.toLowerCase()}${sign.toUpperCase()}]`,
  );
  return `*${classes.join('')}*`;
}

function hasWord(word: string): RawBuilder<boolean> {
  const pattern = anyCaseGlob(word);
  return sql`(entry.description glob ${pattern} or (entry.note != '' and entry.note glob ${pattern})
    or (entry.share is not null and entry.share ->> 'groupName' glob ${pattern}))`;
}

function idsCountingAs({ categories }: Budget, wanted: readonly string[]): string[] {
  return [...categories.keys()].filter((id) => wanted.includes(resolveCategory(categories, id)?.id ?? ''));
}

function selectEntries(db: Db, budget: Budget, { id, from, to, categoryId, payerId, search }: EntryFilter) {
  let query = db
    .selectFrom('transactions as entry')
    .leftJoin('shareFilings as filing', (join) =>
      join
        .onRef('filing.scopeId', '=', 'entry.scopeId')
        .onRef('filing.id', '=', 'entry.sourceRef')
        .on('filing.deleted', '=', false),
    )
    .where('entry.scopeId', '=', budget.id);
  if (budget.household)
    query = query.where(
      sql<boolean>`(entry.source != 'group' or not exists (
        select 1 from transactions where scopeId = entry.scopeId and id = entry.id || ${UNSENT_MARK}))`,
    );
  if (id) return query.where('entry.id', 'in', [id, id + UNSENT_MARK]);

  // A posting that a person has edited is never retracted, and yet a charge may have taken its place.
  query = query.where('entry.deleted', '=', false).where(
    sql<boolean>`(entry.source != 'recurring' or not exists (
      select 1 from transactions
      where scopeId = entry.scopeId and occurrenceId = entry.id and (deleted = 0 or passage = 'movedOut')))`,
  );
  if (from) query = query.where('entry.date', '>=', from);
  if (to) query = query.where('entry.date', '<=', to);
  if (payerId !== undefined) query = query.where('entry.payerId', payerId ? '=' : 'is', payerId);
  if (categoryId) query = query.where(FILED_UNDER, 'in', anyOf(idsCountingAs(budget, [categoryId])));
  if (categoryId === null)
    query = query.where(sql`coalesce(${FILED_UNDER}, '')`, 'not in', anyOf(budget.categories.keys()));
  if (categoryId !== undefined) query = query.where('entry.isTransfer', '=', false);
  if (!search) return query;
  const { words, amountMinor, categoryIds } = search;
  return query.where(({ eb, and, or }) =>
    or([
      and(words.map(hasWord)),
      ...(amountMinor
        ? [sql<boolean>`${amountMinor} in (abs(entry.amountMinor), abs(entry.convertedMinor))`]
        : []),
      ...(categoryIds.length > 0 ? [eb(FILED_UNDER, 'in', anyOf(idsCountingAs(budget, categoryIds)))] : []),
    ]),
  );
}

/** Newest first. Asked for by id, a deleted entry is given too. */
export async function readEntries(
  db: Db,
  budget: Budget,
  filter: EntryFilter,
  page?: { size: number; after?: Entry | null },
): Promise<Entry[]> {
  let query = selectEntries(db, budget, { ...filter, to: page?.after?.date ?? filter.to })
    .selectAll('entry')
    .select(FILED_UNDER.as('filedUnder'))
    .orderBy('entry.date', 'desc')
    .orderBy('entry.createdAt', 'desc')
    .orderBy('entry.id', 'desc');
  if (page) query = query.limit(page.size);
  if (page?.after) {
    const { date, createdAt, id } = page.after;
    query = query.where(
      sql<boolean>`(entry.date, entry.createdAt, entry.id) < (${date}, ${createdAt}, ${id})`,
    );
  }
  return (await query.execute()).map(({ filedUnder, ...row }) => ({
    ...row,
    id: row.id.replace(UNSENT_MARK, ''),
    isUnsent: row.id.endsWith(UNSENT_MARK),
    category: row.isTransfer ? null : resolveCategory(budget.categories, filedUnder),
    valueMinor: valueOf(row, budget),
  }));
}

export interface Sums {
  count: number;
  /** By category, person and sign. */
  flows: (Flow & { payerId: string | null })[];
  /** The currency of each entry that is left out for want of a rate. */
  unrated: string[];
}

export async function readSums(db: Db, budget: Budget, filter: EntryFilter): Promise<Sums> {
  const alike = ['entry.payerId', 'entry.isTransfer', 'entry.currency', 'entry.convertedCurrency'] as const;
  const groups = await selectEntries(db, budget, filter)
    .select(({ fn }) => [
      ...alike,
      FILED_UNDER.as('filedUnder'),
      fn.countAll<number>().as('count'),
      fn.sum<number>('entry.amountMinor').as('amountMinor'),
      fn.sum<number>('entry.convertedMinor').as('convertedMinor'),
    ])
    .groupBy([...alike, 'filedUnder', sql`entry.amountMinor > 0`])
    // What the budget's own rates convert is rounded entry by entry, as the lists show it.
    .groupBy(sql`iif(${budget.currency} in (entry.currency, entry.convertedCurrency), null, entry.id)`)
    .execute();

  const sums: Sums = { count: 0, flows: [], unrated: [] };
  for (const group of groups) {
    sums.count += group.count;
    if (group.isTransfer) continue;
    const valueMinor = valueOf(group, budget);
    if (valueMinor === null) sums.unrated.push(group.convertedCurrency);
    else
      sums.flows.push({
        valueMinor,
        payerId: group.payerId,
        category: resolveCategory(budget.categories, group.filedUnder),
      });
  }
  return sums;
}
