import { randomBytes } from 'node:crypto';
import { createDeflate } from 'node:zlib';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';

/** Written into every kind of metadata, so that a test can look for it in what comes out. */
export const SECRET = 'Taken at 12 Secret Lane';

const plain = (width, height, background) => sharp({ create: { width, height, channels: 3, background } });

export const photo = (background = 'teal') => plain(600, 800, background).jpeg().toBuffer();

/** Lies on its side, as a camera stores it, and holds a position. Upright it is 600×800, red above blue. */
export async function sidewaysPhotoWithGps() {
  return plain(800, 600, 'blue')
    .composite([{ input: await plain(400, 600, 'red').png().toBuffer(), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { ImageDescription: SECRET },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '38/1 42/1 30/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '9/1 8/1 12/1',
      },
    })
    .jpeg()
    .toBuffer();
}

/** Noise does not compress, so this takes about a byte a pixel. */
export const noisyPhoto = (width, height) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 95 })
    .toBuffer();

export const tillRoll = () => plain(1000, 6000, 'ivory').png().toBuffer();

/** 100 million pixels in a small file. */
export const pixelBomb = () => plain(10_000, 10_000, 'white').toColourspace('b-w').png().toBuffer();

/** What a viewer would see of an image, and whether anything else came with it. */
export async function describeImage(bytes) {
  const { format, width, height, exif, xmp, iptc, orientation } = await sharp(bytes).metadata();
  const pixels = await sharp(bytes).resize(1, 8, { fit: 'fill' }).raw().toBuffer();
  const colour = (pixel) => ['red', 'green', 'blue'][pixel.indexOf(Math.max(...pixel))];
  return {
    format,
    width,
    height,
    top: colour(pixels.subarray(0, 3)),
    bottom: colour(pixels.subarray(-3)),
    hasMetadata: Boolean(exif || xmp || iptc || orientation) || Buffer.from(bytes).includes(SECRET),
  };
}

export const UPRIGHT_AND_BARE = {
  format: 'jpeg',
  width: 600,
  height: 800,
  top: 'red',
  bottom: 'blue',
  hasMetadata: false,
};

/** Has an author, an attached file, a script and a photo with a position. `alter` may add to it. */
export async function invoicePdf(alter?) {
  const pdf = await PDFDocument.create();
  pdf.setAuthor(SECRET);
  pdf.addJavaScript('greeting', 'app.alert("Hello")');
  await pdf.attach(Buffer.from(SECRET), 'notes.txt');
  const page = pdf.addPage();
  page.drawText('Hotel Miradouro: 240.00 EUR', { x: 50, y: 700 });
  page.drawImage(await pdf.embedJpg(new Uint8Array(await sidewaysPhotoWithGps())), {
    width: 200,
    height: 150,
  });
  await pdf.flush();
  await alter?.(pdf, page);
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

const packedSpaces = () =>
  buffer(Readable.from(Array(600).fill(Buffer.alloc(2 ** 20, ' '))).pipe(createDeflate({ level: 1 })));

/** Its page unpacks to 600 MB, which only drawing it brings about. */
export const undrawablePdf = () =>
  invoicePdf(async ({ context }, page) =>
    page.node.addContentStream(
      context.register(context.stream(await packedSpaces(), { Filter: 'FlateDecode' })),
    ),
  );

/** A small PDF whose objects unpack to 600 MB. */
export async function pdfBomb() {
  const packed = await packedSpaces();
  const head = `%PDF-1.7\n1 0 obj\n<< /Type /ObjStm /N 1 /First 4 /Filter /FlateDecode /Length ${packed.length} >>\nstream\n`;
  return Buffer.concat([Buffer.from(head), packed, Buffer.from('\nendstream\nendobj\n%%EOF')]);
}
