import type { Amount } from '../text/amounts';
import { cellsOf, drop, joinWords, overlap, startsCell, textOf } from '../text/lines';
import { isMoney, isNumber, type AmountToken, type Token } from '../text/tokens';
import { currenciesOf } from '../vocabulary/currencies';
import { fold, phrases } from '../vocabulary/phrases';
import { balanceKindOf, isSummary, ZERO, type BalanceKind } from '../vocabulary/summaries';
import type { Fields } from './fields';

/** A balance printed on a line of its own or in a summary. */
export interface StatedBalance {
  kind: BalanceKind;
  amount: Amount;
  /** Its figure, where that stands on a line below its label. */
  below?: Token;
}

const OVERDRAWN = phrases('overdrawn, débiteur, deudor, devedor, a debito, soll');

export const labelOf = (tokens: readonly Token[]): string =>
  fold(
    textOf(tokens.filter((token) => !token.date && !token.amount && currenciesOf(token.text).length === 0)),
  );

/** Other text may share the line, so the cells nearest the figure are tried first. */
function kindBefore(tokens: readonly Token[]): BalanceKind | null {
  const [nearest = '', further = ''] = cellsOf(tokens).map(labelOf).filter(Boolean).reverse();
  return balanceKindOf(nearest) ?? balanceKindOf(`${further} ${nearest}`.trim());
}

function signedBy(label: readonly Token[], figure: AmountToken, { movement, balance }: Fields): Amount {
  const { amount } = figure;
  if (amount.mark) return amount;
  const isUnderDebits =
    !balance && movement?.left === figure.left && movement.underLabel && movement.side === 'out';
  return isUnderDebits || OVERDRAWN.foundIn(labelOf(label)) ? { ...amount, mark: 'debit' } : amount;
}

const isDescribedRow = ({ date, movement, text }: Fields): boolean => !!date && !!movement && text.length > 0;

/** Summaries set as a row of labels above a row of figures. */
function balancesBelow(
  label: readonly Token[],
  fields: Fields,
  following: readonly Fields[],
): StatedBalance[] {
  const near = following.filter(({ line }) => drop(fields.line, line) < 4.5);
  return cellsOf(label).flatMap((cell) => {
    if (cell.length > 6) return [];
    const span = joinWords(cell);
    const below = near.flatMap(({ line }) => line.words.filter((token) => overlap(token, span) > 0));
    const figure = below.find(isMoney);
    if (!figure || near.some((row) => isDescribedRow(row) && row.line.words.includes(figure))) return [];
    const text = labelOf([...cell, ...below.slice(0, below.indexOf(figure))]);
    const kind = isSummary(text) && balanceKindOf(text);
    return kind === 'opening' || kind === 'closing' ? [{ kind, amount: figure.amount, below: figure }] : [];
  });
}

/** The balances that a line states, given that it is not a row. */
export function balancesOn(fields: Fields, following: readonly Fields[]): StatedBalance[] {
  const { words } = fields.line;
  const lastWord = words.findLastIndex((token) => !token.amount && /\p{L}{3}/u.test(token.text));
  const balances: StatedBalance[] = [];
  let label: Token[] = [];
  words.forEach((token, index) => {
    const endsLine = index === words.length - 1 && (startsCell(token) || /\d[.,]\d{3}/.test(token.text));
    if (!isNumber(token) || (token.amount.bare && !endsLine)) {
      label.push(token);
      return;
    }
    const kind = kindBefore(label);
    // Where totals come between the label and the balance column, the balance is the one meant.
    const figure = index > lastWord ? (fields.balance ?? token) : token;
    if (kind) balances.push({ kind, amount: signedBy(label, figure, fields) });
    label = [];
  });

  const rest = labelOf(label);
  const kind = balanceKindOf(rest);
  if (kind && ZERO.foundIn(rest)) return [...balances, { kind, amount: { magnitude: 0n, bare: false } }];
  // Where descriptions follow the amounts, so do these labels.
  const figure = fields.balance ?? fields.movement;
  if (kind && figure && isSummary(rest) && rest === labelOf(words)) {
    return [{ kind, amount: signedBy(label, figure, fields) }];
  }
  return [...balances, ...balancesBelow(label, fields, following)];
}
