import { convertMinor, sumMinor } from '../money';
import { allocate } from './allocate';
import { findSplitProblem, SPLIT_VALUE_PLACES, type Split, type SplitPart } from './modes';

/** What a member paid, in the expense's currency and with the expense's sign. */
export interface PayerPart {
  memberId: string;
  amountMinor: number;
}

/** An expense as it was entered. A refund has a negative amount. */
export interface ExpenseTerms extends Split {
  groupCurrency: string;
  rate: string;
  payers: readonly PayerPart[];
}

/** An expense in the group's currency. Both lists add up to `groupAmountMinor`. */
export interface Division {
  groupAmountMinor: number;
  payers: (PayerPart & { groupAmountMinor: number })[];
  shares: (SplitPart & { amountMinor: number })[];
}

function weightOf(value: string): bigint {
  const [whole = '', fraction = ''] = value.split('.');
  return BigInt(whole + fraction.padEnd(SPLIT_VALUE_PLACES, '0'));
}

/** Each participant's part of an amount. The split must have no problem. */
export function shareOut(totalMinor: number, shares: readonly SplitPart[]): Division['shares'] {
  const amounts = allocate(
    totalMinor,
    shares.map((share) => weightOf(share.value)),
  );
  return shares.map(({ memberId, value }, index) => ({ memberId, value, amountMinor: amounts[index] ?? 0 }));
}

/** How much of the amount no payer accounts for yet; negative when they account for too much. */
export function unpaidMinor({ amountMinor, payers }: Pick<ExpenseTerms, 'amountMinor' | 'payers'>): number {
  return Math.abs(amountMinor) - sumMinor(payers.map((payer) => Math.abs(payer.amountMinor)));
}

/** Converts the total once, then divides it among participants and payers, so that balances sum to zero. */
export function divideExpense(terms: ExpenseTerms): Division {
  const groupAmountMinor = convertMinor(terms.amountMinor, terms.currency, terms.groupCurrency, terms.rate);
  const paid = allocate(
    groupAmountMinor,
    terms.payers.map((payer) => BigInt(Math.abs(payer.amountMinor))),
  );
  return {
    groupAmountMinor,
    payers: terms.payers.map(({ memberId, amountMinor }, index) => ({
      memberId,
      amountMinor,
      groupAmountMinor: paid[index] ?? 0,
    })),
    shares: shareOut(groupAmountMinor, terms.shares),
  };
}

const namesEachOnce = (parts: readonly { memberId: string }[]): boolean =>
  new Set(parts.map((part) => part.memberId)).size === parts.length;

/** Whether a stored expense's cents are exactly those that its own terms give. */
export function addsUp(expense: Omit<ExpenseTerms, keyof Division> & Division): boolean {
  const { payers, shares } = expense;
  const wellFormed =
    namesEachOnce(payers) &&
    namesEachOnce(shares) &&
    payers.every((payer) => Math.sign(payer.amountMinor) === Math.sign(expense.amountMinor)) &&
    unpaidMinor(expense) === 0 &&
    !findSplitProblem(expense);
  if (!wellFormed) return false;

  const division = divideExpense(expense);
  return (
    division.groupAmountMinor === expense.groupAmountMinor &&
    division.payers.every((payer, index) => payer.groupAmountMinor === payers[index]?.groupAmountMinor) &&
    division.shares.every((share, index) => share.amountMinor === shares[index]?.amountMinor)
  );
}

/** What one member paid towards an expense and what their share of it is, in the group's currency. */
export function partOf(
  expense: Pick<Division, 'payers' | 'shares'>,
  memberId: string,
): { paidMinor: number; shareMinor: number } {
  return {
    paidMinor: expense.payers.find((payer) => payer.memberId === memberId)?.groupAmountMinor ?? 0,
    shareMinor: expense.shares.find((share) => share.memberId === memberId)?.amountMinor ?? 0,
  };
}
