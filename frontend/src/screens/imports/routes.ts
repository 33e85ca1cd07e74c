import { route } from '../../shared/navigation/route';
import { BankScreen } from './BankScreen';
import { ImportScreen } from './ImportScreen';
import { PreviewScreen } from './PreviewScreen';

export const importRoutes = {
  Import: route('budget/:budgetId/import', () => ImportScreen),
  ImportPreview: route('budget/:budgetId/import/preview', () => PreviewScreen),
  BankLink: route('budget/:budgetId/import/bank', () => BankScreen),
};
