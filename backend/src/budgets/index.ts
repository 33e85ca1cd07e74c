import type { Domain } from '../services';

export const budgets: Domain = {};
