import { unique } from '@fairpenny/core/collections';
import { parseTypedAmount, toDecimalText } from '@fairpenny/core/money';
import { fold } from '@fairpenny/core/text';

/** The sign in "12,50 €" belongs to the amount, and is no word to look for. */
const SPACE_AT_CURRENCY_SIGN = /(\d) (?=[$£¥\u20a0-\u20c0](?: |$))|((?:^| )[$£¥\u20a0-\u20c0]) (?=\d)/g;

/** A word, or an amount such as "250 000" whose thousands are set off by spaces. */
const TERM = /[^\s\p{L}\d]?\d{1,3}(?: \d{3})+(?![\p{L}\d])\S*|\S+/gu;

/** The most decimals that any currency has. */
const PLACES = 4;

/** Far more than anyone types. It keeps a pasted page within what one SQL statement can hold. */
const MOST_TERMS = 50;

/** " 12.5000": one spelling in every currency, after a space that marks where the amount begins. */
export function spellAmount(amountMinor: number, currency: string): string {
  const [whole, fraction = ''] = toDecimalText(Math.abs(amountMinor), currency).split('.');
  return ` ${whole}.${fraction.padEnd(PLACES, '0')}`;
}

/** A line matches if its words contain `word`, or its amounts contain one of `amounts`. */
export interface SearchTerm {
  word: string;
  amounts: string[];
}

function amountsMeant(typed: string, currency: string, locale: string): string[] {
  // "12" and "12,5" are both on the way to 12.55, and neither is on the way to 120.
  const [, whole, fraction = ''] = /^(\d+)(?:[.,](\d*))?$/.exec(typed) ?? [];
  const exact = parseTypedAmount(typed, currency, locale);
  return [...(whole ? [` ${whole}.${fraction}`] : []), ...(exact ? [spellAmount(exact, currency)] : [])];
}

/** One term for each word typed. A line must match them all, in any order. */
export function searchTerms(query: string, currency: string, locale: string): SearchTerm[] {
  const words = fold(query).replace(SPACE_AT_CURRENCY_SIGN, '$1$2').match(TERM);
  return unique(words ?? [])
    .slice(0, MOST_TERMS)
    .map((word) => ({ word, amounts: amountsMeant(word, currency, locale) }));
}
