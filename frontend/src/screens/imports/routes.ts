import { route } from '../../shared/navigation/route';

// The three load as one: what separate lazy screens share would be loaded before the app's first screen.
const screens = (): Promise<typeof import('./importScreens')> => import('./importScreens');

export const importRoutes = {
  Import: route('budget/:budgetId/import', async () => ({ default: (await screens()).ImportScreen })),
  ImportPreview: route('budget/:budgetId/import/preview', async () => ({
    default: (await screens()).PreviewScreen,
  })),
  BankLink: route('budget/:budgetId/import/bank', async () => ({ default: (await screens()).BankScreen })),
};
