// The server writes the shares that count in a household. Where the device knows better than the server has heard
// yet, a stand-in takes that row's place, so that a share never counts in two budgets or in none.
import {
  conversionOf,
  shareIdOf,
  sharesIn,
  type SharedExpense,
  type Sharer,
  type ShareTarget,
} from '@fairpenny/core/budgeting';
import { changesTo, type RowChange } from '@fairpenny/core/sync';
import type { Row } from '@fairpenny/core/tables';
import type { Transaction } from '../../shared/store/transaction';
import { findRates } from '../rates/lookup';

type Share = Row<'transactions'>;

/** A stand-in's id is that of the server's row, followed by this. */
export const UNSENT_MARK = '~';

const SUBSTANCE = ['date', 'description', 'amountMinor', 'currency', 'categoryId'] as const;

function standInFor(share: Share | undefined, sent: Share | undefined): Share | undefined {
  if (!sent || sent.deleted) return share;
  if (!share) return { ...sent, deleted: true };
  if (SUBSTANCE.every((name) => share[name] === sent[name])) return undefined;
  const { rate, rateKind } = sent;
  return rate && sent.date === share.date
    ? { ...share, ...conversionOf(share, sent.convertedCurrency, { rate, rateKind }) }
    : share;
}

function readTargets({ db, userId }: Transaction): Promise<ShareTarget[]> {
  return db
    .selectFrom('households')
    .innerJoin('members', 'members.scopeId', 'households.scopeId')
    .select(['households.id as budgetId', 'baseCurrency as currency', 'members.id as payerId'])
    .where('households.deleted', '=', false)
    .where('userId', '=', userId)
    .execute();
}

/** The stand-ins that these expenses of one group need, in all of the user's households. */
export async function standInsFor(
  transaction: Transaction,
  sharer: Sharer,
  expenses: readonly SharedExpense[],
): Promise<Share[]> {
  if (sharer.routeSteps.length === 0) return [];
  const ids = expenses.map(({ scopeId, id }) => shareIdOf(scopeId, id, sharer.memberId));
  const standIns: Share[] = [];
  for (const target of await readTargets(transaction)) {
    const { budgetId: scopeId } = target;
    const shares = await sharesIn(target, sharer, expenses, (needs) => findRates(transaction.db, needs));
    const byId = new Map(shares.map((share) => [share.id, share]));
    await transaction.preload(ids.map((rowId) => ({ table: 'transactions', scopeId, rowId })));
    for (const id of ids) {
      const standIn = standInFor(byId.get(id), await transaction.get('transactions', scopeId, id));
      if (standIn) standIns.push({ ...standIn, id: id + UNSENT_MARK });
    }
  }
  return standIns;
}

/** The expenses whose shares the server has just sent or withdrawn, each as a change that leaves it as it is. */
export async function expensesHeardOf(
  transaction: Transaction,
  changes: readonly RowChange[],
): Promise<RowChange<'expenses'>[]> {
  const { userId } = transaction;
  const refs = changesTo('transactions', changes).flatMap(({ scopeId, before, after }) => {
    const share = after?.share ?? before?.share;
    return share && scopeId !== userId && after?.createdBy === userId && after.id === after.sourceRef
      ? { table: 'expenses' as const, scopeId: share.groupId, rowId: share.expenseId }
      : [];
  });
  await transaction.preload(refs);
  const heardOf: RowChange<'expenses'>[] = [];
  for (const { table, scopeId, rowId } of refs) {
    const expense = await transaction.get(table, scopeId, rowId);
    if (expense) heardOf.push({ table, scopeId, before: expense, after: expense });
  }
  return heardOf;
}
