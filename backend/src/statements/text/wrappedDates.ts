import { parseDate } from './dates';
import { cellsOf, drop, joinWords, overlap, textOf, type Line, type Word } from './lines';

interface Piece {
  line: Line;
  cell: Word[];
}

const MAX_LINE_STEP = 1.7;

/** The cells stacked directly under a cell, as far as a date could reach. */
function piecesBelow(top: Piece, following: readonly Line[]): Piece[] {
  const span = joinWords(top.cell);
  const pieces: Piece[] = [];
  for (const line of following) {
    if (pieces.length === 2 || drop((pieces.at(-1) ?? top).line, line) > MAX_LINE_STEP) break;
    const cell = cellsOf(line.words).find((other) => overlap(joinWords(other), span) > 0);
    if (cell) pieces.push({ line, cell });
  }
  return pieces;
}

function pullUp(top: Piece, following: readonly Line[]): void {
  for (const pieces = piecesBelow(top, following); pieces.length > 0; pieces.pop()) {
    const text = textOf([top, ...pieces].flatMap(({ cell }) => cell))
      .replace(/([-/]) /g, '$1')
      .replace(/^(\d\d?([-/.])\d\d?) (?=\d{4}$)/, '$1$2');
    if (!parseDate(text)) continue;
    const [first] = top.cell;
    top.line.words = top.line.words.flatMap((word) => {
      if (word === first) return { ...joinWords(top.cell), text };
      return top.cell.includes(word) ? [] : word;
    });
    for (const { line, cell } of pieces) line.words = line.words.filter((word) => !cell.includes(word));
    return;
  }
}

/** Rejoins dates that a narrow column broke over two or three lines. */
export function joinWrappedDates(original: readonly Line[]): Line[] {
  const lines = original.map((line) => ({ ...line }));
  lines.forEach((line, index) => {
    for (const cell of cellsOf(line.words).slice(0, 3)) {
      if (cell.length <= 2) pullUp({ line, cell }, lines.slice(index + 1, index + 5));
    }
  });
  return lines.filter((line) => line.words.length > 0);
}
