import { expect, it } from 'vitest';
import { Suggestions } from '.';

const suggestions = new Suggestions(
  Object.entries({
    'Phở in Hanoi': 'dining',
    'Hotel Hanoi': 'lodging',
    'Weekly shop': 'groceries',
    'Coffee beans': 'groceries',
    'Taxi fund': 'general',
    '🍕 night': 'dining',
  }).map(([description, categoryId]) => ({ description, categoryId })),
  { transport: 'taxi fähre', dining: 'coffee dinner' },
);

it.each([
  ['pho', ['Phở in Hanoi']],
  ['han ho', ['Hotel Hanoi']],
  ['Weekly shop', []],
  ['(.*', []],
  ['🍕', ['🍕 night']],
])('completes "%s"', (typed, expected) => {
  expect(suggestions.descriptions(typed).map((habit) => habit.description)).toEqual(expected);
});

it.each([
  ['weekly SHOP ', 'groceries'],
  ['Corner shop', 'groceries'],
  ['Coffee', 'groceries'],
  ['Hotel dinner', 'dining'],
  ['Fähre', 'transport'],
  ['Taxi fund', 'general'],
  ['Hanoi', 'general'],
  ['', 'general'],
])('files "%s" under %s', (description, expected) => {
  expect(suggestions.category(description)).toBe(expected);
});
