import type { Day } from '@fairpenny/core/dates';
import { splitAmong, type DatedExpense, type SplitTerms } from '@fairpenny/core/expenses';
import { retypeAmount, toMinor, toTypedAmount, toTypedDecimal } from '@fairpenny/core/money';
import type { SplitMode } from '@fairpenny/core/splitting';
import type { field, GroupCategory } from '@fairpenny/core/tables';
import type { Group } from '../../../features/groups/queries';
import { toTypedRate, type TypedRate } from './typedRate';

/** What has been typed for each member, by id. Someone with no text takes no part. */
export type Texts = Record<string, string>;

/** What the editor holds. Numbers stay the text that was typed, and carry no sign. */
export interface ExpenseValues {
  amount: string;
  currency: string;
  refund: boolean;
  description: string;
  note: string;
  date: Day;
  /** Null while the category follows the description. */
  categoryId: GroupCategory | null;
  /** One member's id, or what each of several paid. */
  paidBy: string | Texts;
  splitMode: SplitMode;
  /** Each mode keeps its own, so that a look at another loses nothing. */
  parts: Partial<Record<SplitMode, Texts>>;
  rateMode: 'day' | 'typed' | 'charged';
  /** Null until one is typed. */
  rate: TypedRate | null;
  charged: string;
  frequency: field.Frequency | null;
  endDate: Day | null;
}

/** A rate belongs to its currency, so a new currency starts from these again. */
const DAY_RATE = { rateMode: 'day', rate: null, charged: '' } as const;

export const oneEach = (memberIds: readonly string[]): Texts =>
  Object.fromEntries(memberIds.map((id) => [id, '1']));

const activeIdsOf = (group: Group): string[] =>
  group.members.filter(({ active }) => active).map(({ id }) => id);

function splitValues(
  { splitMode, shares }: SplitTerms,
  currency: string,
  locale: string,
): Pick<ExpenseValues, 'splitMode' | 'parts'> {
  const textOf = (value: string): string =>
    splitMode === 'exact'
      ? toTypedAmount(toMinor(value, currency), currency, locale)
      : toTypedDecimal(value, locale);
  const texts = Object.fromEntries(shares.map(({ memberId, value }) => [memberId, textOf(value)]));
  return { splitMode, parts: { [splitMode]: texts } };
}

/** The split without those who have moved out, or else an equal one among all others. */
function splitForNew(group: Group, split: SplitTerms | null): SplitTerms {
  const activeIds = activeIdsOf(group);
  return (
    (split && splitAmong(split, (memberId) => activeIds.includes(memberId))) ?? {
      splitMode: 'equal',
      shares: activeIds.map((memberId) => ({ memberId, value: '1' })),
    }
  );
}

export function blankValues(group: Group, currency: string, date: Day, locale: string): ExpenseValues {
  return {
    amount: '',
    currency,
    refund: false,
    description: '',
    note: '',
    date,
    categoryId: null,
    paidBy: group.me.id,
    ...splitValues(splitForNew(group, group.defaultSplit), currency, locale),
    ...DAY_RATE,
    frequency: null,
    endDate: null,
  };
}

export function valuesOf(expense: DatedExpense, locale: string): ExpenseValues {
  const { amountMinor, currency, description, note, date, categoryId, payers, rateKind } = expense;
  const textOf = (minor: number, of = currency): string => toTypedAmount(Math.abs(minor), of, locale);
  const [payer, secondPayer] = payers;
  return {
    amount: textOf(amountMinor),
    currency,
    refund: amountMinor < 0,
    description,
    note,
    date,
    categoryId,
    paidBy:
      payer && !secondPayer
        ? payer.memberId
        : Object.fromEntries(payers.map((part) => [part.memberId, textOf(part.amountMinor)])),
    ...splitValues(expense, currency, locale),
    rateMode: rateKind === 'typed' || rateKind === 'charged' ? rateKind : 'day',
    rate: rateKind === 'typed' ? toTypedRate(expense.rate, locale) : null,
    charged: rateKind === 'charged' ? textOf(expense.groupAmountMinor, expense.groupCurrency) : '',
    frequency: null,
    endDate: null,
  };
}

/** A new expense like that one. What the bank charged for it, and those who have moved out, stay behind. */
export function copiedValues(group: Group, expense: DatedExpense, date: Day, locale: string): ExpenseValues {
  const values = valuesOf(expense, locale);
  const activeIds = activeIdsOf(group);
  return {
    ...values,
    ...splitValues(splitForNew(group, expense), expense.currency, locale),
    ...((values.rateMode === 'charged' || expense.groupCurrency !== group.currency) && DAY_RATE),
    date,
    paidBy: expense.payers.every(({ memberId }) => activeIds.includes(memberId))
      ? values.paidBy
      : group.me.id,
  };
}

/** Who can be chosen: those who have not moved out, and those whom the expense began with. */
export function peopleFor(group: Group, { paidBy, parts, splitMode }: ExpenseValues): Group['members'] {
  const named = { ...parts[splitMode], ...(typeof paidBy === 'string' ? oneEach([paidBy]) : paidBy) };
  return group.members.filter(({ id, active }) => active || id in named);
}

/** What a new currency changes beside the amount itself. */
export function inCurrency(
  { currency: from, paidBy, parts }: ExpenseValues,
  currency: string,
  locale: string,
): Partial<ExpenseValues> {
  if (currency === from) return {};
  const retyped = (texts: Texts): Texts =>
    Object.fromEntries(
      Object.entries(texts).map(([id, text]) => [id, retypeAmount(text, from, currency, locale)]),
    );
  return {
    currency,
    ...DAY_RATE,
    paidBy: typeof paidBy === 'string' ? paidBy : retyped(paidBy),
    parts: parts.exact ? { ...parts, exact: retyped(parts.exact) } : parts,
  };
}
