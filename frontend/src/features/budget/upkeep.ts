import { termsOf } from '@fairpenny/core/budgeting';
import type { Day } from '@fairpenny/core/dates';
import type { Api } from '../../shared/api/api';
import type { Store } from '../../shared/store/store';
import { fetchRates } from '../rates/fetch';
import { readBudget, readBudgets } from './budgets';
import { postDue, readDue } from './posting';
import { readSharesAwaitingRates } from './shares';

/** Posts what is due in every budget. `tried` remembers each one's last attempt, which a refusal would bring up again. */
export async function postAllDue(
  store: Store,
  today: Day,
  { tried = new Map<string, string>(), onlyMissing = false } = {},
): Promise<void> {
  for (const { id } of await readBudgets(store.db, store.userId)) {
    const { plan, match, post, retract } = await readDue(store.db, id, today, onlyMissing);
    if (match.length + post.length + retract.length === 0) continue;
    const attempt = JSON.stringify([
      onlyMissing,
      post.map((item) => [item.id, item.date, termsOf(item)]),
      [...match, ...retract].map((row) => row.id),
      plan.entries.map((row) => row.version).sort(),
    ]);
    if (tried.get(id) === attempt) continue;
    await store.edit((edit) => postDue(edit, id, today, onlyMissing));
    tried.set(id, attempt);
  }
}

/** Asks the server for the rates that the user's shares wait for, leaving out those in `asked`. */
export async function fetchShareRates(store: Store, api: Api, asked = new Set<string>()): Promise<void> {
  const budget = await readBudget(store.db, store.userId, store.userId);
  if (!budget) return;
  const waiting = await readSharesAwaitingRates(store.db, store.userId);
  const needs = new Map(
    waiting.map(({ currency, date }) => [
      currency + budget.currency + date,
      { from: currency, to: budget.currency, day: date },
    ]),
  );
  for (const key of asked) needs.delete(key);
  if (needs.size === 0) return;
  await fetchRates(store, api, [...needs.values()]);
  for (const key of needs.keys()) asked.add(key);
}
