export * from './move';
export * from './occurrences';
export type { Schedule } from './schedule';
export * from './split';
