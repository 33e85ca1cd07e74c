import { route } from '../../shared/navigation/route';
import { JoinScreen } from './JoinScreen';

export const peopleRoutes = {
  Join: route('join/:token', () => JoinScreen),
};
