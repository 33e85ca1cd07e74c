import { route } from '../../shared/navigation/route';

export const peopleRoutes = {
  Join: route('join/:token', () => import('./JoinScreen')),
};
