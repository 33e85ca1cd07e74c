import { count, maxBy } from '../tally';
import { roleOf } from '../vocabulary/columns';
import { CURRENCY_LABEL, currenciesOf, EXCHANGE, HOMELANDS } from '../vocabulary/currencies';
import { fold } from '../vocabulary/phrases';
import { hintsAtSummary } from '../vocabulary/summaries';
import { dateAt } from './dates';
import { cellsOf, textOf, type Line, type Word } from './lines';

const IBAN = /\b([A-Z]{2})\d\d ?[A-Z\d]{4} ?\d{4} ?\d{3}/;
const EURO_COUNTRIES = 'AT BE CY DE EE ES FI FR GR HR IE IT LT LU LV MC MT NL PT SI SK'.split(' ');
/** A currency code starts with its country's code. */
const OTHER_IBAN_CURRENCIES = 'GBP CHF SEK NOK DKK ISK PLN CZK HUF RON TRY'.split(' ');

const LABELLED_WEIGHT = 20;
const MAX_LABEL_WORDS = 8;

/** The currency codes and symbols among some words, whether alone or attached to a number. */
export const unitsIn = (words: readonly Word[]): string[] =>
  words
    .filter((word) => !/^\p{L}{2}\d\d(?![\d,.]*[.,])/u.test(word.text))
    .flatMap((word) => word.text.split(/[^\p{L}\p{Sc}]+/u))
    .filter((unit) => currenciesOf(unit).length > 0);

/** In a sentence, a code such as MAD is an abbreviation, unless it follows "in" or stands by a figure. */
function meantAsUnits(cell: readonly Word[]): readonly Word[] {
  if (cell.length <= MAX_LABEL_WORDS) return cell;
  return cell.filter((_, index) => {
    const before = fold(cell[index - 1]?.text ?? '');
    const around = textOf(cell.slice(Math.max(0, index - 1), index + 2));
    return /^(in|en|em|i|w)$/.test(before) || CURRENCY_LABEL.foundIn(before) || /\d/.test(around);
  });
}

/** Descriptions name foreign currencies, so a unit counts by where it stands. */
function weighUnits(lines: readonly Line[]): Map<string, number> {
  const weights = new Map<string, number>();
  for (const { words } of lines) {
    if (unitsIn(words).length === 0) continue;
    const label = fold(textOf(words));
    const isRow = dateAt(words, 0) !== null;
    const isLabelled = !EXCHANGE.foundIn(label) && (CURRENCY_LABEL.foundIn(label) || hintsAtSummary(label));
    cellsOf(words).forEach((cell, index, cells) => {
      const text = textOf(cell);
      const hasFigure = /\d[.,]\d/.test(text);
      const namesColumn = !hasFigure && ['amount', 'in', 'out', 'balance'].includes(roleOf(fold(text)));
      const isInProse = index === 0 || index < cells.length - 1;
      if (isInProse && (isRow || (hasFigure && !isLabelled))) return;
      const weight = !isRow && (isLabelled || namesColumn) ? LABELLED_WEIGHT : 1;
      for (const unit of unitsIn(meantAsUnits(cell))) weights.set(unit, (weights.get(unit) ?? 0) + weight);
    });
  }
  return weights;
}

function ibanCurrency(text: string): string | undefined {
  const country = IBAN.exec(text)?.[1];
  if (!country) return undefined;
  return EURO_COUNTRIES.includes(country)
    ? 'EUR'
    : OTHER_IBAN_CURRENCIES.find((code) => code.startsWith(country));
}

/** The currency that the statement itself points to. `rowUnit` is what most of its rows are printed in. */
export function findCurrency(lines: readonly Line[], assumed?: string, rowUnit?: string): string | undefined {
  const weights = weighUnits(lines);
  const unit = rowUnit ?? maxBy(weights, ([, weight]) => weight)?.[0];
  const candidates = unit ? currenciesOf(unit) : [];
  if (candidates.length === 1) return candidates[0];

  const prose = lines.filter(({ words }) => !dateAt(words, 0)).map(({ words }) => textOf(words));
  const folded = prose.map(fold);
  const homelands = HOMELANDS.map(([code, names]) => ({ code, mentions: count(folded, names.foundIn) }))
    .filter(({ mentions }) => mentions > 0)
    .sort((a, b) => b.mentions - a.mentions);
  const clues = [
    maxBy(
      candidates.filter((code) => (weights.get(code) ?? 0) >= LABELLED_WEIGHT),
      (code) => weights.get(code) ?? 0,
    ),
    ibanCurrency(prose.join('\n')),
    ...homelands.map(({ code }) => code),
  ];
  if (!unit) return clues.find(Boolean);
  return [...clues, assumed].find((code) => code && candidates.includes(code)) ?? candidates[0];
}
