import { route } from '../../shared/navigation/route';
import { HouseholdScreen } from './HouseholdScreen';
import { HouseholdsScreen } from './HouseholdsScreen';
import { NewHouseholdScreen } from './NewHouseholdScreen';

export const householdRoutes = {
  Households: route('settings/households', () => HouseholdsScreen),
  NewHousehold: route('settings/households/new', () => NewHouseholdScreen),
  Household: route('settings/households/:householdId', () => HouseholdScreen),
};
