import { parseTypedAmount, toTypedAmount } from '@fairpenny/core/money';
import type { z } from 'zod';
import { currentFormat } from '../i18n/format';

/** What an amount field holds, in minor units. Null when it is empty or cannot be read. */
export const readAmount = (text: string, currency: string): number | null =>
  parseTypedAmount(text, currency, currentFormat().locale);

/** The text that prefills an amount field. */
export const amountText = (amountMinor: number, currency: string): string =>
  toTypedAmount(amountMinor, currency, currentFormat().locale);

/** The `validation` key for an amount field that does not hold an amount above zero. */
function amountProblem(
  text: string,
  currency: string,
): 'amountMissing' | 'amount' | 'amountZero' | undefined {
  const amountMinor = readAmount(text, currency);
  if (amountMinor === null) return text.trim() ? 'amount' : 'amountMissing';
  return amountMinor > 0 ? undefined : 'amountZero';
}

/** For a schema's `transform`: the field's amount, or else an issue on that field. */
export function requireAmount(
  context: z.RefinementCtx,
  name: string,
  text: string,
  currency: string,
): number {
  const message = amountProblem(text, currency);
  if (message) context.addIssue({ code: 'custom', path: [name], message });
  return readAmount(text, currency) ?? 0;
}
