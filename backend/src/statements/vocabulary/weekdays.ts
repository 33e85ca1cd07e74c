import { LOCALES } from './months';
import { fold } from './phrases';

const namesIn = (locale: string): string[] =>
  (['long', 'short'] as const).flatMap((weekday) => {
    const format = new Intl.DateTimeFormat(locale, { weekday });
    return Array.from({ length: 7 }, (_, index) => fold(format.format(new Date(2001, 0, index + 1))));
  });

const WEEKDAYS = new Set(LOCALES.flatMap(namesIn));

export const isWeekday = (word: string): boolean => WEEKDAYS.has(fold(word));
