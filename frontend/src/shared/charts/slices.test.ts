import { expect, it } from 'vitest';
import { middleOf, partToward, slicesOf } from './slices';

const slices = slicesOf([{ value: 60 }, { value: -20 }, { value: 0 }, { value: 39 }, { value: 1 }]);

it('fills the circle with the parts above zero', () => {
  expect(slices.map(({ from, to }) => [from, to])).toEqual([
    [0, 0.6],
    [0.6, 0.99],
    [0.99, 1],
  ]);
});

it('runs clockwise from the top, and finds each part under its own label', () => {
  expect(partToward(slices, 1, -90)).toEqual({ value: 60 });
  expect(partToward(slices, -1, -90)).toEqual({ value: 1 });
  for (const slice of slices) {
    const { x, y } = middleOf(slice, 80);
    expect(partToward(slices, x, y)).toBe(slice.part);
  }
});
