import { Decimal } from '../money';
import type { SplitMode, SplitPart } from '../splitting';

export interface SplitTerms {
  splitMode: SplitMode;
  shares: SplitPart[];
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
  return left.length > 0 ? { splitMode: splitMode === 'equal' ? 'equal' : 'shares', shares: left } : null;
}
