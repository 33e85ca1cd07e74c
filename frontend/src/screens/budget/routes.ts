import { route, type Route } from '../../shared/navigation/route';
import type { ComponentProps, ComponentType } from 'react';
import type * as Screens from './screens';

type PropsOf<Name extends keyof typeof Screens> = ComponentProps<(typeof Screens)[Name]> & object;

/** These screens share most of their code. Imported one by one, all of that would load before the first screen. */
export function budgetRoute<Name extends keyof typeof Screens>(
  path: string,
  name: Name,
): Route<PropsOf<Name>> {
  return route(path, async () => ({
    default: (await import('./screens'))[name] as ComponentType<PropsOf<Name>>,
  }));
}

export const budgetRoutes = {
  NewTransaction: budgetRoute('budget/:budgetId/add', 'NewTransactionScreen'),
  Transactions: budgetRoute('budget/:budgetId/transactions', 'TransactionsScreen'),
  Transaction: budgetRoute('budget/:budgetId/transactions/:transactionId', 'TransactionScreen'),
  Categories: budgetRoute('budget/:budgetId/categories', 'CategoriesScreen'),
  Trends: budgetRoute('budget/:budgetId/trends', 'TrendsScreen'),
  Pots: budgetRoute('budget/:budgetId/pots', 'PotsScreen'),
  NewPot: budgetRoute('budget/:budgetId/pots/new', 'NewPotScreen'),
  Pot: budgetRoute('budget/:budgetId/pots/:potId', 'PotScreen'),
  RepeatingItems: budgetRoute('budget/:budgetId/repeating', 'RepeatingScreen'),
  NewRepeatingItem: budgetRoute('budget/:budgetId/repeating/new', 'NewRuleScreen'),
  RepeatingItem: budgetRoute('budget/:budgetId/repeating/:seriesId', 'SeriesScreen'),
  Occurrence: budgetRoute('budget/:budgetId/repeating/:seriesId/:occurrenceId', 'OccurrenceScreen'),
};
