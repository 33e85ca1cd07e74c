import type { Domain } from '../services';

export const banks: Domain = {};
