import { Decimal, type DecimalValue } from '../money';
import type { SplitMode, SplitPart } from '../splitting';

export interface SplitTerms {
  splitMode: SplitMode;
  shares: SplitPart[];
}

const commonDivisor = (a: DecimalValue, b: DecimalValue): DecimalValue =>
  b.eq(0) ? a : commonDivisor(b, a.mod(b));

/** 400 and 200 become 2 and 1. */
function inLowestTerms(parts: SplitPart[]): SplitPart[] {
  const divisor = parts.map(({ value }) => Decimal(value)).reduce(commonDivisor);
  if (divisor.lte(1)) return parts;
  return parts.map(({ memberId, value }) => ({ memberId, value: Decimal(value).div(divisor).toString() }));
}

/**
 * The split without those who are absent. The others keep their proportions, as shares where amounts or
 * percentages would no longer add up. Null when nobody is left.
 */
export function splitAmong(
  { splitMode, shares }: SplitTerms,
  isPresent: (memberId: string) => boolean,
): SplitTerms | null {
  if (shares.every(({ memberId }) => isPresent(memberId))) return { splitMode, shares };
  const left = shares.filter(({ memberId, value }) => isPresent(memberId) && Decimal(value).gt(0));
  if (left.length === 0) return null;
  return { splitMode: splitMode === 'equal' ? 'equal' : 'shares', shares: inLowestTerms(left) };
}
