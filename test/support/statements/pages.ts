import type { ReadOptions, Statement } from '@fairpenny/core/api/statements';
import { parseStatement } from '../../../backend/src/statements/parse';
import type { TextRun } from '../../../backend/src/statements/text/lines';

const SIZE = 10;
const LETTER_WIDTH = 6;
const LINE_HEIGHT = 12;

/** Sets plain text on a typewriter's grid. A line of `~~~` starts a new page. */
export const pagesOf = (text: string): TextRun[][] =>
  text.split(/^ *~~~$/m).map((page) =>
    page.split('\n').flatMap((line, row) =>
      [...line.matchAll(/\S+(?: \S+)*/g)].map(({ 0: cell, index }) => ({
        text: cell,
        left: index * LETTER_WIDTH,
        right: (index + cell.length) * LETTER_WIDTH,
        y: row * LINE_HEIGHT,
        size: SIZE,
      })),
    ),
  );

export const parseText = (text: string, options?: ReadOptions): Statement =>
  parseStatement(pagesOf(text), options);

export const datesAndAmounts = ({ rows }: Statement): string[] =>
  rows.map((row) => `${row.date} ${row.amountMinor}`);
