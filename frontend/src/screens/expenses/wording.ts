import type { Pricing } from '@fairpenny/core/expenses';
import { Decimal } from '@fairpenny/core/money';
import { invertRate } from '@fairpenny/core/rates';
import { SPLIT_VALUE_PLACES } from '@fairpenny/core/splitting';
import { t } from 'i18next';
import { currentFormat } from '../../shared/i18n/format';

/** Below this, a rate is a row of zeros, and reads better the other way round. */
const SMALL_RATE = '0.1';

/** "1 USD = 0.944733 EUR", but "1 EUR = 27000 VND". */
export function rateText(rate: string, from: string, to: string): string {
  const inverse = Decimal(rate).lt(SMALL_RATE) && invertRate(rate);
  return inverse ? currentFormat().rate(inverse, to, from) : currentFormat().rate(rate, from, to);
}

/** Where a rate came from, in a few words. */
export function rateOrigin({ rateKind, rateDate }: Pricing): string {
  if (rateKind === 'typed' || rateKind === 'charged') return t(`expenses.rate.modes.${rateKind}`);
  return rateDate
    ? t('expenses.rate.of', { day: currentFormat().day(rateDate) })
    : t('expenses.rate.estimated');
}

/** A percentage or a number of shares. */
export const splitValueText = (value: string | number): string =>
  currentFormat().number(Number(value), { maximumFractionDigits: SPLIT_VALUE_PLACES });
