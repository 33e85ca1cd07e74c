import type { Domain } from '../services';

export const comments: Domain = {};
