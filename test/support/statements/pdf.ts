import { pagesOf } from './pages';

export const SMALL_STATEMENT = `
  Date         Description          Paid out    Paid in     Balance
               Opening balance                              £100.00
  13/03/2025   Corner bakery            4.20                  95.80
  14/03/2025   Wages                             900.00      995.80
               Closing balance                              £995.80`;

interface PdfOptions {
  /** Further entries for each content stream's dictionary, and for the trailer. */
  stream?: string;
  trailer?: string;
}

/** A PDF with one page for each content stream. Strings are Latin-1, a byte to a character. */
export function pdfOf(contents: string[], { stream = '', trailer = '' }: PdfOptions = {}): Buffer {
  const kids = contents.map((_, index) => `${4 + 2 * index} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${kids}] /Count ${contents.length} /MediaBox [0 0 800 800] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Courier /Encoding /WinAnsiEncoding >>',
    ...contents.flatMap((content, index) => [
      `<< /Type /Page /Parent 2 0 R /Resources << /Font << /F 3 0 R >> >> /Contents ${5 + 2 * index} 0 R >>`,
      `<< /Length ${content.length} ${stream} >>\nstream\n${content}\nendstream`,
    ]),
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const end = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailer} >>\nstartxref\n${body.length}\n%%EOF`;
  return Buffer.from(body + table + end, 'latin1');
}

/** The content streams that draw some plain text. */
export const drawText = (text: string): string[] =>
  pagesOf(text).map((runs) =>
    runs.map((run) => `BT /F ${run.size} Tf ${run.left} ${760 - run.y} Td (${run.text}) Tj ET`).join('\n'),
  );
