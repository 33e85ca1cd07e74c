import { compareText } from '../collections';
import type { Day } from '../dates';
import { computedId } from '../ids';
import {
  INCOME_CATEGORIES,
  STARTING_CATEGORIES,
  type Content,
  type Row,
  type StartingCategory,
  type Terms,
} from '../tables';
import type { BudgetMonth } from './months';

export type Category = Content<'categories'> & {
  id: string;
  scopeId: string;
  deleted: boolean;
  version?: string;
};
export type CategoryKind = Category['kind'];

/** The same in every budget. */
export const STARTING_IDS = Object.fromEntries(
  STARTING_CATEGORIES.map((starter) => [starter, computedId('category', starter)]),
) as Record<StartingCategory, string>;

/** These cannot be deleted, so that a deleted category's transactions always have somewhere to go. */
export const FALLBACK_IDS: Record<CategoryKind, string> = {
  spend: STARTING_IDS.general,
  income: STARTING_IDS.otherIncome,
};

/** A budget's categories by id, deleted ones included: the starting ones, and over them its stored rows. */
export function withStartingCategories(scopeId: string, rows: readonly Category[]): Map<string, Category> {
  const starting = STARTING_CATEGORIES.map((starter): Category => ({
    scopeId,
    id: STARTING_IDS[starter],
    deleted: false,
    name: '',
    starter,
    kind: INCOME_CATEGORIES.some((income) => income === starter) ? 'income' : 'spend',
    symbol: starter,
    movedTo: null,
    passage: null,
  }));
  return new Map([...starting, ...rows].map((category) => [category.id, category]));
}

/** The category that counts for an id: itself, or the one that took over when it was deleted. */
export function resolveCategory(
  categories: ReadonlyMap<string, Category>,
  id: string | null,
): Category | null {
  let category = id === null ? undefined : categories.get(id);
  // Two people may each have moved one category into the other.
  for (let steps = 0; category?.deleted; steps++) {
    const next = steps < categories.size ? categories.get(category.movedTo ?? '') : undefined;
    if (!next) return categories.get(FALLBACK_IDS[category.kind]) ?? null;
    category = next;
  }
  return category ?? null;
}

export const limitIdOf = (categoryId: string, fromDay: Day): string =>
  computedId('limit', categoryId, fromDay);

/** The limit in force in a month, by category. */
export function limitsIn<Limit extends Pick<Row<'categoryLimits'>, 'categoryId' | 'fromDay'>>(
  limits: readonly Limit[],
  month: BudgetMonth,
): Map<string, Limit> {
  const begun = limits
    .filter((limit) => limit.fromDay <= month.to)
    .sort((a, b) => compareText(a.fromDay, b.fromDay));
  return new Map(begun.map((limit) => [limit.categoryId, limit]));
}

/** A charge that nobody has filed goes where the occurrence that it replaces would have gone. */
export function filedLike(rule: Terms, { categoryId }: Terms): Pick<Terms, 'categoryId'> {
  const isFiled = categoryId !== null && !Object.values(FALLBACK_IDS).includes(categoryId);
  return { categoryId: isFiled ? categoryId : rule.categoryId };
}
