import { storedState } from '../../shared/device/storedState';
import type { Navigator } from '../../shared/navigation/useNavigator';

/** The budget that the Budget tab shows. */
export const useChosenBudget = storedState<{ budgetId: string | null }>('budget', { budgetId: null });

export const chooseBudget = (budgetId: string): void => void useChosenBudget.setState({ budgetId });

export function openBudget(navigator: Navigator, budgetId: string): void {
  chooseBudget(budgetId);
  navigator.popTo('Home', { screen: 'Budget' });
}
