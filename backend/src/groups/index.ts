import type { Domain } from '../services';
import { groupRules } from './syncRules';

export const groups: Domain = { syncRules: groupRules };
