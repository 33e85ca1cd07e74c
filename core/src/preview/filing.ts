import { resolveCategory, type Category, type CategoryKind } from '../budgeting/categories';
import { CARD_PAID_OFF } from '../imports/budget/cards';
import { keyOf, remembering } from '../imports/values/text';
import type { PreviewRow } from './rows';

/** Where a row counts. */
export type Filing =
  { kind: 'none' | 'transfer' } | { kind: 'existing'; category: Category } | { kind: 'new'; name: string };

export interface FiledRow {
  row: PreviewRow;
  filing: Filing;
}

/** How a description was last filed in the budget. */
export interface Habit {
  description: string;
  amountMinor: number;
  categoryId: string | null;
  isTransfer: boolean;
}

/** Other apps decorate their category names. */
const EMOJI = /[\u2190-\u2bff]|[\ud83c-\ud83e][\udc00-\udfff]|\u200d|\ufe0f/g;

const nameKey = (name: string): string => keyOf(name.replace(EMOJI, '')) || name;

/** Suggests a filing: by the category that the row came with, or else as its description was filed before. */
export function filingSuggester(
  categories: ReadonlyMap<string, Category>,
  nameOf: (category: Category) => string,
  habits: readonly Habit[],
): (row: PreviewRow) => Filing {
  const byName = new Map<string, Filing>();
  const live = [...categories.values()].filter(({ deleted }) => !deleted);
  // An English export finds the starting categories in any language.
  for (const category of live)
    byName.set(nameKey(category.name || String(category.starter)), { kind: 'existing', category });
  for (const category of live) byName.set(nameKey(nameOf(category)), { kind: 'existing', category });
  const named = remembering((name): Filing => {
    const filing = byName.get(nameKey(name)) ?? { kind: 'new', name };
    byName.set(nameKey(name), filing);
    return filing;
  });

  const [incoming, outgoing] = [new Map<string, Filing>(), new Map<string, Filing>()];
  for (const { description, amountMinor, categoryId, isTransfer } of habits) {
    const [key, category] = [keyOf(description), resolveCategory(categories, categoryId)];
    const filing: Filing | null = isTransfer
      ? { kind: 'transfer' }
      : category && { kind: 'existing', category };
    if (key && filing) (amountMinor > 0 ? incoming : outgoing).set(key, filing);
  }

  return ({ transfer, category, amountMinor, descriptionKey }) => {
    if (transfer) return { kind: 'transfer' };
    if (category) return named(category);
    // Money from somewhere that has only ever been paid is a refund.
    const asBefore = (amountMinor > 0 && incoming.get(descriptionKey)) || outgoing.get(descriptionKey);
    return asBefore ?? { kind: amountMinor > 0 && CARD_PAID_OFF.test(descriptionKey) ? 'transfer' : 'none' };
  };
}

/** The categories to create. One is for income if most of its rows, and most of its money, came in. */
export function newCategoriesIn(rows: readonly FiledRow[]): { name: string; kind: CategoryKind }[] {
  const leanings = new Map<string, { byRows: number; byMoney: number }>();
  for (const { row, filing } of rows) {
    if (filing.kind !== 'new') continue;
    const { byRows = 0, byMoney = 0 } = leanings.get(filing.name) ?? {};
    leanings.set(filing.name, {
      byRows: byRows + Math.sign(row.amountMinor),
      byMoney: byMoney + row.amountMinor,
    });
  }
  return [...leanings].map(([name, { byRows, byMoney }]) => ({
    name,
    kind: byRows > 0 && byMoney > 0 ? 'income' : 'spend',
  }));
}
