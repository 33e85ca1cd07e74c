export type RateTables = object;

export const rates = '';
