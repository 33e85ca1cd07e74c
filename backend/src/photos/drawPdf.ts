import { AppError } from '@fairpenny/core/errors';
import { DRAWN_PAGES, storedSize } from '@fairpenny/core/receipts';
// Unlike PDF.js, PDFium brings the standard fonts and the decoders for scans, so the host needs none.
import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import sharp, { type OverlayOptions } from 'sharp';

/** A4 at 150 dots an inch. */
const WIDTH = 1240;
const GAP = 24;
/** No page begins further down, so that long ones stay legible and fit in memory. */
const LOWEST_TOP = 6500;

async function stackPages(pdf: PDFiumDocument): Promise<Uint8Array> {
  const pages: OverlayOptions[] = [];
  let top = 0;
  for (let index = 0; index < Math.min(pdf.getPageCount(), DRAWN_PAGES) && top <= LOWEST_TOP; index++) {
    const page = pdf.getPage(index);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const size = storedSize({ width: WIDTH, height: (WIDTH * originalHeight) / originalWidth });
    const { data } = await page.render({ ...size, render: 'bitmap' });
    pages.push({ input: Buffer.from(data), raw: { ...size, channels: 4 }, top, left: 0 });
    top += size.height + GAP;
  }
  return sharp({ create: { width: WIDTH, height: top - GAP, channels: 3, background: 'grey' } })
    .composite(pages)
    .png({ compressionLevel: 1 })
    .toBuffer();
}

/** One picture of the first pages, each below the other. */
export async function drawPdf(bytes: Uint8Array): Promise<Uint8Array> {
  const library = await PDFiumLibrary.init();
  try {
    return await stackPages(await library.loadDocument(bytes));
  } catch {
    throw new AppError('receipt_unreadable');
  }
}
