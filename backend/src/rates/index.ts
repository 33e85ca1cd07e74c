import type { Domain } from '../services';

export const rates: Domain = {};
