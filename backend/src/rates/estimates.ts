// An estimated rate ends in one of two ways: the day's final rate replaces it, or a repayment pins it. The pin
// prevails whichever reaches the server first, so that a settled debt never reopens by itself. It lasts for as long
// as a repayment that was made on it does.
import { groupBy } from '@fairpenny/core/collections';
import { hasCode } from '@fairpenny/core/errors';
import { pricingOf, rateNeedOf, repriced, type Pricing } from '@fairpenny/core/expenses';
import { changesTo, live } from '@fairpenny/core/sync';
import type { Row } from '@fairpenny/core/tables';
import type { Services } from '../services';
import type { Effect } from '../sync/rules';
import type { Work } from '../sync/work';
import { findRates, listEstimates } from './queries';

type Expense = Row<'expenses'>;
type ExpenseKey = Pick<Expense, 'scopeId' | 'id'>;

async function reprice(work: Work, before: Expense, pricing: Pricing): Promise<void> {
  try {
    const after = repriced(before, pricing);
    await work.put('expenses', after);
    work.record({ kind: 'edited', table: 'expenses', before, after, actorId: null });
  } catch (error) {
    // An expense that the new rate would take past the limit keeps the rate it has.
    if (!hasCode(error, 'amount_too_large')) throw error;
  }
}

/** The expenses as they stand now, each once. */
async function readExpenses(work: Work, keys: readonly ExpenseKey[]): Promise<Expense[]> {
  await work.preload(keys.map(({ scopeId, id }) => ({ table: 'expenses', scopeId, rowId: id })));
  const rows = await Promise.all(keys.map(({ scopeId, id }) => work.get('expenses', scopeId, id)));
  return [...new Set(rows)].flatMap((row) => row ?? []);
}

async function finalise(work: Work, keys: readonly ExpenseKey[]): Promise<void> {
  const estimates = (await readExpenses(work, keys)).filter((row) => live(row)?.rateKind === 'estimated');
  const rates = await findRates(work.db, estimates.map(rateNeedOf));
  for (const [index, expense] of estimates.entries()) {
    const found = rates[index];
    if (found && !found.estimated) await reprice(work, expense, pricingOf(found));
  }
}

async function pin(work: Work, { scopeId, pinnedRates }: Row<'payments'>): Promise<void> {
  const pins = new Map(pinnedRates.map((seen) => [seen.expenseId, seen]));
  const keys = [...pins.keys()].map((id) => ({ scopeId, id }));
  for (const expense of await readExpenses(work, keys)) {
    const seen = pins.get(expense.id);
    if (seen?.date !== expense.date || seen.currency !== expense.currency) continue;
    const moved = seen.rate !== expense.rate;
    if (expense.rateKind === 'estimated' || (expense.rateKind === 'published' && moved)) {
      const rateDate = moved ? null : expense.rateDate;
      await reprice(work, expense, { rate: seen.rate, rateKind: 'pinned', rateDate });
    }
  }
}

/** Makes estimates again of the rates that only this deleted payment held. That moves no cent, so the feed is spared. */
async function unpin(work: Work, { scopeId, pinnedRates }: Row<'payments'>): Promise<void> {
  const others = await work.list('payments', scopeId, { deleted: false });
  const held = new Set(others.flatMap((payment) => payment.pinnedRates.map((seen) => seen.expenseId)));
  const keys = pinnedRates.flatMap(({ expenseId: id }) => (held.has(id) ? [] : { scopeId, id }));
  for (const expense of await readExpenses(work, keys))
    if (expense.rateKind === 'pinned') await work.put('expenses', { ...expense, rateKind: 'estimated' });
}

export const settleEstimates: Effect = async (work, changes) => {
  for (const { scopeId, before, after } of changesTo('payments', changes)) {
    if (!after?.pinnedRates.length || before?.deleted === after.deleted) continue;
    // One push can hold a payment and its Undo, and only the outcome counts.
    const payment = live(await work.get('payments', scopeId, after.id));
    await (payment ? pin(work, payment) : unpin(work, after));
  }
  const arrived = changesTo('expenses', changes).flatMap(({ after }) =>
    after?.rateKind === 'estimated' ? after : [],
  );
  if (arrived.length > 0) await finalise(work, arrived);
};

/** Replaces every estimate whose final rate is now held, locking one group at a time. */
export async function finaliseEstimates({ db, transact, log }: Services): Promise<void> {
  const estimates = await listEstimates(db);
  const rates = await findRates(db, estimates);
  const ready = estimates.filter((_, index) => rates[index]?.estimated === false);
  for (const keys of groupBy(ready, (estimate) => estimate.scopeId).values()) {
    await transact((work) => finalise(work, keys)).catch((error: unknown) =>
      log.error({ err: error }, "Could not replace a group's estimated rates"),
    );
  }
}
