import { expect, it } from 'vitest';
import { newcomersBeside } from './newcomers';

const ben = { name: 'Ben', userId: null };
const read = (typed: string) =>
  newcomersBeside([{ name: 'Ana', userId: 'ana' }]).safeParse({ listed: [ben], typed });

it('counts the names that are still in the field', () => {
  expect(read(' Chi, Dev ').data?.map(({ name }) => name)).toEqual(['Ben', 'Chi', 'Dev']);
  expect(read('  ').data).toEqual([ben]);
});

it.each([
  ['ana', 'nameTaken'],
  ['BEN', 'nameTaken'],
  ['Chi, chi', 'nameTaken'],
  ['x'.repeat(71), 'tooLong'],
])('refuses %s', (typed, message) => {
  expect(read(typed).error?.issues).toMatchObject([{ message }]);
});
