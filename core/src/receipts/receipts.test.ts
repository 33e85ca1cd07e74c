import { expect, it } from 'vitest';
import { field } from '../tables';
import { kindOfContent, pdfName, storedSize } from '.';

it.each([
  ['a till roll', [1000, 6000], [1000, 6000]],
  ['a small scan', [600, 800], [600, 800]],
  ['a camera photo', [4032, 3024], [2400, 1800]],
  ['an endless screenshot', [1200, 16_000], [600, 8000]],
  ['a line', [1, 30_000], [1, 8000]],
])('sizes %s', (_, [width, height], expected) => {
  expect(Object.values(storedSize({ width, height }))).toEqual(expected);
});

it.each([
  ['\xff\xd8\xff\xe1 %PDF-', 'image'],
  ['\x89PNG\r\n', 'image'],
  ['RIFF\n\0\0\0WEBP', 'image'],
  ['\xef\xbb\xbf%PDF-1.7', 'pdf'],
  ['RIFF\0\0\0\0WAVE', undefined],
  ['<svg/>', undefined],
  ['', undefined],
])('takes %j for %s', (head, kind) => {
  expect(kindOfContent(Uint8Array.from(head, (character) => character.charCodeAt(0)))).toBe(kind);
});

it('makes a name that can be stored from any file name', () => {
  expect(pdfName('Hotel invoice.PDF')).toBe('Hotel invoice');
  expect(field.name.parse(pdfName(`a${'🧾'.repeat(80)}.pdf`))).toBe(`a${'🧾'.repeat(34)}`);
});
