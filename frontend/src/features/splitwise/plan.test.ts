import { field } from '@fairpenny/core/tables';
import { expect, it } from 'vitest';
import { groupNameFrom, likelySelf, planGroups } from './plan';

it.each([
  ['lisbon-trip_2026-05-31_export.csv', 'Lisbon trip'],
  ['flat-4b_2026-05-31_export (2).csv', 'Flat 4b'],
  ['Übernachtung.CSV', 'Übernachtung'],
  ['export.csv', ''],
])('names the group of %s', (fileName, name) => expect(groupNameFrom(fileName)).toBe(name));

it.each([
  ['ana silva', 'Ana Silva'],
  ['Zoe', 'Zoë Roux'],
  ['Ana', undefined],
  ['Ben', undefined],
])('takes %s for %s', (displayName, expected) => {
  const people = ['Ana Silva', 'Ana Costa', 'Zoë Roux'].map((name) => ({ name, removed: false }));
  expect(likelySelf(people, displayName)).toBe(expected);
});

it('keeps a long name valid when the currency is added to it', () => {
  const file = { entries: [{ currency: 'EUR' }, { currency: 'JPY' }, { currency: 'JPY' }] };
  const names = planGroups(file, `a${'🏝'.repeat(34)}`).map((group) => field.name.parse(group.name));
  expect(names.map((name) => name.slice(-5))).toEqual(['(JPY)', '(EUR)']);
});
