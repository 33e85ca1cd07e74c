import { budgetRoute } from '../budget/routes';

export const householdRoutes = {
  Households: budgetRoute('settings/households', 'HouseholdsScreen'),
  NewHousehold: budgetRoute('settings/households/new', 'NewHouseholdScreen'),
  Household: budgetRoute('settings/households/:householdId', 'HouseholdScreen'),
};
