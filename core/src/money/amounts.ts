import { AppError } from '../errors';
import { LIMITS } from '../limits';
import { minorDigits } from './currencies';
import { Decimal, type DecimalValue } from './decimal';

/** The opposite amount. Plain negation would turn zero into -0, which prints with a sign. */
export const negate = (amountMinor: number): number => 0 - amountMinor;

export const isWithinLimit = (amountMinor: number): boolean => Math.abs(amountMinor) <= LIMITS.amountMinor;

/** Major units, such as "12.5", as minor units, rounded half away from zero. */
export function toMinor(major: string | DecimalValue, currency: string): number {
  return (
    Number(
      Decimal(major)
        .times(10 ** minorDigits(currency))
        .round(),
    ) + 0
  );
}

/** Minor units as plain decimal text with all of the currency's places, such as "12.50". */
export function toDecimalText(amountMinor: number, currency: string): string {
  const digits = minorDigits(currency);
  return Decimal(amountMinor).times(`1e-${digits}`).toFixed(digits);
}

/** `rate` is the number of major units of `to` that one major unit of `from` buys. */
export function convertMinor(amountMinor: number, from: string, to: string, rate: string): number {
  const converted = toMinor(Decimal(toDecimalText(amountMinor, from)).times(rate), to);
  if (!isWithinLimit(converted)) throw new AppError('amount_too_large');
  return converted;
}

/** Adds minor units. Refuses a total that a number cannot hold exactly rather than round it. */
export function sumMinor(amounts: Iterable<number>): number {
  let total = 0;
  for (const amount of amounts) {
    total += amount;
    if (!Number.isSafeInteger(total)) throw new AppError('total_too_large');
  }
  return total;
}
