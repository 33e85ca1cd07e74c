import { monthNamed } from '../vocabulary/months';
import { textOf, type Word } from './lines';

export interface DateParts {
  day: number;
  month: number;
  year?: number;
}

/** Figures alone, as in 03/04/25, stay in printed order until the whole statement shows which is the day. */
export type PrintedDate = DateParts | { figures: number[] };

const YEAR = String.raw`(?<year>(?:19|20)\d\d|\d\d)`;
const DAY = String.raw`(?<day>\d\d?)(?:st|nd|rd|th|er)?`;
const MONTH = String.raw`(?<month>\p{L}{3,12})\.?`;

const SPELT_OUT = [
  String.raw`${DAY}\.?(?: de | ?[-/] ?| )?${MONTH}(?:(?: de | ?[-/] ?|,? ?['’]?)${YEAR})?`,
  String.raw`${MONTH}[-/ ]?${DAY}(?:(?:[-/,]|,? ['’]?)${YEAR})?`,
  String.raw`(?<year>(?:19|20)\d\d)[-/.] ?(?<month>\d\d?|\p{L}{3,12})[-/. ] ?${DAY}`,
  String.raw`(?:${YEAR} ?[年년] ?)?(?<month>\d\d?) ?[月월] ?${DAY} ?[日일]`,
].map((pattern) => new RegExp(`^${pattern}$`, 'iu'));

const FIGURES = /^(\d\d?) ?([-/.]) ?(\d\d?)(?: ?\2 ?((?:19|20)\d\d)|\2(\d\d))?$/;
const MAX_WORDS = 5;
const MAX_GAP = 1.5;

function fromFigures(...printed: (string | undefined)[]): PrintedDate | null {
  const figures = printed.filter(Boolean).map(Number);
  const [first = 0, second = 0] = figures;
  const [low, high] = [Math.min(first, second), Math.max(first, second)];
  return low >= 1 && low <= 12 && high <= 31 ? { figures } : null;
}

export function parseDate(printed: string): PrintedDate | null {
  const text = printed.replace(/T?(?<=T|\d{4})\d\d:\d\d\S*$|[.,:;*)]{1,2}$/, '').replace(/^\(/, '');
  const figures = FIGURES.exec(text);
  if (figures) return fromFigures(figures[1], figures[3], figures[4] ?? figures[5]);
  for (const pattern of SPELT_OUT) {
    const parts = pattern.exec(text)?.groups;
    if (!parts?.month) continue;
    const month = Number(parts.month) || monthNamed(parts.month);
    const day = Number(parts.day);
    if (month && month <= 12 && day >= 1 && day <= 31) {
      return { day, month, year: parts.year ? Number(parts.year) : undefined };
    }
  }
  return null;
}

/** Forms that are dates only because they stand in a date column: 0301, 03 01, 250103, 20250103, 3.01. */
export function parseDateCell(text: string): PrintedDate | null {
  const iso = /^(20\d\d)([01]\d)([0-3]\d)$/.exec(text);
  if (iso) return parseDate(iso.slice(1).join('-'));
  const packed = /^(\d\d) ?(\d\d) ?((?:20)?\d\d)?$/.exec(text);
  return packed ? fromFigures(...packed.slice(1)) : parseDate(text);
}

/** The longest date that starts at a word, and the index after it. */
export function dateAt(words: readonly Word[], start: number): { date: PrintedDate; end: number } | null {
  const first = words[start]?.text ?? '';
  if (first.length > 30 || (!/\d/.test(first) && !monthNamed(first))) return null;
  let end = start + 1;
  while (end < start + MAX_WORDS && (words[end]?.gap ?? Infinity) < MAX_GAP) end++;
  for (; end > start; end--) {
    const text = textOf(words.slice(start, end));
    // In "02 Jan 03 Jan", 03 is the day of a second date and not a year.
    if (/^\d.* \d\d$/.test(text) && monthNamed(words[end]?.text ?? '')) continue;
    const date = parseDate(text);
    if (date) return { date, end };
  }
  return null;
}
