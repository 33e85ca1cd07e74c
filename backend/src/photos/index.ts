import type { Domain } from '../services';

export const photos: Domain = {};
