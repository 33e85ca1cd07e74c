import { expect, it } from 'vitest';
import { isDecisive, maxZoom, zoomed } from './movement';

it('zooms around a point, within bounds', () => {
  const whole = { scale: 1, translateX: 0, translateY: 0, maxScale: 3 };
  expect(zoomed(whole, 2, { x: 50, y: -20 })).toEqual({ scale: 2, translateX: -50, translateY: 20 });
  expect(zoomed(whole, 9, { x: 50, y: 0 })).toEqual({ scale: 3, translateX: -100, translateY: 0 });
  expect(zoomed(whole, 0.5).scale).toBe(1);
});

it('lets a till roll fill the width, and four pages of a PDF be read', () => {
  const frame = { width: 400, height: 600 };
  expect(maxZoom({ width: 1000, height: 6000 }, { width: 100, height: 600 }, frame, false)).toBe(4);
  expect(maxZoom({ width: 1200, height: 7200 }, { width: 100, height: 600 }, frame, true)).toBe(12);
});

it('takes a long drag or a flick, and not a nudge or a change of mind', () => {
  expect([isDecisive(-200, 0), isDecisive(20, 900)]).toEqual([true, true]);
  expect([isDecisive(40, 0), isDecisive(200, -1500), isDecisive(0, 3000)]).toEqual([false, false, false]);
});
