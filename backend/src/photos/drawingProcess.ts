// The entry of the process that draws one PDF and ends.
import { serveIsolated } from '../isolation/isolated';
import { cleanImage } from './cleanImage';
import { drawPdf } from './drawPdf';

serveIsolated(async (bytes: Uint8Array) => {
  const { full, thumbnail } = await cleanImage(await drawPdf(bytes));
  return { pages: full, thumbnail };
});
