import type { Marks } from './notation';

/** The one shape that can be read in two ways: `1.234` and `1,234`. */
const AMBIGUOUS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const IN_THREES = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$/;
const IN_LAKHS = /^[1-9]\d?([, ])(?:\d{2}\1)+\d{3}$/;
const WITH_DECIMALS = /^(.*)([.,])(\d*)$/;

function readWhole(text: string): string | null {
  if (/^\d+$/.test(text)) return text.replace(/^0+(?=\d)/, '');
  return IN_THREES.test(text) || IN_LAKHS.test(text) ? text.replace(/\D/g, '') : null;
}

function readWithDecimals(text: string, maxPlaces: number): string | null {
  const [, before = '', mark, fraction = ''] = WITH_DECIMALS.exec(text) ?? [];
  if (!mark || text === mark || before.includes(mark) || fraction.length > maxPlaces) return null;
  const whole = readWhole(before || '0');
  return whole !== null && fraction ? `${whole}.${fraction}` : whole;
}

/** One unsigned number in plain notation, as decimal text. Null when it is malformed or in doubt. */
export function readNumeral(text: string, maxPlaces: number, marks: Marks): string | null {
  const mark = AMBIGUOUS.exec(text)?.[1];
  if (!mark || maxPlaces === 0) return readWhole(text) ?? readWithDecimals(text, maxPlaces);
  if (mark !== marks.grouping) return readWithDecimals(text, maxPlaces);
  // The locale says thousands. Where three decimals are possible too, a wrong guess is a thousandfold.
  return maxPlaces < 3 ? readWhole(text) : null;
}

/** A number that multiplies or divides. It may be an amount, or a quantity with any number of decimals. */
export function readFactor(text: string, amountPlaces: number, marks: Marks): string | null {
  const asAmount = readNumeral(text, amountPlaces, marks);
  // Nobody pads a quantity with zeros, so the 250.000 of `250.000*2` can only be an amount.
  if (AMBIGUOUS.test(text) && text.endsWith('0')) return asAmount;

  const asQuantity = readNumeral(text, Infinity, marks);
  if (asAmount === null || asQuantity === null) return asAmount ?? asQuantity;
  return asAmount === asQuantity ? asAmount : null;
}
