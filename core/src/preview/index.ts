export * from './choices';
export type { StoredRow } from './duplicates';
export * from './filing';
export * from './findings';
export { MATCH_DAYS, type GroupMove } from './groupMatches';
export * from './rows';
