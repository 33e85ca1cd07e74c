import { expect, it } from 'vitest';
import { splitAtLinks } from './links';

it.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(example.org) or ana@example.com', ['https://example.org', 'mailto:ana@example.com']],
  ['javascript:alert(1) file:///notes.txt ftp://example.com fairpenny://join/x 12.50', []],
])('links only web and mail addresses in %j, and keeps every character', (text, hrefs) => {
  const parts = splitAtLinks(text);
  expect(parts.flatMap(({ href }) => href ?? [])).toEqual(hrefs);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
