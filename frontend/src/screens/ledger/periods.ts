import { plusDays, plusMonths, type Day } from '@fairpenny/core/dates';
import { t } from 'i18next';
import type { Period } from '../../features/ledger/entries';
import type { Format } from '../../shared/i18n/format';

export const isSamePeriod = (a: Period, b: Period): boolean => a.from === b.from && a.to === b.to;

export function commonPeriods(today: Day): { label: string; period: Period }[] {
  const span = (from: Day, months: number): Period => ({ from, to: plusDays(plusMonths(from, months), -1) });
  const month = `${today.slice(0, 7)}-01`;
  const year = `${today.slice(0, 4)}-01-01`;
  return [
    { label: t('ledger.period.all'), period: { from: undefined, to: undefined } },
    { label: t('ledger.period.thisMonth'), period: span(month, 1) },
    { label: t('ledger.period.lastMonth'), period: span(plusMonths(month, -1), 1) },
    { label: t('ledger.period.thisYear'), period: span(year, 12) },
    { label: t('ledger.period.lastYear'), period: span(plusMonths(year, -12), 12) },
  ];
}

export function periodText(period: Period, today: Day, format: Format): string {
  const common = commonPeriods(today).find((choice) => isSamePeriod(choice.period, period));
  if (common) return common.label;
  const { from, to } = period;
  if (from && to) return format.dayRange(from, to);
  return t(from ? 'ledger.period.since' : 'ledger.period.until', { day: format.day(from ?? to ?? today) });
}
