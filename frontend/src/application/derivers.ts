import { eraseFromRefusals } from '../features/account/derivers';
import { budgetDerivers } from '../features/budget/derivers';
import { commentDerivers } from '../features/comments/derivers';
import { ledgerDerivers } from '../features/ledger/derivers';
import { receiptDerivers } from '../features/receipts/derivers';
import { deriveMemberTotals } from '../features/settling/memberTotals';
import type { Deriver } from '../shared/store/store';

export const DERIVERS: readonly Deriver[] = [
  deriveMemberTotals,
  eraseFromRefusals,
  ...ledgerDerivers,
  ...receiptDerivers,
  ...commentDerivers,
  ...budgetDerivers,
];
