import { route } from '../../shared/navigation/route';

export const splitwiseRoutes = {
  SplitwiseImport: route('groups/import', () => import('./SplitwiseImportScreen')),
};
