import type { Domain } from '../services';

export const notifications: Domain = {};
