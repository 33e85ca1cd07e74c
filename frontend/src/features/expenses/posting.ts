import type { Day } from '@fairpenny/core/dates';
import {
  planOccurrences,
  pricingOf,
  rateNeedOf,
  repriced,
  rulesInForce,
  type OccurrenceDraft,
  type SeriesState,
} from '@fairpenny/core/expenses';
import { live } from '@fairpenny/core/sync';
import type { Row } from '@fairpenny/core/tables';
import type { Db } from '../../shared/database/open';
import type { Edit } from '../../shared/store/edit';
import type { Store } from '../../shared/store/store';
import type { RowKey } from '../../shared/store/transaction';
import { findRates } from '../rates/lookup';

export type RepeatingExpense = Row<'repeatingExpenses'>;

interface PostingOptions extends Pick<SeriesState, 'joining' | 'changedFrom'> {
  /** For a device that may hold only part of a group: it adds what is missing, and alters nothing. */
  onlyMissing?: boolean;
  /** Remembers what has been written, so that a write which the server refuses is not made again and again. */
  tried?: Set<string>;
}

export async function readRules(db: Db, groupId: string): Promise<RepeatingExpense[]> {
  const stored = await db
    .selectFrom('repeatingExpenses')
    .selectAll()
    .where((where) => where.and({ scopeId: groupId, deleted: false }))
    .execute();
  return rulesInForce(stored);
}

/** A series' expenses, deleted ones included. */
export function readPosted(db: Db, { scopeId, id }: RowKey): Promise<Row<'expenses'>[]> {
  return db
    .selectFrom('expenses')
    .selectAll()
    .where((where) => where.and({ scopeId, seriesId: id }))
    .execute();
}

async function atDayRates(db: Db, drafts: OccurrenceDraft[]): Promise<OccurrenceDraft[]> {
  const rates = await findRates(db, drafts.map(rateNeedOf));
  return drafts.map((draft, index) => {
    const found = draft.rateKind === 'estimated' && rates[index];
    return found ? repriced(draft, pricingOf(found)) : draft;
  });
}

/** Brings one series' expenses in line with its rule, up to today. */
export async function postSeries(
  edit: Edit,
  { scopeId, id }: RowKey,
  today: Day,
  { onlyMissing, tried = new Set(), ...change }: PostingOptions = {},
): Promise<void> {
  const rule = (await readRules(edit.db, scopeId)).find((candidate) => candidate.id === id);
  const group = live(await edit.get('groups', scopeId, scopeId));
  if (!rule || group?.currency !== rule.groupCurrency) return;

  const members = await edit.db.selectFrom('members').selectAll().where('scopeId', '=', scopeId).execute();
  const posted = await readPosted(edit.db, rule);
  const { restoredAt } = await edit.db
    .selectFrom('activities')
    .select(({ fn }) => fn.max<number | null>('createdAt').as('restoredAt'))
    .where((where) => where.and({ scopeId, refId: scopeId, kind: 'restored' }))
    .executeTakeFirstOrThrow();
  const versions = new Map(posted.map((expense) => [expense.id, expense.version]));
  const claim = (draft: OccurrenceDraft): boolean => {
    const attempt = [scopeId, draft.id, rule.version, versions.get(draft.id)].join();
    if (tried.has(attempt) || (onlyMissing && versions.has(draft.id))) return false;
    tried.add(attempt);
    return true;
  };

  const { generate, retract } = planOccurrences({ rule, posted, members, today, restoredAt, ...change });
  await edit.generate('expenses', await atDayRates(edit.db, generate.filter(claim)));
  await edit.retract('expenses', retract.filter(claim));
}

/** Posts what is due in every group. One series that fails does not hold up the others. */
export async function postRepeatingExpenses(
  store: Store,
  today: Day,
  options?: PostingOptions,
): Promise<void> {
  const rules = await store.db.selectFrom('repeatingExpenses').select(['scopeId', 'id']).execute();
  await Promise.all(rules.map((rule) => store.edit((edit) => postSeries(edit, rule, today, options))));
}
