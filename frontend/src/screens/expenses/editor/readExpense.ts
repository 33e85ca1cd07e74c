import { hasCode } from '@fairpenny/core/errors';
import {
  isLookedUp,
  needsSameRate,
  pricingOf,
  type DatedExpense,
  type Pricing,
  type Suggestions,
} from '@fairpenny/core/expenses';
import { convertMinor, negate } from '@fairpenny/core/money';
import { rateFromCharge, type FoundRate } from '@fairpenny/core/rates';
import { divideExpense, type PayerPart, type SplitPart } from '@fairpenny/core/splitting';
import type { GroupCategory } from '@fairpenny/core/tables';
import { readPayers, readSplit, readUnsigned, type Parts, type PartsContext } from './readParts';
import { readTypedRate, toTypedRate, type TypedRate } from './typedRate';
import type { ExpenseValues } from './values';

export interface ReadingContext extends PartsContext {
  groupCurrency: string;
  /** The expense that is being edited. */
  original?: DatedExpense;
  /** Each is undefined while it is being looked up, and null if there is none. */
  dayRate: FoundRate | null | undefined;
  lastTypedRate: string | null | undefined;
  suggestions: Suggestions;
}

interface Conversion {
  /** `typed` in place of `day` when the day has no rate. */
  rateMode: ExpenseValues['rateMode'];
  lacksDayRate: boolean;
  typedRate: TypedRate;
  pricing: Pricing | null;
}

/** What the editor's values come to so far. */
export interface Reading extends Conversion {
  /** Zero while there is none. */
  amountMinor: number;
  /** Null without a rate, and when it would be too large. */
  groupAmountMinor: number | null;
  categoryId: GroupCategory;
  split: Parts<SplitPart>;
  payers: Parts<PayerPart>;
  /** Null until its money adds up. */
  expense: DatedExpense | null;
}

const SAME: Pricing = { rate: '1', rateKind: 'same', rateDate: null };

function readConversion(values: ExpenseValues, amountMinor: number, context: ReadingContext): Conversion {
  const { groupCurrency, original, dayRate, lastTypedRate, locale } = context;
  const typedRate =
    values.rate ?? (lastTypedRate ? toTypedRate(lastTypedRate, locale) : { text: '', inverted: true });
  if (values.currency === groupCurrency)
    return { rateMode: 'day', lacksDayRate: false, typedRate, pricing: SAME };

  const keepsItsRate =
    original && isLookedUp(original) && needsSameRate(original, { ...values, groupCurrency });
  const ofDay = keepsItsRate ? original : dayRate && pricingOf(dayRate);
  const lacksDayRate = ofDay === null;
  const rateMode = values.rateMode === 'day' && lacksDayRate ? 'typed' : values.rateMode;
  if (rateMode === 'day') return { rateMode, lacksDayRate, typedRate, pricing: ofDay ?? null };

  const chargedMinor = readUnsigned(values.charged, groupCurrency, locale) ?? 0;
  const rate =
    rateMode === 'typed'
      ? readTypedRate(typedRate, locale)
      : rateFromCharge(Math.abs(amountMinor), values.currency, chargedMinor, groupCurrency);
  return {
    rateMode,
    lacksDayRate,
    typedRate,
    pricing: rate ? { rate, rateKind: rateMode, rateDate: null } : null,
  };
}

function convertWithinLimit(...conversion: Parameters<typeof convertMinor>): number | null {
  try {
    return convertMinor(...conversion);
  } catch (error) {
    if (hasCode(error, 'amount_too_large')) return null;
    throw error;
  }
}

/** The order decides who has the leftover cents, so the same people keep theirs, even from an import. */
function orderedLike<Part extends { memberId: string }>(
  parts: Part[],
  earlier: readonly { memberId: string }[] = [],
): Part[] {
  const reordered = earlier.flatMap(({ memberId }) => parts.find((part) => part.memberId === memberId) ?? []);
  return reordered.length === parts.length ? reordered : parts;
}

export function readExpense(values: ExpenseValues, context: ReadingContext): Reading {
  const { currency, date, splitMode, description, note } = values;
  const { groupCurrency, original, locale, suggestions } = context;
  const unsigned = readUnsigned(values.amount, currency, locale) ?? 0;
  const amountMinor = values.refund ? negate(unsigned) : unsigned;
  const conversion = readConversion(values, amountMinor, context);
  const { pricing } = conversion;
  const groupAmountMinor = pricing && convertWithinLimit(amountMinor, currency, groupCurrency, pricing.rate);
  const categoryId = values.categoryId ?? suggestions.category(description);
  const split = readSplit(values, amountMinor, context);
  const payers = readPayers(values, amountMinor, context);

  const reading = { ...conversion, amountMinor, groupAmountMinor, categoryId, split, payers };
  if (amountMinor === 0 || !pricing || groupAmountMinor === null || split.problem || payers.problem)
    return { ...reading, expense: null };

  const { rate, rateKind, rateDate } = pricing;
  const terms = { amountMinor, currency, groupCurrency, rate, splitMode };
  const division = divideExpense({
    ...terms,
    payers: orderedLike(payers.parts, original?.payers),
    shares: orderedLike(split.parts, original?.shares),
  });
  return {
    ...reading,
    expense: { ...terms, ...division, rateKind, rateDate, date, description, note, categoryId },
  };
}
