import { route } from '../../shared/navigation/route';

export const tripRoutes = {
  TripSummary: route('groups/:groupId/summary', () => import('./TripSummaryScreen')),
};
