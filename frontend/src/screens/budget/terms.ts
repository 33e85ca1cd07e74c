// The fields that the editors of a transaction and of a repeating item have in common.
import {
  FALLBACK_IDS,
  resolveCategory,
  STARTING_IDS,
  type CategoryKind,
  type Charge,
} from '@fairpenny/core/budgeting';
import { today, type Day } from '@fairpenny/core/dates';
import { field } from '@fairpenny/core/tables';
import { z } from 'zod';
import type { Budget } from '../../features/budget/budgets';
import { amountText, requireAmount } from '../../shared/forms/amount';

export const KINDS = ['spend', 'income', 'refund', 'transfer'] as const;
type Kind = (typeof KINDS)[number];

export interface TermsValues {
  kind: Kind;
  /** Which way a transfer goes. */
  incoming: boolean;
  amount: string;
  currency: string;
  description: string;
  categoryId: string | null;
  date: Day;
  payerId: string | null;
}

export const categoryKindOf = (kind: Kind): CategoryKind => (kind === 'income' ? 'income' : 'spend');

export const blankTerms = ({ currency, myMemberId }: Budget): TermsValues => ({
  kind: 'spend',
  incoming: false,
  amount: '',
  currency,
  description: '',
  categoryId: FALLBACK_IDS.spend,
  date: today(),
  payerId: myMemberId,
});

export function termsValuesOf(
  { amountMinor, currency, description, date, payerId, ...charge }: Charge,
  budget: Budget,
): TermsValues {
  const category = resolveCategory(budget.categories, charge.categoryId);
  const incoming = amountMinor > 0;
  const arrival = category?.kind === 'spend' ? 'refund' : 'income';
  const kind = incoming ? arrival : 'spend';
  return {
    kind: charge.isTransfer ? 'transfer' : kind,
    incoming,
    amount: amountText(Math.abs(amountMinor), currency),
    currency,
    description,
    categoryId: category?.id ?? null,
    date,
    payerId,
  };
}

/** The category stays if it suits the new kind. */
export function withKind(
  { categoryId }: TermsValues,
  kind: Kind,
  { categories }: Budget,
): Partial<TermsValues> {
  if (resolveCategory(categories, categoryId)?.kind === categoryKindOf(kind)) return { kind };
  return {
    kind,
    categoryId:
      resolveCategory(categories, kind === 'income' ? STARTING_IDS.salary : FALLBACK_IDS.spend)?.id ?? null,
  };
}

export const termsSchema = z.object({
  kind: z.enum(KINDS),
  incoming: z.boolean(),
  amount: z.string(),
  currency: field.currency,
  description: field.description,
  categoryId: field.id.nullable(),
  date: field.day,
  payerId: field.id.nullable(),
});

export function readTerms(
  { kind, incoming, amount, currency, description, categoryId, date, payerId }: TermsValues,
  context: z.RefinementCtx,
): Charge {
  const isTransfer = kind === 'transfer';
  const size = requireAmount(context, 'amount', amount, currency);
  const comesIn = isTransfer ? incoming : kind !== 'spend';
  return {
    amountMinor: comesIn ? size : -size,
    currency,
    description,
    categoryId: isTransfer ? null : categoryId,
    isTransfer,
    date,
    payerId,
  };
}
