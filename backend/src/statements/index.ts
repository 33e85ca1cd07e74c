import type { Domain } from '../services';
import { statementRoutes } from './routes';

export const statements: Domain = { routes: statementRoutes };
