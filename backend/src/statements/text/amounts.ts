import { currenciesOf } from '../vocabulary/currencies';
import { startsCell, type Word } from './lines';

/** A minus or a plus means opposite things on an account and on a card. Debit and credit never do. */
export type Mark = 'minus' | 'plus' | 'debit' | 'credit';

/** Amounts are exact integers with this many decimal places until the currency is settled. */
export const SCALE = 3;

export interface Amount {
  magnitude: bigint;
  mark?: Mark;
  /** The currency code or symbol printed with it. */
  unit?: string;
  /** Without the usual decimals it could be any number, so only its column can make it money. */
  bare: boolean;
}

export interface NumberStyle {
  decimals: number;
  decimalComma: boolean;
  spacedThousands: boolean;
}

const MARKS = new Map(
  Object.entries({
    minus: '- ( )',
    plus: '+',
    debit: 'dr db d s od af dbit debit debet',
    credit: 'cr c h bij crdt credit kredit',
  }).flatMap(([mark, texts]) => texts.split(' ').map((text) => [text, mark as Mark] as const)),
);

export const markOf = (text: string): Mark | undefined =>
  MARKS.get(text.toLowerCase().replace(/^\((\w+)\.?\)$|^(\w+)\.$/, '$1$2'));

const WHOLE = /^(?:0|[1-9]\d{0,12}|[1-9]\d{0,2}(?:[.,'’ ]\d{3}){1,4}|[1-9]\d?(?:,\d\d){1,4},\d{3})$/;
const AROUND_DIGITS = /^(\D{0,6}?)((?:\d[\d.,'’ ]*|(?<!\p{L})[.,]\d)?\d)(\D{0,8})$/u;
/** Fonts older than a currency's sign, such as the rupee's, draw it in the place of one of these. */
const STRAY_SYMBOL = /^[C`](?=$|[\d,]+\.\d\d$)/;
/** How far a sign may stand from its number, in font sizes. */
const MARK_REACH = 2;

function parseNumber(text: string, style: NumberStyle): Amount | null {
  const fraction = (style.decimals === 3 ? /[.,](\d{1,3})$/ : /[.,](\d{1,2})$/).exec(text)?.[1] ?? '';
  const whole = (fraction ? text.slice(0, -fraction.length - 1) : text) || '0';
  if (!WHOLE.test(whole)) return null;
  return {
    magnitude: BigInt(whole.replace(/\D/g, '') + fraction.padEnd(SCALE, '0')),
    bare: fraction.length < 2,
  };
}

/** What the characters beside a number say of it, or null when they make it something else, such as a rate. */
function parseAffix(text: string): Pick<Amount, 'mark' | 'unit'> | null {
  const mark = markOf(text);
  if (mark) return { mark };
  const unit = text.replace(/[-+()*=⧫¤]/g, '');
  if (unit && unit !== 'R' && currenciesOf(unit).length === 0) return null;
  return { mark: markOf(/[-+()]/.exec(text)?.[0] ?? ''), unit: unit === 'R' ? 'ZAR' : unit || undefined };
}

/** Adds a sign or a currency to an amount, unless it has one already. */
function absorb(amount: Amount, text: string): boolean {
  const affix = parseAffix(text);
  if (!affix || (affix.unit && amount.unit)) return false;
  const isWord = affix.mark === 'debit' || affix.mark === 'credit';
  if (affix.mark && amount.mark && !isWord && !text.includes(')')) return false;
  // A bracket that was opened earlier in the text is not a sign.
  if (!isWord && text.includes(')') && !amount.mark) return false;
  amount.mark = affix.mark ?? amount.mark;
  amount.unit ??= affix.unit;
  return true;
}

const isPrefix = (text: string): boolean =>
  parseAffix(text) !== null && !(markOf(text) && /\w|\)/.test(text));

/** Whether a word belongs to the number before it rather than to what follows. */
function trails(word: Word, next: Word | undefined): boolean {
  if (word.gap > MARK_REACH) return false;
  // A dash midway between two figures fills an empty column.
  if (word.text === '-' && next && startsCell(word) && next.gap < 2 * word.gap) return false;
  if (!next || startsCell(next)) return true;
  return !startsCell(word) && (!markOf(word.text) || /\d/.test(next.text) || isPrefix(next.text));
}

/** The amount that starts at a word, with its sign and currency, and the index after it. */
export function amountAt(
  words: readonly Word[],
  start: number,
  style: NumberStyle,
): { amount: Amount; end: number } | null {
  const textAt = (index: number): string => (words[index]?.text ?? '').replace(STRAY_SYMBOL, '¤');
  let end = start;
  while (end < start + 2 && isPrefix(textAt(end)) && !startsCell(words[end + 1])) end++;
  const prefixes = words.slice(start, end).map((_, offset) => textAt(start + offset));

  let text = textAt(end++);
  while (
    style.spacedThousands &&
    !startsCell(words[end]) &&
    /^\D*[1-9]\d{0,2}( \d{3}){0,3}$/.test(text) &&
    /^\d{3}(?![\d/])/.test(textAt(end))
  ) {
    text += ` ${textAt(end++)}`;
  }

  // Loose kerning can open a blank before the decimal mark.
  if (!startsCell(words[end]) && /\d$/.test(text) && /^[.,]\d\d(?!\d)/.test(textAt(end)))
    text += textAt(end++);

  const parts = text.length <= 40 ? AROUND_DIGITS.exec(text.replace(/(?<=\d)([.,])-{1,2}$/, '$100')) : null;
  const [, before = '', digits = '', after = ''] = parts ?? [];
  const amount = digits ? parseNumber(digits, style) : null;
  if (!amount || (before && !isPrefix(before))) return null;
  if (![...prefixes, before, after].every((affix) => absorb(amount, affix))) return null;

  for (let word = words[end]; word && trails(word, words[end + 1]); word = words[++end]) {
    if (!absorb(amount, word.text)) break;
  }
  const fillsCell = startsCell(words[start]) && startsCell(words[end]);
  if (style.decimals === 0 && (amount.unit || (fillsCell && start > 0))) amount.bare = false;
  return { amount, end };
}
