import { route } from '../../shared/navigation/route';
import { CategoriesScreen } from './categories/CategoriesScreen';
import { NewPotScreen, PotScreen } from './pots/PotScreen';
import { PotsScreen } from './pots/PotsScreen';
import { NewRuleScreen } from './repeating/NewRuleScreen';
import { OccurrenceScreen } from './repeating/OccurrenceScreen';
import { RepeatingScreen } from './repeating/RepeatingScreen';
import { SeriesScreen } from './repeating/SeriesScreen';
import { NewTransactionScreen } from './transactions/NewTransactionScreen';
import { TransactionScreen } from './transactions/TransactionScreen';
import { TransactionsScreen } from './transactions/TransactionsScreen';
import { TrendsScreen } from './TrendsScreen';

export const budgetRoutes = {
  NewTransaction: route('budget/:budgetId/add', () => NewTransactionScreen),
  Transactions: route('budget/:budgetId/transactions', () => TransactionsScreen),
  Transaction: route('budget/:budgetId/transactions/:transactionId', () => TransactionScreen),
  Categories: route('budget/:budgetId/categories', () => CategoriesScreen),
  Trends: route('budget/:budgetId/trends', () => TrendsScreen),
  Pots: route('budget/:budgetId/pots', () => PotsScreen),
  NewPot: route('budget/:budgetId/pots/new', () => NewPotScreen),
  Pot: route('budget/:budgetId/pots/:potId', () => PotScreen),
  RepeatingItems: route('budget/:budgetId/repeating', () => RepeatingScreen),
  NewRepeatingItem: route('budget/:budgetId/repeating/new', () => NewRuleScreen),
  RepeatingItem: route('budget/:budgetId/repeating/:seriesId', () => SeriesScreen),
  Occurrence: route('budget/:budgetId/repeating/:seriesId/:occurrenceId', () => OccurrenceScreen),
};
