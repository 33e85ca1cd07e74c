import { neighbours } from '../tally';
import { amountAt, markOf, type Amount, type NumberStyle } from './amounts';
import { dateAt, type PrintedDate } from './dates';
import { cellsOf, drop, joinWords, overlap, textOf, type Line, type Word } from './lines';

/** A word, or several that make one date or one amount. */
export interface Token extends Word {
  date?: PrintedDate;
  amount?: Amount;
}

export type AmountToken = Token & { amount: Amount };
export type DateToken = Token & { date: PrintedDate };
export type TokenLine = Line<Token>;

export const isNumber = (token: Token): token is AmountToken => token.amount !== undefined;
export const isMoney = (token: Token): token is AmountToken => token.amount?.bare === false;
export const isDate = (token: Token): token is DateToken => token.date !== undefined;

function numberStyleOf(lines: readonly Line[], currencyDigits: number): NumberStyle {
  const text = lines.flatMap((line) => cellsOf(line.words).map(textOf)).join('\n');
  const tally = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  const commas = tally(/\d,\d\d(?![\d.,])/g);
  // Leaves out what could be a day and a month.
  const dots = tally(/(?<![\d.])(?![0-3]\d\.(?:0[1-9]|1[0-2]))\d{1,13}\.\d\d(?![\d.,])/g);
  const thousands = tally(/\d[.,]\d{3}(?![\d.,])/g);
  return {
    decimals: commas + dots > thousands ? 2 : currencyDigits,
    decimalComma: commas > dots,
    spacedThousands: tally(/\d \d{3}[.,]\d\d(?!\d)/g) >= tally(/\d[.,'’]\d{3}[.,]\d\d(?!\d)/g),
  };
}

function tokensOf(words: readonly Word[], style: NumberStyle): Token[] {
  const tokens: Token[] = [];
  for (let start = 0; start < words.length;) {
    const date = dateAt(words, start);
    const amount = amountAt(words, start, style);
    // 01.05 is a date where amounts have a decimal comma, and where it leads a line.
    const leads =
      start < 2 &&
      start + 2 < words.length &&
      tokens.every((token) => token.date && /^[\d.]+$/.test(token.text));
    const { end, ...meaning } = (date && (style.decimalComma || leads || date.end > (amount?.end ?? 0))
      ? date
      : amount) ?? { end: start + 1 };
    const parts = words.slice(start, end);
    // A currency or a sign in the next column must not draw the figure under that column's label.
    const { right } = joinWords('amount' in meaning ? (cellsOf(parts)[0] ?? parts) : parts);
    tokens.push({ ...joinWords(parts), right, ...meaning });
    start = end;
  }
  return tokens;
}

/** In a summary set as "10.00 - 4.00 + 1.00 = 7.00", the operators are not the signs of the figures. */
function withoutOperators(words: readonly Word[]): readonly Word[] {
  const equals = words.findIndex(({ text }) => text === '=');
  if (equals < 0 || /\p{L}{4}/u.test(textOf(words))) return words;
  return words.filter(({ text }, index) => index === 0 || index > equals || !/^[-+=]$/.test(text));
}

/** A narrow column pushes the CR or DR on to the next line. */
function liftMarks(upper: TokenLine, lower: TokenLine): void {
  if (drop(upper, lower) > 1.7) return;
  for (const [word, ...rest] of cellsOf(lower.words)) {
    if (!word || rest.length > 0 || !/^(cr|dr)$/i.test(word.text)) continue;
    const figure = upper.words.filter(isMoney).find((token) => overlap(token, word) > 0);
    if (!figure) continue;
    figure.amount.mark = markOf(word.text);
    lower.words = lower.words.filter((other) => other !== word);
  }
}

/** Finds the dates and amounts on every line, in the number style of the statement as a whole. */
export function tokenize(lines: readonly Line[], currencyDigits: number): TokenLine[] {
  const style = numberStyleOf(lines, currencyDigits);
  const tokenLines = lines.map((line) => ({ ...line, words: tokensOf(withoutOperators(line.words), style) }));
  for (const [upper, lower] of neighbours(tokenLines)) liftMarks(upper, lower);
  return tokenLines;
}
