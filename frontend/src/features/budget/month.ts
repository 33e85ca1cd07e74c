import {
  convertAll,
  forecastOf,
  kindOf,
  limitsIn,
  plannedBetween,
  resolveCategory,
  totalOf,
  valueOf,
  type BudgetMonth,
  type Category,
  type PlannedItem,
  type Totals,
} from '@fairpenny/core/budgeting';
import { groupBy } from '@fairpenny/core/collections';
import type { Row } from '@fairpenny/core/tables';
import type { Db } from '../../shared/database/open';
import { findRates } from '../rates/lookup';
import { liveCategories, type Budget } from './budgets';
import { readSums, type Sums } from './entries';
import { readPlan } from './posting';

export interface CategoryLine {
  category: Category | null;
  spentMinor: number;
  limitMinor: number | null;
}

export interface Spending extends Sums, Totals {
  month: BudgetMonth;
  /** The categories that have spending or a limit, largest first. */
  lines: CategoryLine[];
}

export interface MonthReport extends Spending {
  dueItems: (PlannedItem & { valueMinor: number | null; category: Category | null })[];
  due: Totals;
  forecastMinor: number;
}

export function readLimitRows(db: Db, scopeId: string): Promise<Row<'categoryLimits'>[]> {
  return db
    .selectFrom('categoryLimits')
    .selectAll()
    .where((where) => where.and({ scopeId, deleted: false }))
    .execute();
}

/** By category, in the budget's currency. */
export async function readLimits(
  db: Db,
  budget: Budget,
  month: BudgetMonth,
): Promise<Record<string, number | null>> {
  const rows = await readLimitRows(db, budget.id);
  return Object.fromEntries(
    [...limitsIn(rows, month)].map(([categoryId, { limitMinor, currency }]) => [
      categoryId,
      limitMinor && valueOf({ amountMinor: limitMinor, currency }, budget),
    ]),
  );
}

export async function readSpending(db: Db, budget: Budget, month: BudgetMonth): Promise<Spending> {
  const [sums, limits] = await Promise.all([readSums(db, budget, month), readLimits(db, budget, month)]);
  const byCategory = groupBy(
    sums.flows.filter((flow) => kindOf(flow) === 'spend'),
    (flow) => flow.category?.id,
  );
  const lines = [...liveCategories(budget), null]
    .map((category) => ({
      category,
      spentMinor: totalOf(byCategory.get(category?.id) ?? []).spentMinor,
      limitMinor: limits[category?.id ?? ''] ?? null,
    }))
    .filter(({ category, limitMinor }) => limitMinor !== null || byCategory.has(category?.id))
    .sort((a, b) => b.spentMinor - a.spentMinor);
  return { ...sums, ...totalOf(sums.flows), month, lines };
}

export async function readMonth(db: Db, budget: Budget, month: BudgetMonth): Promise<MonthReport> {
  const [spending, plan] = await Promise.all([readSpending(db, budget, month), readPlan(db, budget.id)]);
  const coming = plannedBetween(plan, month.from, month.to).filter(
    ({ state, isTransfer }) => state === 'due' && !isTransfer,
  );
  const dueItems = (await convertAll(coming, budget.currency, (needs) => findRates(db, needs))).map(
    (item) => ({
      ...item,
      valueMinor: valueOf(item, budget),
      category: resolveCategory(budget.categories, item.categoryId),
    }),
  );
  const due = totalOf(
    dueItems.map(({ valueMinor, category }) => ({ category, valueMinor: valueMinor ?? 0 })),
  );
  const unrated = dueItems.filter((item) => item.valueMinor === null).map((item) => item.currency);
  return {
    ...spending,
    unrated: [...spending.unrated, ...unrated],
    dueItems,
    due,
    forecastMinor: forecastOf(spending, due),
  };
}
