import type { Deriver } from '../../shared/store/store';
import { deriveCategoryTotals } from '../charts/categoryTotals';
import { deriveExpenseLines, derivePaymentLines } from './lines';

export const ledgerDerivers: readonly Deriver[] = [
  deriveExpenseLines,
  derivePaymentLines,
  deriveCategoryTotals,
];
