import { dayOf, daysBetween, startOf, today, type Day } from '@fairpenny/core/dates';
import { Decimal, minorDigits, toDecimalText, toTypedDecimal } from '@fairpenny/core/money';
import { t } from 'i18next';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../device/preferences';
import { localeFor } from './language';

const SHOWN_RATE_DIGITS = 6;

/** Writes money, numbers and dates for one locale, using only the parts of Intl that Hermes has. */
export class Format {
  private readonly numbers = new Map<string, Intl.NumberFormat>();
  private readonly dates = new Map<string, Intl.DateTimeFormat>();

  constructor(readonly locale: string) {}

  money(amountMinor: number, currency: string): string {
    const digits = minorDigits(currency);
    const options = {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    } as const;
    return this.number(Number(toDecimalText(amountMinor, currency)) + 0, options);
  }

  /** With a plus sign on money that comes in. */
  signedMoney(amountMinor: number, currency: string): string {
    return `${amountMinor > 0 ? '+' : ''}${this.money(amountMinor, currency)}`;
  }

  number(value: number, options: Intl.NumberFormatOptions = {}): string {
    const key = JSON.stringify(options);
    const format = this.numbers.get(key) ?? new Intl.NumberFormat(this.locale, options);
    this.numbers.set(key, format);
    return format.format(value);
  }

  /** "1 USD = 0.944733 EUR" */
  rate(rate: string, from: string, to: string): string {
    return `1 ${from} = ${toTypedDecimal(Decimal(rate).prec(SHOWN_RATE_DIGITS).toString(), this.locale)} ${to}`;
  }

  /** Any parts of a day, or of a moment given in milliseconds. */
  date(when: Day | number, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const format =
      this.dates.get(key) ?? new Intl.DateTimeFormat(this.locale, { ...options, timeZone: 'UTC' });
    this.dates.set(key, format);
    // A cached formatter keeps the zone that it was made in, which a traveller's phone leaves behind.
    const local = typeof when === 'number' ? new Date(when) : startOf(when);
    return format.format(local.getTime() - local.getTimezoneOffset() * 60_000);
  }

  /** "8 Jan", with the year unless it is this one. */
  day(day: Day): string {
    return this.date(day, {
      day: 'numeric',
      month: 'short',
      year: day.slice(0, 4) === today().slice(0, 4) ? undefined : 'numeric',
    });
  }

  /** "Today", "Yesterday", "Tomorrow" or the day. */
  relativeDay(day: Day): string {
    const name = (['common.yesterday', 'common.today', 'common.tomorrow'] as const)[
      daysBetween(today(), day) + 1
    ];
    return name ? t(name) : this.day(day);
  }

  dayRange(from: Day, to: Day): string {
    return from === to ? this.day(from) : `${this.day(from)} – ${this.day(to)}`;
  }

  month(day: Day): string {
    return this.date(day, { month: 'long', year: 'numeric' });
  }

  time(moment: number): string {
    return this.date(moment, { hour: 'numeric', minute: '2-digit' });
  }

  /** "Yesterday, 14:05" */
  moment(moment: number): string {
    return `${this.relativeDay(dayOf(moment))}, ${this.time(moment)}`;
  }

  /** "Ana, Ben and Chi" */
  list(items: readonly string[]): string {
    return items.length < 2
      ? items.join()
      : t('common.list', { first: items.slice(0, -1).join(', '), last: items.at(-1) });
  }
}

let current: Format | undefined;

/** For code outside components. */
export const currentFormat = (): Format =>
  (current ??= new Format(localeFor(usePreferences.getState().language)));

export function forgetFormat(): void {
  current = undefined;
}

export function useFormat(): Format {
  useTranslation();
  return currentFormat();
}
