export type RateTables = object;
