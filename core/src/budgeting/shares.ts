// A member's share of a group's expense, as a row of the one budget that it counts in. The device runs this for its
// user's own budget, and the server for households.
import type { Day } from '../dates';
import { computedId } from '../ids';
import { negate } from '../money';
import type { Content, Row } from '../tables';
import { STARTING_IDS } from './categories';
import { UNRECOGNISED } from './charges';
import { convertAll, type RateFinder } from './conversion';

export type RouteStep = Content<'shareRoutes'>['routeSteps'][number];

export const SHARED_FIELDS = [
  'id',
  'scopeId',
  'deleted',
  'createdAt',
  'date',
  'description',
  'categoryId',
  'groupCurrency',
  'shares',
] as const;
export type SharedExpense = Pick<Row<'expenses'>, (typeof SHARED_FIELDS)[number]>;

/** A user's place in a group, and all that decides where its shares count. */
export interface Sharer {
  userId: string;
  memberId: string;
  groupName: string;
  routeSteps: readonly RouteStep[];
  /** The households that the user is in and that are not deleted. */
  householdIds: ReadonlySet<string>;
  /** This group's shares that stayed with households which the user has left. */
  leftBehind: readonly Content<'sharesLeftBehind'>[];
}

export interface ShareTarget {
  budgetId: string;
  currency: string;
  /** The user's place in the household. */
  payerId: string | null;
}

/** The route with another choice from a day on. Earlier days keep theirs. */
export const reroute = (steps: readonly RouteStep[], step: RouteStep): RouteStep[] => [
  ...steps.filter(({ from }) => from < step.from),
  step,
];

/** The budget that a day's shares go to, or null for nowhere. A household that is out of reach gives way to one's own. */
export function destinationOn(
  day: Day,
  { userId, routeSteps, householdIds }: Pick<Sharer, 'userId' | 'routeSteps' | 'householdIds'>,
): string | null {
  const { budgetId = userId } = routeSteps.filter(({ from }) => from <= day).at(-1) ?? {};
  return budgetId === null || householdIds.has(budgetId) ? budgetId : userId;
}

export const shareIdOf = (groupId: string, expenseId: string, memberId: string): string =>
  computedId(groupId, expenseId, memberId);

/** The transactions that these expenses give in one budget. */
export function sharesIn(
  { budgetId, currency, payerId }: ShareTarget,
  sharer: Sharer,
  expenses: readonly SharedExpense[],
  findRates: RateFinder,
): Promise<Row<'transactions'>[]> {
  const { userId, memberId, groupName } = sharer;
  const leftBehind = new Set(sharer.leftBehind.flatMap((row) => row.expenseIds));
  const shares = expenses.flatMap((expense) => {
    const part = expense.shares.find((share) => share.memberId === memberId);
    if (expense.deleted || !part?.amountMinor || leftBehind.has(expense.id)) return [];
    if (destinationOn(expense.date, sharer) !== budgetId) return [];
    const id = shareIdOf(expense.scopeId, expense.id, memberId);
    return {
      id,
      scopeId: budgetId,
      version: id,
      deleted: false,
      createdAt: expense.createdAt,
      createdBy: userId,
      updatedAt: expense.createdAt,
      updatedBy: null,
      date: expense.date,
      description: expense.description,
      note: '',
      amountMinor: negate(part.amountMinor),
      currency: expense.groupCurrency,
      categoryId: STARTING_IDS[expense.categoryId],
      isTransfer: false,
      payerId,
      source: 'group' as const,
      sourceRef: id,
      passage: null,
      share: { groupId: expense.scopeId, groupName, expenseId: expense.id, memberId },
      ...UNRECOGNISED,
    };
  });
  return convertAll(shares, currency, findRates);
}

/** A share as its user keeps it after losing the group. Its own id keeps the device's deriving away from it. */
export const fixedCopyOf = (share: Row<'transactions'>, userId: string): Row<'transactions'> => ({
  ...share,
  id: computedId('copy', share.id),
  scopeId: userId,
  payerId: null,
});
