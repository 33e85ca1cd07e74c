import {
  convertAll,
  MAX_REACH_DAYS,
  plannedBetween,
  postingsFor,
  termsOf,
  UNRECOGNISED,
  withRecognition,
  type Plan,
  type PlannedItem,
} from '@fairpenny/core/budgeting';
import { plusDays, today, type Day } from '@fairpenny/core/dates';
import type { Row } from '@fairpenny/core/tables';
import type { Db } from '../../shared/database/open';
import type { Edit } from '../../shared/store/edit';
import { findRates } from '../rates/lookup';
import { requireBudget } from './budgets';

/** How long a charge and its occurrence, which may come from two devices, can take to meet. */
const MEETING_DAYS = 45;

export async function readPlan(db: Db, budgetId: string): Promise<Plan> {
  const inForce = { scopeId: budgetId, deleted: false };
  const [rules, overrides, entries] = await Promise.all([
    db
      .selectFrom('recurringRules')
      .selectAll()
      .where((where) => where.and(inForce))
      .execute(),
    db
      .selectFrom('recurringOverrides')
      .selectAll()
      .where((where) => where.and(inForce))
      .execute(),
    db
      .selectFrom('transactions')
      .selectAll()
      .where('scopeId', '=', budgetId)
      .where('seriesId', '>', '')
      .execute(),
  ]);
  return { rules, overrides, entries };
}

/** The stored charges that take an open occurrence's place and do not say so yet. */
async function readNewMatches(
  db: Db,
  budgetId: string,
  plan: Plan,
  since: Day,
): Promise<Row<'transactions'>[]> {
  if (plan.rules.length === 0) return [];
  const recent = await db
    .selectFrom('transactions')
    .selectAll()
    .where((where) => where.and({ scopeId: budgetId, deleted: false, isApart: false }))
    .where('date', '>=', plusDays(since, -MAX_REACH_DAYS))
    .where('source', 'not in', ['group', 'recurring'])
    .orderBy('date')
    .orderBy('id')
    .execute();
  const until = plusDays(recent.at(-1)?.date ?? since, MAX_REACH_DAYS);
  const places = new Set(
    plannedBetween(plan, plusDays(since, -2 * MAX_REACH_DAYS), until).map(({ id }) => id),
  );
  // One whose series was stopped or deleted is free to take a place in another.
  const charges = recent.filter(({ occurrenceId }) => !occurrenceId || !places.has(occurrenceId));
  return withRecognition(plan, charges).flatMap((match, index) => {
    const stored = charges[index];
    if (!match.occurrenceId) return [];
    // A subscription's charge keeps the rise that it was found to be.
    return stored?.seriesId === match.seriesId ? { ...stored, occurrenceId: match.occurrenceId } : match;
  });
}

interface Due {
  match: Row<'transactions'>[];
  post: PlannedItem[];
  retract: Row<'transactions'>[];
}

/** `onlyMissing` is for a device that may hold just a part of the budget, and so must not judge what is there. */
export async function readDue(
  db: Db,
  budgetId: string,
  day: Day,
  onlyMissing: boolean,
): Promise<Due & { plan: Plan }> {
  const plan = await readPlan(db, budgetId);
  const due = postingsFor(plan, day);
  if (onlyMissing)
    return { plan, match: [], retract: [], post: due.post.filter(({ state }) => state === 'due') };

  const [since = day] = [due.post[0]?.date ?? day, plusDays(day, -MEETING_DAYS)].sort();
  const match = await readNewMatches(db, budgetId, plan, since);
  if (match.length === 0) return { plan, match, ...due };
  return { plan, match, ...postingsFor({ ...plan, entries: [...plan.entries, ...match] }, day) };
}

/**
 * Posts the occurrences that have come due, unless a stored charge has paid them, and corrects or takes back postings
 * that the rules no longer give.
 */
export async function postDue(
  edit: Edit,
  budgetId: string,
  day: Day = today(),
  onlyMissing = false,
): Promise<void> {
  const { match, post, retract } = await readDue(edit.db, budgetId, day, onlyMissing);
  await edit.saveAll('transactions', match);
  await edit.retract('transactions', retract);
  if (post.length === 0) return;

  const postings = post.map((item) => ({
    ...termsOf(item),
    ...UNRECOGNISED,
    id: item.id,
    scopeId: budgetId,
    date: item.date,
    note: '',
    source: 'recurring' as const,
    sourceRef: null,
    passage: null,
    seriesId: item.rule.seriesId,
    share: null,
  }));
  const { currency } = await requireBudget(edit, budgetId);
  await edit.generate(
    'transactions',
    await convertAll(postings, currency, (needs) => findRates(edit.db, needs)),
  );
}
