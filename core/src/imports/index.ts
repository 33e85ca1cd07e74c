export * from './budget/readBudgetFile';
export * from './questions';
export * from './rates/readRatesFile';
export type { SkippedLine } from './sheet/lines';
export type { SplitwiseEntry, SplitwiseExpense, SplitwisePayment } from './splitwise/entries';
export type { SplitwisePerson } from './splitwise/layout';
export * from './splitwise/readSplitwise';
export { tidyText } from './values/text';
