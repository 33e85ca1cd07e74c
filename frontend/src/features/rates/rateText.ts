import { Decimal } from '@fairpenny/core/money';
import { invertRate } from '@fairpenny/core/rates';
import { currentFormat } from '../../shared/i18n/format';

/** Below this, a rate is a row of zeros, and reads better the other way round. */
const SMALL_RATE = '0.1';

/** "1 USD = 0.944733 EUR", but "1 EUR = 27000 VND". */
export function rateText(rate: string, from: string, to: string): string {
  const inverse = Decimal(rate).lt(SMALL_RATE) && invertRate(rate);
  return inverse ? currentFormat().rate(inverse, to, from) : currentFormat().rate(rate, from, to);
}
