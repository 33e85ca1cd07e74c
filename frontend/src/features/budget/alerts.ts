import { monthOf, type Category } from '@fairpenny/core/budgeting';
import { groupBy, unique } from '@fairpenny/core/collections';
import { plusDays, startOf, type Day } from '@fairpenny/core/dates';
import type { Row } from '@fairpenny/core/tables';
import { sql } from 'kysely';
import type { Db } from '../../shared/database/open';
import type { Store } from '../../shared/store/store';
import type { Activity } from '../activity/wording';
import { readBudgets, type Budget } from './budgets';
import { readLimits, readSpending } from './month';

/** A new device need not hear of what happened longer ago than this. */
const NEWS_DAYS = 30;

const newsSince = (today: Day): number => startOf(plusDays(today, -NEWS_DAYS)).getTime();

type Cause =
  | { kind: 'priceRises'; charge: Row<'transactions'> }
  | { kind: 'lapses'; payerId: string | null; descriptions: string[] }
  | { kind: 'limits'; category: Category; monthKey: string; spentMinor: number; limitMinor: number };

export type Alert = Cause & { id: string; budget: Budget; announced: boolean };

async function readRises(db: Db, { id }: Budget, today: Day): Promise<(Cause & { id: string })[]> {
  const charges = await db
    .selectFrom('transactions')
    .selectAll()
    .where((where) => where.and({ scopeId: id, deleted: false }))
    .where('risenFromMinor', '<', 0)
    .where('createdAt', '>', newsSince(today))
    .execute();
  const latest = charges.filter(
    (charge) => !charges.some((other) => other.seriesId === charge.seriesId && other.date > charge.date),
  );
  // Two co-owners may each have entered the same charge.
  const byId = new Map(
    latest.map((charge) => [
      `rise/${charge.seriesId}/${charge.date.slice(0, 7)}/${charge.amountMinor}`,
      charge,
    ]),
  );
  return [...byId].map(([riseId, charge]) => ({ kind: 'priceRises', id: riseId, charge }));
}

/** One for each person who left, with the repeating items that ended by it. */
async function readLapses(db: Db, { id }: Budget, today: Day): Promise<(Cause & { id: string })[]> {
  const lapses = await db
    .selectFrom('activities')
    .selectAll()
    .where('scopeId', '=', id)
    .where('kind', '=', sql.lit('lapsed'))
    .where('createdAt', '>', newsSince(today))
    .$castTo<Activity<'recurringRules'>>()
    .execute();
  return [...groupBy(lapses, ({ after, createdAt }) => `lapse/${after.payerId}/${createdAt}`)].map(
    ([lapseId, entries]) => ({
      kind: 'lapses',
      id: lapseId,
      payerId: entries[0]?.after.payerId ?? null,
      descriptions: unique(entries.map(({ after }) => after.description)).sort(),
    }),
  );
}

async function readPassedLimits(db: Db, budget: Budget, today: Day): Promise<(Cause & { id: string })[]> {
  const month = monthOf(today, budget.monthStartDay);
  if (!Object.values(await readLimits(db, budget, month)).some(Boolean)) return [];
  return (await readSpending(db, budget, month)).lines.flatMap(({ category, spentMinor, limitMinor }) =>
    category && limitMinor !== null && spentMinor > limitMinor
      ? {
          kind: 'limits',
          id: `limit/${category.id}/${month.key}/${limitMinor}`,
          category,
          monthKey: month.key,
          spentMinor,
          limitMinor,
        }
      : [],
  );
}

/** The alerts of all the user's budgets that they have not put away on this device. */
export async function readAlerts(db: Db, userId: string, today: Day): Promise<Alert[]> {
  const marks = new Map(
    (await db.selectFrom('budgetAlerts').selectAll().execute()).map((mark) => [mark.scopeId + mark.id, mark]),
  );
  const alerts: Alert[] = [];
  for (const budget of await readBudgets(db, userId)) {
    for (const cause of [
      ...(await readLapses(db, budget, today)),
      ...(await readRises(db, budget, today)),
      ...(await readPassedLimits(db, budget, today)),
    ]) {
      const mark = marks.get(budget.id + cause.id);
      if (!mark?.dismissed) alerts.push({ ...cause, budget, announced: Boolean(mark) });
    }
  }
  return alerts;
}

const markOf = ({ id, budget }: Alert, dismissed: boolean) => ({ scopeId: budget.id, id, dismissed });

export const dismissAlert = (store: Store, alert: Alert): Promise<void> =>
  store.transact((transaction) => transaction.upsert('budgetAlerts', [markOf(alert, true)]));

/** Gives each alert once in the life of the device. */
export function takeNewAlerts(store: Store, today: Day): Promise<Alert[]> {
  return store.transact(async (transaction) => {
    const fresh = (await readAlerts(transaction.db, store.userId, today)).filter((alert) => !alert.announced);
    await transaction.upsert(
      'budgetAlerts',
      fresh.map((alert) => markOf(alert, false)),
    );
    return fresh;
  });
}
