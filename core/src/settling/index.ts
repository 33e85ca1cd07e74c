export * from './directDebts';
export * from './duplicates';
export * from './openExpenses';
export * from './plan';
export * from './steadyPlan';
export * from './totals';
export type { Transfer } from './types';
