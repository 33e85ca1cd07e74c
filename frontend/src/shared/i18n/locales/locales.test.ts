import { expect, it } from 'vitest';
import de from './de';
import en from './en';

const placeholders = (texts) =>
  typeof texts === 'string'
    ? [...new Set(texts.match(/{{\w+/g))].filter((name) => name !== '{{count').sort()
    : Object.fromEntries(Object.entries(texts).map(([key, value]) => [key, placeholders(value)]));

it('has the same texts with the same placeholders in both languages', () => {
  expect(placeholders(de)).toEqual(placeholders(en));
});
