import { sumBy } from '../tally';

export interface Span {
  left: number;
  right: number;
}

/** Text drawn in one go. `y` is its baseline and grows down the page; `size` is its font size. */
export interface TextRun extends Span {
  text: string;
  y: number;
  size: number;
}

export interface Word extends Span {
  text: string;
  /** The blank before the word, in font sizes. Infinite at the start of a line. */
  gap: number;
}

export interface Line<W extends Word = Word> {
  page: number;
  y: number;
  size: number;
  words: W[];
}

interface Stroke {
  y: number;
  size: number;
  runs: TextRun[];
}

// In font sizes. A typewriter's space is 0.6 wide.
const CELL_GAP = 0.75;
const LETTER_GAP = 0.12;
const BASELINE_DRIFT = 0.5;

/** Negative when the spans are apart. */
export const overlap = (a: Span, b: Span): number => Math.min(a.right, b.right) - Math.max(a.left, b.left);

/** The end of a line, where there is no word, also ends a cell. */
export const startsCell = (word: Word | undefined): boolean => !word || word.gap > CELL_GAP;

export const textOf = (words: readonly Word[]): string => words.map((word) => word.text).join(' ');

/** How far one line is below another, in font sizes. Infinite across pages. */
export const drop = (upper: Line | undefined, lower: Line | undefined): number =>
  upper && lower && upper.page === lower.page
    ? (lower.y - upper.y) / Math.max(upper.size, lower.size)
    : Infinity;

export function cellsOf<W extends Word>(words: readonly W[]): W[][] {
  const cells: W[][] = [];
  for (const word of words) {
    const cell = cells.at(-1);
    if (cell && !startsCell(word)) cell.push(word);
    else cells.push([word]);
  }
  return cells;
}

export const joinWords = (words: readonly Word[]): Word => ({
  text: textOf(words),
  left: words[0]?.left ?? 0,
  right: words.at(-1)?.right ?? 0,
  gap: words[0]?.gap ?? Infinity,
});

const isLevel = (a: Stroke, b: Stroke | TextRun): boolean =>
  Math.abs(a.y - b.y) <= BASELINE_DRIFT * Math.min(a.size, b.size) &&
  Math.max(a.size, b.size) < 2.2 * Math.min(a.size, b.size);

/** A PDF gives only a run's width, so its words are placed by typical letter widths. */
const widthOf = (text: string): number =>
  sumBy([...text], (letter) => (/[\s.,:'/ijlI]/.test(letter) ? 0.5 : 1));

/** Blanks, dot leaders, ruled lines, and the end of a date that runs into the next column. */
const WORD_BREAK = /(\s+|[._]{3,}|\||(?<=\d\d[./]\d\d[./]20\d\d)(?=\p{L}{2}|\d\d[./]))/u;
const LETTER_SPACED = /^\S( \S){3,}$/;

function plainText(printed: string): string {
  const text = printed
    .normalize('NFKC')
    .replace(/[\p{Cc}\p{Co}]/gu, ' ')
    .replace(/[‐-―−\u00ad]/g, '-');
  return LETTER_SPACED.test(text) ? text.replaceAll(' ', '') : text;
}

function wordsOf({ runs, size }: Stroke): Word[] {
  const words: Word[] = [];
  for (const run of runs) {
    const text = plainText(run.text);
    const scale = (run.right - run.left) / widthOf(text);
    let right = run.left;
    text.split(WORD_BREAK).forEach((piece, index) => {
      const left = right;
      right += widthOf(piece) * scale;
      if (index % 2 === 1 || !piece) return;
      const last = words.at(-1);
      if (last && index === 0 && Math.abs(left - last.right) < LETTER_GAP * size) {
        last.text += piece;
        last.right = right;
      } else words.push({ text: piece, left, right, gap: Infinity });
    });
  }
  return words;
}

/** Runs drawn one after another, left to right. Text drawn twice to look bold counts once. */
function strokesOf(runs: readonly TextRun[]): Stroke[] {
  const strokes: Stroke[] = [];
  const lastDrawn = new Map<string, TextRun>();
  for (const run of runs) {
    const twin = lastDrawn.get(run.text);
    if (!(run.size > 0) || (twin && Math.hypot(twin.left - run.left, twin.y - run.y) < run.size / 10))
      continue;
    lastDrawn.set(run.text, run);
    const stroke = strokes.at(-1);
    const last = stroke?.runs.at(-1);
    if (stroke && last && isLevel(stroke, run) && run.left > last.left) stroke.runs.push(run);
    else strokes.push({ y: run.y, size: run.size, runs: [run] });
  }
  return strokes;
}

/** A page's lines, top first. Text printed over other text, such as a footer on a row, gets its own line. */
export function linesOf(runs: readonly TextRun[], page: number): Line[] {
  const lines: (Stroke & { words: Word[] })[] = [];
  for (const stroke of strokesOf(runs).sort((a, b) => a.y - b.y)) {
    const collides = (run: TextRun): boolean => stroke.runs.some((own) => overlap(own, run) > stroke.size);
    const line = lines.slice(-3).find((other) => isLevel(other, stroke) && !other.runs.some(collides));
    if (line) {
      line.runs = line.runs.concat(stroke.runs);
      line.words = line.words.concat(wordsOf(stroke));
    } else lines.push({ ...stroke, words: wordsOf(stroke) });
  }
  return lines
    .filter((line) => line.words.length > 0)
    .map(({ y, size, words }) => ({
      page,
      y,
      size,
      words: words
        .sort((a, b) => a.left - b.left)
        .map((word, index) => ({
          ...word,
          gap: (word.left - (words[index - 1]?.right ?? -Infinity)) / size,
        })),
    }));
}
