import { accountRoutes } from '../screens/account/routes';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { activityRoutes } from '../screens/activity/routes';
import { BudgetTab } from '../screens/budget/month/BudgetTab';
import { budgetRoutes } from '../screens/budget/routes';
import { expenseRoutes } from '../screens/expenses/routes';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { groupRoutes } from '../screens/groups/routes';
import { householdRoutes } from '../screens/households/routes';
import { importRoutes } from '../screens/imports/routes';
import { ledgerRoutes } from '../screens/ledger/routes';
import { notificationRoutes } from '../screens/notifications/routes';
import { peopleRoutes } from '../screens/people/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { settlingRoutes } from '../screens/settling/routes';
import { splitwiseRoutes } from '../screens/splitwise/routes';
import { syncRoutes } from '../screens/sync/routes';
import { tripRoutes } from '../screens/trips/routes';
import { route, type Route } from '../shared/navigation/route';

export const TABS = {
  Groups: route('', () => GroupsScreen),
  Budget: route('budget', () => BudgetTab),
  Activity: route('activity', () => ActivityScreen),
  Settings: route('settings', () => SettingsScreen),
};

/** The screens that open over the tabs. */
export const ROUTES = {
  ...groupRoutes,
  ...peopleRoutes,
  ...expenseRoutes,
  ...ledgerRoutes,
  ...settlingRoutes,
  ...tripRoutes,
  ...splitwiseRoutes,
  ...activityRoutes,
  ...budgetRoutes,
  ...householdRoutes,
  ...importRoutes,
  ...settingsRoutes,
  ...accountRoutes,
  ...notificationRoutes,
  ...syncRoutes,
};

export type TabName = keyof typeof TABS;

type ParamsOf<R> =
  R extends Route<infer Params> ? (object extends Params ? Params | undefined : Params) : never;

type AllParams = { Home: { screen: TabName } | undefined } & {
  [Name in keyof typeof ROUTES]: ParamsOf<(typeof ROUTES)[Name]>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's own way to learn the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AllParams {}
  }
}
