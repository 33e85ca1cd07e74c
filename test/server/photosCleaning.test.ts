import { deflateSync } from 'node:zlib';
import { degrees, PDFDocument, PDFName, PDFRawStream, PDFString, rgb } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { cleanReceipt } from '../../backend/src/photos/clean';
import { cleanPdf } from '../../backend/src/photos/cleanPdf';
import * as images from '../support/images';

const { describeImage, invoicePdf, SECRET } = images;

describe('a photo', () => {
  it('comes out upright and without its position, and so does its thumbnail', async () => {
    const sent = await images.sidewaysPhotoWithGps();
    expect(await describeImage(sent)).toMatchObject({ width: 800, hasMetadata: true });
    const { full, thumbnail } = await cleanReceipt(sent);
    expect(await describeImage(full)).toEqual(images.UPRIGHT_AND_BARE);
    expect(await describeImage(thumbnail)).toEqual({ ...images.UPRIGHT_AND_BARE, width: 288, height: 360 });
  });

  it('of a till roll keeps every pixel', async () => {
    const { full } = await cleanReceipt(await images.tillRoll());
    expect(await describeImage(full)).toMatchObject({ format: 'jpeg', width: 1000, height: 6000 });
  });

  it('with a transparent ground is put on white', async () => {
    const clear = sharp({ create: { width: 9, height: 9, channels: 4, background: '#0000' } });
    const { full } = await cleanReceipt(await clear.webp().toBuffer());
    expect(Math.min(...(await sharp(full).raw().toBuffer()))).toBe(255);
  });
});

describe('a PDF', () => {
  const objectsOf = (pdf) => pdf.context.enumerateIndirectObjects();
  const photoIn = (pdf) => objectsOf(pdf).find(([, object]) => String(object.dict).includes('/DCTDecode'));
  const textOf = async (bytes) => (await extractText(new Uint8Array(bytes), { mergePages: true })).text;

  it('keeps its pages, and loses its author, attachments, scripts and the position of its photo', async () => {
    const sent = await invoicePdf(({ context }, page) => {
      page.node.set(PDFName.of('Metadata'), context.register(context.stream(SECRET)));
      const script = { S: 'JavaScript', JS: PDFString.of('app.alert(1)') };
      const note = context.obj({ Subtype: 'Text', Rect: [0, 0, 9, 9], T: PDFString.of(SECRET), A: script });
      page.node.addAnnot(context.register(note));
    });
    const { kind, full } = await cleanReceipt(sent);
    expect(kind).toBe('pdf');
    expect(await textOf(full)).toBe('Hotel Miradouro: 240.00 EUR');

    const pdf = await PDFDocument.load(full, { updateMetadata: false });
    expect(objectsOf(pdf).join()).not.toMatch(/Secret|Author|CreationDate|JavaScript|EmbeddedFile|Metadata/);
    expect(await describeImage(photoIn(pdf)[1].contents)).toMatchObject({ width: 800, hasMetadata: false });
  });

  it('loses the position of a photo that is packed twice', async () => {
    const sent = await invoicePdf((pdf) => {
      const [ref, { dict, contents }] = photoIn(pdf);
      dict.set(PDFName.of('Filter'), pdf.context.obj(['FlateDecode', 'DCTDecode']));
      pdf.context.assign(ref, PDFRawStream.of(dict, deflateSync(contents)));
    });
    const [, { contents }] = photoIn(await PDFDocument.load(await cleanPdf(sent)));
    expect(await describeImage(contents)).toMatchObject({ width: 800, hasMetadata: false });
  });

  it('is drawn upright, up to its fourth page', async () => {
    const pdf = await PDFDocument.create();
    for (const color of [rgb(1, 0, 0), rgb(0, 1, 0), rgb(0, 1, 0), rgb(0, 0, 1), rgb(0, 1, 0)]) {
      const page = pdf.addPage([200, 400]);
      page.drawRectangle({ width: 200, height: 400, color });
      page.setRotation(degrees(90));
    }
    const { full, pages, thumbnail } = await cleanReceipt(await pdf.save());
    expect(await describeImage(pages)).toEqual({ ...images.UPRIGHT_AND_BARE, width: 1240, height: 2552 });
    expect(await describeImage(thumbnail)).toMatchObject({ width: 288, height: 360, top: 'red' });
    expect((await PDFDocument.load(full)).getPageCount()).toBe(5);
  });

  it('of long pages has fewer of them drawn, at full width', async () => {
    const pdf = await PDFDocument.create();
    for (let count = 0; count < 4; count++) pdf.addPage([200, 1200]);
    const { pages } = await cleanReceipt(await pdf.save());
    expect(await describeImage(pages)).toMatchObject({ width: 1240, height: 7440 });
  });

  it('is drawn with its text, though it brings no font', async () => {
    const pdf = await PDFDocument.create();
    pdf.addPage([100, 30]).drawText('240.00', { x: 5, y: 5 });
    const { channels } = await sharp((await cleanReceipt(await pdf.save())).pages).stats();
    expect(channels[0].mean).toBeLessThan(240);
  });

  it('that is too much to draw is kept without pictures', async () => {
    const { full, ...rest } = await cleanReceipt(await images.undrawablePdf());
    expect(rest).toEqual({ kind: 'pdf' });
    expect((await PDFDocument.load(full)).getPageCount()).toBe(1);
  });

  it('that is locked against editing is taken, and one that needs a password is not', async () => {
    const locked = await invoicePdf((pdf) => pdf.encrypt({ ownerPassword: 'hotel', userPassword: '' }));
    expect(await textOf(await cleanPdf(locked))).toBe('Hotel Miradouro: 240.00 EUR');
    const secret = await invoicePdf((pdf) => pdf.encrypt({ ownerPassword: 'hotel', userPassword: 'guest' }));
    await expect(cleanPdf(secret)).rejects.toMatchObject({ code: 'receipt_unreadable' });
  });
});

it.each([
  ['an empty file', async () => Buffer.alloc(0)],
  ['a drawing that could hold a script', async () => Buffer.from('<svg width="9" height="9"/>')],
  ['half a photo', async () => (await images.noisyPhoto(300, 300)).subarray(0, 30_000)],
  ['a PDF in name only', async () => Buffer.from('%PDF-1.7 and nothing more')],
  ['a pixel bomb', images.pixelBomb],
  ['a PDF that unpacks to 600 MB', images.pdfBomb],
])('refuses %s', async (_, make) => {
  await expect(cleanReceipt(await make())).rejects.toMatchObject({ code: 'receipt_unreadable' });
});
