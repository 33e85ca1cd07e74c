import { untilFirstLoad } from '../rates/load';
import type { Domain } from '../services';
import { endLeaversRules } from './leaversRules';
import { settleAllRates, settleRates } from './rates';
import { shareEffects } from './shareEffects';

export const budgets: Domain = {
  syncRules: { effects: [...shareEffects, endLeaversRules, settleRates] },
  jobs: [
    {
      name: 'settle the rates of budget transactions',
      everyHours: 3,
      run: (services) => untilFirstLoad(services).then(() => settleAllRates(services)),
    },
  ],
};
