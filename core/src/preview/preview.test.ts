import { describe, expect, test } from 'vitest';
import {
  findAlreadyCounted,
  flipOne,
  isTicked,
  looksFlipped,
  SIGNS_AS_READ,
  SUGGESTED_TICKS,
  toPreviewRows,
  withSigns,
} from '.';

const line = (day, amountMinor, description, details = {}) => ({
  date: `2026-03-${String(day).padStart(2, '0')}`,
  amountMinor,
  description,
  currency: 'EUR',
  ...details,
});
const rowsOf = (...lines) => toPreviewRows(lines, (description) => `Fee: ${description}`);
const typed = (...parts) => ({ ...line(...parts), scopeId: 'budget', fingerprint: null });
const move = (kind, day, amountMinor, label, converted = false) => ({
  kind,
  label,
  groupName: 'Lisbon',
  date: line(day).date,
  amounts: [{ amountMinor, currency: 'EUR', converted }],
});

function ticked(rows, stored, moves = []) {
  const findings = findAlreadyCounted(rows, stored, moves);
  return rows.filter(({ id }) => isTicked(id, SUGGESTED_TICKS, findings)).map((row) => row.description);
}

test('a fee is spending of its own, also on a transfer or a zero', () => {
  const rows = rowsOf(
    line(3, -5000, 'Exchange', { feeMinor: 25, transfer: true }),
    line(2, 0, 'Plan', { feeMinor: 799 }),
    line(1, 0, 'Card check'),
  );
  expect(rows.map((row) => [row.description, row.amountMinor, row.transfer])).toEqual([
    ['Exchange', -5000, true],
    ['Fee: Exchange', -25, false],
    ['Fee: Plan', -799, false],
  ]);
});

test('text that no row could store does not stop an import', () => {
  expect(rowsOf(line(1, -100, 'Caf\0e \ud83c'))[0].description).toBe('Caf e');
});

test('flipping all signs spares fees and the rows that were flipped back', () => {
  const rows = rowsOf(line(3, 100, 'A', { feeMinor: 5 }), line(2, 200, 'B'), line(1, 300, 'C'));
  const flipped = withSigns(rows, flipOne({ ...SIGNS_AS_READ, allFlipped: true }, rows[2].id));
  expect(flipped.map((row) => row.amountMinor)).toEqual([-100, -5, 200, -300]);
  expect([looksFlipped(rows), looksFlipped(flipped)]).toEqual([true, false]);
});

describe('duplicates', () => {
  const metro = line(5, -320, 'METRO');

  test('with one stored and two in the file, one stays ticked', () => {
    expect(ticked(rowsOf(metro, metro), [typed(5, -320, 'Metro')])).toEqual(['METRO']);
  });

  test('another day, amount, sign or currency is no duplicate', () => {
    const stored = [typed(6, -320, 'METRO'), typed(5, -330, 'METRO'), typed(5, 320, 'METRO')];
    expect(ticked(rowsOf(metro), [...stored, typed(5, -320, 'METRO', { currency: 'USD' })])).toEqual([
      'METRO',
    ]);
  });

  test('a row that was edited after its import is still known', () => {
    const rows = rowsOf(metro);
    expect(ticked(rows, [{ ...typed(9, 320, 'Ticket'), fingerprint: rows[0].fingerprint }])).toEqual([]);
  });

  test('the same day and amount under other words stays ticked, with a remark', () => {
    const [rows, stored] = [rowsOf(metro), [typed(5, -320, 'Ticket')]];
    expect(ticked(rows, stored)).toEqual(['METRO']);
    expect(findAlreadyCounted(rows, stored, []).get(rows[0].id).kind).toBe('lookalike');
  });
});

describe('group matches', () => {
  test('the card line of an expense and the line of its repayment are unticked', () => {
    const rows = rowsOf(line(7, -10_000, 'TRATTORIA'), line(9, 5000, 'B. MEYER'), line(9, -5000, 'SHOES'));
    const moves = [move('expense', 5, -10_000, 'Dinner'), move('received', 8, 5000, 'Ben')];
    expect(ticked(rows, [], moves)).toEqual(['SHOES']);
  });

  test('an expense explains one line: the one that names it, or else the nearest within a week', () => {
    const rows = rowsOf(line(13, -900, 'LATE'), line(8, -900, 'LIDL 4411'), line(5, -900, 'KIOSK'));
    expect(ticked(rows, [], [move('expense', 5, -900, 'Lidl')])).toEqual(['LATE', 'KIOSK']);
    expect(ticked(rows, [], [move('expense', 5, -900, 'Snacks')])).toEqual(['LATE', 'LIDL 4411']);
    expect(ticked(rows, [], [move('expense', 21, -900, 'Late')])).toHaveLength(3);
  });

  test("a foreign expense allows for the card's own rate", () => {
    const rows = rowsOf(line(6, -9610, 'HOTEL'), line(5, -9900, 'OTHER'));
    expect(ticked(rows, [], [move('expense', 5, -9447, 'Room', true)])).toEqual(['OTHER']);
    expect(ticked(rows, [], [move('expense', 5, -9447, 'Room')])).toHaveLength(2);
  });

  test('a second import of two like lines, of which one was for the group, adds nothing', () => {
    const rows = rowsOf(line(5, -900, 'TAXI'), line(5, -900, 'TAXI'));
    expect(ticked(rows, [typed(5, -900, 'TAXI')], [move('expense', 5, -900, 'Taxi')])).toEqual([]);
  });
});

test('a note stays with its row, and not with the fee', () => {
  const rows = rowsOf(line(1, -800, 'Kiosk', { note: 'For Mo', feeMinor: 30 }));
  expect(rows.map(({ note }) => note)).toEqual(['For Mo', '']);
});
