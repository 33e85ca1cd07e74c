import type { DecimalMark } from '../questions';
import { currencyNamed, isSharedSymbol } from './currencies';

/** A number as a cell writes it, taken apart, before its decimal mark is known. */
export interface Figure {
  /** Digits and the marks between them. */
  digits: string;
  negative: boolean;
  /** Marked "CR" or with a plus, as card statements mark the few rows that are not spending. */
  credit?: boolean;
  currency?: string;
}

const BARE = /^-?\d+([.,]\d+)?$/;
const DECORATED = /^(\D*?)((?:\d[\d.,' ]*)?\d(?:e[+-]?\d{1,2})?)(\D*)$/i;
const LONGEST_FIGURE = 64;
const EITHER_MARK = /^[1-9]\d{0,2}[.,]\d{3}$/;

// Groups of two are how lakhs and crores are written.
const SHAPES: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{2,3})*[,' ]\d{3})(?:\.(\d+))?(e.+)?$/i,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d+))?(e.+)?$/i,
};

export const DECIMAL_MARKS: readonly DecimalMark[] = ['.', ','];

/** Whether the digits read as well with either decimal mark, as 1.234 does. */
export const isAmbiguous = (figure: Figure): boolean => EITHER_MARK.test(figure.digits);

/** The decimal mark of a figure that is not ambiguous. */
export const markOf = (figure: Figure): DecimalMark => (SHAPES['.'].test(figure.digits) ? '.' : ',');

/** The figure as text that `Decimal` takes. */
export function decimalOf({ digits, negative }: Figure, mark: DecimalMark): string {
  const plain = mark === '.' ? digits.replace(/[,' ]/g, '') : digits.replace(/[.' ]/g, '').replace(',', '.');
  return negative ? `-${plain}` : plain;
}

function parseDecorated(text: string): Figure | null {
  if (!text || text.length > LONGEST_FIGURE) return null;
  const plain = text
    .normalize('NFKC')
    .replace(/[\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/’/g, "'")
    .replace(/^'/, '')
    .replace(/(^|[-+( $€£])([.,]\d)/, (_, before: string, fraction: string) => `${before}0${fraction}`);
  const [, before = '', digits, after = ''] = DECORATED.exec(plain) ?? [];
  if (!digits || !DECIMAL_MARKS.some((mark) => SHAPES[mark].test(digits))) return null;

  const [, suffix = after, side = ''] = /^(|.* )(CR|DR|Cr|Dr|[CDSH])$/.exec(after) ?? [];
  const around = before + suffix;
  const signs = around.replace(/[^-+()]/g, '');
  const unit = around.replace(/[-+() ]/g, '');
  const currency = unit ? currencyNamed(unit) : undefined;
  if (!['', '+', '-', '()'].includes(signs) || (unit && !currency && !isSharedSymbol(unit))) return null;

  const negative = signs === '-' || signs === '()' || /^[DS]/.test(side);
  const credit = signs === '+' || /^[CH]/.test(side);
  return negative && credit ? null : { digits, negative, credit, currency };
}

/** The quick way, for the great majority of cells: digits with at most a minus and one mark. */
export function parseBareFigure(text: string): Figure | null {
  if (text.length > LONGEST_FIGURE || !BARE.test(text)) return null;
  const negative = text.startsWith('-');
  return { digits: negative ? text.slice(1) : text, negative };
}

/** Takes 1'234.50, (12.00), 12,00- €, -$3 and 9.99 DR. Anything else around the digits makes it no number. */
export const parseFigure = (text: string): Figure | null => parseBareFigure(text) ?? parseDecorated(text);

export const isFigure = (text: string): boolean => parseFigure(text) !== null;
