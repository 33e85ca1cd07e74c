import { budgetRoute } from './routes';

export default budgetRoute('budget', 'BudgetTab').Screen;
