import { AppError } from '@fairpenny/core/errors';
import { storedSize } from '@fairpenny/core/receipts';
import sharp from 'sharp';

/** A few kilobytes can declare billions of pixels. The app itself sends at most 15 million. */
const MAX_PIXELS = 65_000_000;
const TIMEOUT = { seconds: 30 };
const THUMBNAIL = { width: 288, height: 360, position: 'top' };

// No image is read twice, so a cache would only hold on to memory.
sharp.cache(false);

/** Encodes the pixels afresh, upright and on white. Nothing else of the file survives. */
export async function cleanImage(bytes: Uint8Array): Promise<{ full: Uint8Array; thumbnail: Uint8Array }> {
  try {
    const image = sharp(bytes, { limitInputPixels: MAX_PIXELS, autoOrient: true });
    const full = await image
      .resize({ ...storedSize((await image.metadata()).autoOrient), fit: 'fill' })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .timeout(TIMEOUT)
      .toBuffer();
    return {
      full,
      thumbnail: await sharp(full).resize(THUMBNAIL).jpeg({ quality: 72 }).timeout(TIMEOUT).toBuffer(),
    };
  } catch {
    throw new AppError('receipt_unreadable');
  }
}
