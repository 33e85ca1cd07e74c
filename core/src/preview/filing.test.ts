import { expect, test } from 'vitest';
import { filingSuggester, newCategoriesIn, toPreviewRows } from '.';
import { STARTING_IDS, withStartingCategories } from '../budgeting';

const GERMAN = { groceries: 'Lebensmittel', salary: 'Gehalt' };
const nameOf = ({ starter }) => GERMAN[starter] ?? starter;

function filed(lines, habits = []) {
  const suggest = filingSuggester(withStartingCategories('budget', []), nameOf, habits);
  const defaults = { date: '2026-03-05', currency: 'EUR', description: '', amountMinor: -100 };
  const rows = toPreviewRows(
    lines.map((line) => ({ ...defaults, ...line })),
    String,
  );
  return rows.map((row) => ({ row, filing: suggest(row) }));
}
const names = (rows) =>
  rows.map(({ filing }) => filing.name ?? (filing.category ? nameOf(filing.category) : filing.kind));

test('a category is found whatever its case, decoration or language', () => {
  const rows = filed(['LEBENSMITTEL', '🛒 Groceries'].map((category) => ({ category })));
  expect(names(rows)).toEqual(['Lebensmittel', 'Lebensmittel']);
});

test('each new category is created once, and a refund does not make it one for income', () => {
  const rows = filed([
    { category: 'Pet care' },
    { category: 'pet-care', amountMinor: 900 },
    { category: 'Tips', amountMinor: 500 },
    ...[-18_000, 4000, 3000].map((amountMinor) => ({ category: 'Clothing', amountMinor })),
    { category: 'Credit Card Payment', transfer: true },
  ]);
  expect(newCategoriesIn(rows)).toEqual([
    { name: 'Pet care', kind: 'spend' },
    { name: 'Tips', kind: 'income' },
    { name: 'Clothing', kind: 'spend' },
  ]);
});

test('a row without a category is filed as its description was before', () => {
  const habits = [
    { description: 'Lidl', amountMinor: -1, categoryId: STARTING_IDS.groceries },
    { description: 'ACME', amountMinor: 1, categoryId: STARTING_IDS.salary },
    { description: 'Savings', amountMinor: -1, categoryId: null, isTransfer: true },
    { description: '', amountMinor: -1, categoryId: STARTING_IDS.rent },
  ];
  const lines = ['LIDL', 'ACME', 'Savings', ''].map((description) => ({ description }));
  expect(names(filed([{ description: 'Lidl', amountMinor: 100 }, ...lines], habits))).toEqual([
    'Lebensmittel',
    'Lebensmittel',
    'none',
    'transfer',
    'none',
  ]);
});

test('paying off a card is a transfer', () => {
  expect(names(filed([{ description: 'AUTOMATIC PAYMENT - THANK YOU', amountMinor: 100 }]))).toEqual([
    'transfer',
  ]);
});
