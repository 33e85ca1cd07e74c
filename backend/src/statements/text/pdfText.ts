import { groupBy } from '@fairpenny/core/collections';
import { AppError } from '@fairpenny/core/errors';
import { LIMITS } from '@fairpenny/core/limits';
import { getDocumentProxy } from 'unpdf';
import { maxBy, sumBy } from '../tally';
import type { TextRun } from './lines';

interface PdfItem {
  str: string;
  width: number;
  transform: number[];
}

/** Recognised text on a scan leans a little; a watermark leans a lot. */
const MAX_TILT = (8 * Math.PI) / 180;
const QUARTER_TURN = Math.PI / 2;

function quarterTurnsOf({ transform: [a = 1, b = 0] }: PdfItem): number | null {
  const angle = Math.atan2(b, a);
  const turns = Math.round(angle / QUARTER_TURN);
  return Math.abs(angle - turns * QUARTER_TURN) > MAX_TILT ? null : (turns + 4) % 4;
}

/** Turns the page so that most of its text is upright, and drops the rest: watermarks and margin notes. */
function uprightRuns(items: PdfItem[]): TextRun[] {
  const directions = [...groupBy(items, quarterTurnsOf)].filter(([turns]) => turns !== null);
  const [turns, upright = []] = maxBy(directions, ([, group]) => sumBy(group, ({ str }) => str.length)) ?? [];
  const cos = Math.round(Math.cos((turns ?? 0) * QUARTER_TURN));
  const sin = Math.round(Math.sin((turns ?? 0) * QUARTER_TURN));
  return upright.map(({ str, width, transform: [, , c = 0, d = 0, x = 0, y = 0] }) => {
    const left = x * cos + y * sin;
    return { text: str, left, right: left + width, y: x * sin - y * cos, size: Math.hypot(c, d) };
  });
}

/** Each page's text with its positions, in the order in which it was drawn. */
export async function readPdfText(bytes: Uint8Array): Promise<TextRun[][]> {
  try {
    const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
    if (pdf.numPages > LIMITS.statementPages) {
      throw new AppError('statement_too_long', { limit: LIMITS.statementPages });
    }
    const pages: TextRun[][] = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      const { items } = await page.getTextContent();
      pages.push(uprightRuns(items.flatMap((item) => ('str' in item && item.str.trim() ? [item] : []))));
      page.cleanup();
    }
    return pages;
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('unsupported_statement');
  }
}
