import {
  valuationOf,
  withStartingCategories,
  type Category,
  type Valuation,
} from '@fairpenny/core/budgeting';
import { AppError } from '@fairpenny/core/errors';
import type { Member } from '@fairpenny/core/members';
import type { Row } from '@fairpenny/core/tables';
import type { Db } from '../../shared/database/open';
import { readPlaces } from '../people/places';

/** The user's own budget or a household's. Its id is that of its scope. */
export interface Budget extends Valuation {
  id: string;
  monthStartDay: number;
  /** Null for the user's own budget. */
  household: Row<'households'> | null;
  /** A household's co-owners, past ones included. */
  members: Member[];
  myMemberId: string | null;
  /** By id, deleted ones included. */
  categories: Map<string, Category>;
}

/** Null for a household that is deleted, or that the user has left. */
export async function readBudget(db: Db, userId: string, id: string): Promise<Budget | null> {
  const [root, members, categories, rates] = await Promise.all([
    id === userId
      ? db.selectFrom('profiles').selectAll().executeTakeFirst()
      : db.selectFrom('households').selectAll().where('scopeId', '=', id).executeTakeFirst(),
    readPlaces(db, id),
    db
      .selectFrom('categories')
      .selectAll()
      .where('scopeId', '=', id)
      .orderBy('createdAt')
      .orderBy('name')
      .execute(),
    db.selectFrom('budgetRates').selectAll().where('scopeId', '=', id).where('deleted', '=', false).execute(),
  ]);
  const myMemberId = members.find((member) => member.userId === userId)?.id ?? null;
  if (!root || root.deleted || (id !== userId && !myMemberId)) return null;
  return {
    ...valuationOf(root.baseCurrency, rates),
    id,
    monthStartDay: root.monthStartDay,
    household: 'name' in root ? root : null,
    members,
    myMemberId,
    categories: withStartingCategories(id, categories),
  };
}

export async function requireBudget({ db, userId }: { db: Db; userId: string }, id: string): Promise<Budget> {
  const budget = await readBudget(db, userId, id);
  if (!budget) throw new AppError('no_access');
  return budget;
}

/** The user's own budget, and then those of their households that are not deleted. */
export async function readBudgets(db: Db, userId: string): Promise<Budget[]> {
  const households = await db
    .selectFrom('households')
    .select('id')
    .where('deleted', '=', false)
    .orderBy('createdAt')
    .execute();
  const budgets = await Promise.all(
    [{ id: userId }, ...households].map(({ id }) => readBudget(db, userId, id)),
  );
  return budgets.filter((budget) => budget !== null);
}

export const liveCategories = ({ categories }: Budget): Category[] =>
  [...categories.values()].filter((category) => !category.deleted);
