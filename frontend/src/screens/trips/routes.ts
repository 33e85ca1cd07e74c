import { route } from '../../shared/navigation/route';
import { TripSummaryScreen } from './TripSummaryScreen';

export const tripRoutes = {
  TripSummary: route('groups/:groupId/summary', () => TripSummaryScreen),
};
