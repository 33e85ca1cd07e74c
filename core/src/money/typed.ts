import { isWithinLimit, toDecimalText, toMinor } from './amounts';
import { calculate, isProductOperator } from './arithmetic';
import { minorDigits } from './currencies';
import { marksOf, toPlainNotation } from './notation';
import { readFactor, readNumeral } from './numerals';
import { Decimal } from './decimal';

/** Room to add up a long receipt. It also bounds the work that pasted text can cause. */
const MAX_LENGTH = 400;

/** Nobody pads a rate such as `27.000` or `27.150` with zeros, whatever their locale makes of the mark. */
const LIKELY_THOUSANDS = /^[1-9](\d{1,2}[.,]\d\d|[.,]\d0)0$/;

const NUMERAL_START = /^[\d.,]/;

/** A numeral with its grouping, a word such as `US$` or `kr.`, or any other single character. */
const TOKEN = /[\d.,](?:[\d.,]|[ '](?=\d))*|[a-zčłđа-я]+[$¥£.]?|\S/g;

const CURRENCY_SYMBOL = /^[a-z]{0,3}[$£¥\u058f\u060b৳฿៛\u20a0-\u20c0\ufdfc＄￡￥￦円元원]$/;

// Listed one by one, since dropping any word would read `5k` as 5.
const CURRENCY_WORD = /^(?:r|(?:kr|zł|kč|ft|lei|fr|rp|rm|rs|tl|đ|лв|грн|руб)\.?)$/;

function tokensOf(text: string, currency: string): string[] {
  const tokens: string[] = toPlainNotation(text).toLowerCase().match(TOKEN) ?? [];
  return tokens.filter(
    (token) => token !== currency.toLowerCase() && !CURRENCY_SYMBOL.test(token) && !CURRENCY_WORD.test(token),
  );
}

/**
 * What someone typed or pasted into an amount field, in minor units: a number, or a sum that is rounded once
 * at the end. Null for anything unreadable, in doubt, finer than the currency or past the limit.
 */
export function parseTypedAmount(text: string, currency: string, locale: string): number | null {
  if (text.length > MAX_LENGTH) return null;

  const tokens = tokensOf(text, currency).map((token, index, all) => {
    if (!NUMERAL_START.test(token)) return token;
    const read = [all[index - 1], all[index + 1]].some(isProductOperator) ? readFactor : readNumeral;
    return read(token, minorDigits(currency), marksOf(locale));
  });
  const major = tokens.every((token) => token !== null) ? calculate(tokens) : null;
  if (!major) return null;

  const amountMinor = toMinor(major, currency);
  return isWithinLimit(amountMinor) ? amountMinor : null;
}

/** A typed rate, percentage or number of shares as plain decimal text. It takes no sign and no sums. */
export function parseTypedDecimal(text: string, locale: string): string | null {
  if (text.length > MAX_LENGTH) return null;
  const plain = toPlainNotation(text);
  return LIKELY_THOUSANDS.test(plain) ? null : readNumeral(plain, Infinity, marksOf(locale));
}

/** Text to prefill a field with. It has no grouping, so that it is easy to edit and never in doubt. */
export function toTypedDecimal(decimalText: string, locale: string): string {
  return Decimal(decimalText).toString().replace('.', marksOf(locale).decimal);
}

export function toTypedAmount(amountMinor: number, currency: string, locale: string): string {
  return toDecimalText(amountMinor, currency).replace('.', marksOf(locale).decimal);
}

/** Keeps a field's number when its currency changes: the `10.000` of ten dinars must not become 10,000 yen. */
export function retypeAmount(text: string, from: string, to: string, locale: string): string {
  const majorIn = (typed: string, currency: string): string | null => {
    const amountMinor = parseTypedAmount(typed, currency, locale);
    return amountMinor === null ? null : toTypedDecimal(toDecimalText(amountMinor, currency), locale);
  };
  const meant = majorIn(text, from);
  if (meant === null || majorIn(text, to) === meant) return text;
  // A fourth decimal makes a number that the currency cannot hold unreadable, where three would read as thousands.
  return (majorIn(meant, to) ?? meant) === meant ? meant : `${meant}0`;
}
