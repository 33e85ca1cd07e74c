import type { Domain } from '../services';
import { syncRoutes } from './routes';

export const sync: Domain = { routes: syncRoutes };
