import type { Domain } from '../services';

export const invites: Domain = {};
