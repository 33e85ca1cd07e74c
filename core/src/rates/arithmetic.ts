import { Decimal, toDecimalText, toMinor, type DecimalValue } from '../money';

const SIGNIFICANT_DIGITS = 12;

// Within these bounds a rate of 12 significant digits fits the 18 whole digits and 36 decimals that a row holds.
const SMALLEST_RATE = '1e-25';
const TOO_LARGE_RATE = '1e18';

/** Enough to tell apart any two safe integers. */
const MAX_CHARGE_DIGITS = 17;

/** The quotient to 12 significant digits, or null if it is too extreme to store. */
export function divideToRate(dividend: DecimalValue, divisor: DecimalValue): string | null {
  if (divisor.eq(0)) return null;
  const rate = dividend.div(divisor).prec(SIGNIFICANT_DIGITS);
  return rate.gte(SMALLEST_RATE) && rate.lt(TOO_LARGE_RATE) ? rate.toFixed() : null;
}

/** The rate the other way round. Null for zero, and where the result is too extreme to store. */
export const invertRate = (rate: string): string | null => divideToRate(Decimal(1), Decimal(rate));

/**
 * The rate with the fewest significant digits that converts an amount into exactly what the bank charged for it.
 * Null when there is none: an amount is zero, or the signs differ.
 */
export function rateFromCharge(
  amountMinor: number,
  currency: string,
  chargedMinor: number,
  groupCurrency: string,
): string | null {
  if (amountMinor === 0 || Math.sign(amountMinor) !== Math.sign(chargedMinor)) return null;

  const amount = Decimal(toDecimalText(amountMinor, currency));
  const exact = Decimal(toDecimalText(chargedMinor, groupCurrency)).div(amount);
  for (let digits = 1; digits <= MAX_CHARGE_DIGITS; digits++) {
    // The nearest rate can land exactly half a unit high and round away, where the one below still fits.
    const rate = [exact.prec(digits), exact.prec(digits, Decimal.roundDown)].find(
      (candidate) => toMinor(amount.times(candidate), groupCurrency) === chargedMinor,
    );
    if (rate) return rate.toFixed();
  }
  return null;
}
