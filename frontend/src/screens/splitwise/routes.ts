import { route } from '../../shared/navigation/route';
import { SplitwiseImportScreen } from './SplitwiseImportScreen';

export const splitwiseRoutes = {
  SplitwiseImport: route('groups/import', () => SplitwiseImportScreen),
};
