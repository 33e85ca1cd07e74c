import type { Pricing } from '@fairpenny/core/expenses';
import { SPLIT_VALUE_PLACES } from '@fairpenny/core/splitting';
import { t } from 'i18next';
import { currentFormat } from '../../shared/i18n/format';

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
