import { Decimal, toDecimalText, toMinor, type DecimalValue } from '../money';

export const SPLIT_MODES = ['equal', 'exact', 'percent', 'shares'] as const;
export type SplitMode = (typeof SPLIT_MODES)[number];

/** Split values have at most this many decimals. */
export const SPLIT_VALUE_PLACES = 4;

/**
 * One participant's part, as unsigned decimal text: "1" when equal, major units of the expense's currency
 * when exact, or else a percentage or a number of shares.
 */
export interface SplitPart {
  memberId: string;
  value: string;
}

export interface Split {
  amountMinor: number;
  currency: string;
  splitMode: SplitMode;
  /** In the order in which the members were added to the group, which decides who gets a leftover cent. */
  shares: readonly SplitPart[];
}

/** What is left to hand out is positive; too much is negative. */
export type SplitProblem =
  | { kind: 'nobody' }
  | { kind: 'unequal' }
  | { kind: 'exactOff'; leftMinor: number }
  | { kind: 'percentOff'; leftPercent: string }
  | { kind: 'shareNotPositive' };

type ModeRule = (values: DecimalValue[], split: Split) => SplitProblem | null;

const less = (start: string, values: DecimalValue[]): DecimalValue =>
  values.reduce((left, value) => left.minus(value), Decimal(start));

const RULES: Record<SplitMode, ModeRule> = {
  equal: (values) => (values.every((value) => value.eq(1)) ? null : { kind: 'unequal' }),
  exact: (values, { amountMinor, currency }) => {
    const left = less(toDecimalText(Math.abs(amountMinor), currency), values);
    return left.eq(0) ? null : { kind: 'exactOff', leftMinor: toMinor(left, currency) };
  },
  percent: (values) => {
    const left = less('100', values);
    return left.eq(0) ? null : { kind: 'percentOff', leftPercent: left.toString() };
  },
  shares: (values) => (values.every((value) => value.gt(0)) ? null : { kind: 'shareNotPositive' }),
};

export function findSplitProblem(split: Split): SplitProblem | null {
  const values = split.shares.map((share) => Decimal(share.value));
  if (values.length === 0) return { kind: 'nobody' };
  return (
    RULES[split.splitMode](values, split) ?? (values.some((value) => value.gt(0)) ? null : { kind: 'nobody' })
  );
}
