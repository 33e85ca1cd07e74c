import { fold } from './phrases';

// Where two languages share an abbreviation, the earlier one wins.
export const LOCALES = 'en en-GB de de-AT fr es it pt nl sv da nb fi is pl cs sk hu ro tr id el ru'.split(
  ' ',
);
const UNOFFICIAL: [string, number][] = [
  ['fev', 2],
  ['mrz', 3],
  ['maerz', 3],
  ['aou', 8],
  ['setiembre', 9],
];

function namesIn(locale: string): [string, number][] {
  // Beside a day, Slavic and Finnish months take another case.
  const formats = (['long', 'short'] as const).flatMap((month) => [
    new Intl.DateTimeFormat(locale, { month }),
    new Intl.DateTimeFormat(locale, { month, day: 'numeric' }),
  ]);
  return formats.flatMap((format) =>
    Array.from({ length: 12 }, (_, index): [string, number] => {
      const parts = format.formatToParts(new Date(2001, index, 15));
      return [fold(parts.find((part) => part.type === 'month')?.value ?? ''), index + 1];
    }),
  );
}

const MONTHS = new Map([...LOCALES.flatMap(namesIn), ...UNOFFICIAL].filter(([name]) => name).reverse());

/** 1 to 12 for a month's name or abbreviation. */
export const monthNamed = (word: string): number | undefined => MONTHS.get(fold(word));
