import {
  decodePDFRawStream,
  ParseSpeeds,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFRawStream,
  PDFStream,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { AppError } from '@fairpenny/core/errors';
import { bareJpeg } from './bareJpeg';

const names = (...keys: string[]): PDFName[] => keys.map((key) => PDFName.of(key));

/** Descriptions, editors' private data and map positions. */
const HIDDEN = names(
  'Metadata',
  'PieceInfo',
  'LastModified',
  'PTEX.FileName',
  'PTEX.InfoDict',
  'Thumb',
  'Measure',
  'LGIDict',
);
/** Scripts, attached files, dates and authors. Elsewhere, keys this short may name a font or an image. */
const HIDDEN_IN_PAGE_OR_NOTE = names('AA', 'AF', 'FS', 'M', 'CreationDate', 'T');

const FILTER = PDFName.of('Filter');
const JPEG = PDFName.of('DCTDecode');
const ACTION = PDFName.of('A');

function scrubPageOrNote(dict: PDFDict): void {
  for (const key of HIDDEN_IN_PAGE_OR_NOTE) dict.delete(key);
  const action = dict.lookup(ACTION);
  const isLink = action instanceof PDFDict && action.lookup(PDFName.of('S')) === PDFName.of('URI');
  if (isLink) action.delete(PDFName.of('Next'));
  else dict.delete(ACTION);
}

function scrub(object: PDFObject): void {
  if (object instanceof PDFStream) scrub(object.dict);
  if (object instanceof PDFArray) object.asArray().forEach(scrub);
  if (!(object instanceof PDFDict)) return;
  for (const key of HIDDEN) object.delete(key);
  if (names('Parent', 'Kids', 'Rect').some((key) => object.has(key))) scrubPageOrNote(object);
  object.values().forEach(scrub);
}

/** A photo that was saved as a PDF still holds where it was taken. */
function withBarePhoto(stream: PDFRawStream): PDFRawStream {
  const { dict, contents } = stream;
  const filter = dict.lookup(FILTER);
  const filters = filter instanceof PDFArray ? filter.asArray() : [filter];
  if (filters.pop() !== JPEG) return stream;
  if (filters.length === 0) return PDFRawStream.of(dict, bareJpeg(contents));

  dict.set(FILTER, dict.context.obj(filters));
  const jpeg = decodePDFRawStream(stream).decode();
  dict.set(FILTER, JPEG);
  dict.delete(PDFName.of('DecodeParms'));
  return PDFRawStream.of(dict, bareJpeg(jpeg));
}

async function copyPages(bytes: Uint8Array): Promise<Uint8Array> {
  // Many invoices are locked against editing, and open with the empty password.
  const source = await PDFDocument.load(bytes, {
    password: '',
    updateMetadata: false,
    parseSpeed: ParseSpeeds.Fastest,
  });
  if (source.getPageCount() === 0) throw new Error('The PDF has no pages');
  for (const [ref, object] of source.context.enumerateIndirectObjects()) {
    scrub(object);
    if (object instanceof PDFRawStream) source.context.assign(ref, withBarePhoto(object));
  }
  const copy = await PDFDocument.create({ updateMetadata: false });
  for (const page of await copy.copyPages(source, source.getPageIndices())) copy.addPage(page);
  return copy.save({ objectsPerTick: Infinity });
}

/** A new PDF of the same pages. The author, the dates and earlier revisions stay behind with the old one. */
export const cleanPdf = (bytes: Uint8Array): Promise<Uint8Array> =>
  copyPages(bytes).catch(() => {
    throw new AppError('receipt_unreadable');
  });
