import type { Domain } from '../services';
import { settleEstimates } from './estimates';
import { refreshRates } from './load';
import { rateRoutes } from './routes';

export const rates: Domain = {
  routes: rateRoutes,
  syncRules: { effects: [settleEstimates] },
  jobs: [{ name: 'load the exchange rates', everyHours: 3, run: refreshRates }],
};
