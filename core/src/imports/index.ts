export * from './questions';
export { readRatesFile, type FileRate } from './rates/readRatesFile';
export type { SkippedLine } from './sheet/lines';
