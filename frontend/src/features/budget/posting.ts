import { convertAll, postingsFor, termsOf, UNRECOGNISED, type Plan } from '@fairpenny/core/budgeting';
import { today, type Day } from '@fairpenny/core/dates';
import type { Db } from '../../shared/database/open';
import type { Edit } from '../../shared/store/edit';
import { findRates } from '../rates/lookup';
import { requireBudget } from './budgets';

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

/**
 * Posts the occurrences that have come due, and corrects or takes back postings that the rules no longer give.
 * `onlyMissing` is for a device that may hold just a part of the budget, and so must not judge what is there.
 */
export async function postDue(
  edit: Edit,
  budgetId: string,
  day: Day = today(),
  onlyMissing = false,
): Promise<void> {
  const { post: wanted, retract } = postingsFor(await readPlan(edit.db, budgetId), day);
  const post = wanted.filter(({ state }) => !onlyMissing || state === 'due');
  if (!onlyMissing) await edit.retract('transactions', retract);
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
