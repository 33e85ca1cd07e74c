import { limitIdOf, limitsIn, monthOf, type Category, type CategoryKind } from '@fairpenny/core/budgeting';
import { LIMITS } from '@fairpenny/core/limits';
import type { Row } from '@fairpenny/core/tables';
import type { Draft, Edit } from '../../shared/store/edit';
import { liveCategories, requireBudget } from './budgets';
import { readLimitRows } from './month';
import { saveChangeTo } from './rowWrites';

const keyOf = (name: string): string => name.trim().toLowerCase();

/** Cuts no character in half. */
const shortened = (name: string): string =>
  name
    .trim()
    .slice(0, LIMITS.nameLength)
    .replace(/[\ud800-\udbff]$/, '');

/**
 * Finds an import's categories by name, in any case, and creates those that the budget lacks. `ids` is keyed by the
 * names as given. `nameOf` words the starting categories, whose names depend on the language.
 */
export async function ensureCategories(
  edit: Edit,
  budgetId: string,
  wanted: readonly { name: string; kind: CategoryKind }[],
  nameOf: (category: Category) => string = ({ name, starter }) => name || String(starter),
): Promise<{ ids: Map<string, string>; created: Row<'categories'>[] }> {
  const known = new Map(
    liveCategories(await requireBudget(edit, budgetId)).map((category) => [
      keyOf(nameOf(category)),
      category.id,
    ]),
  );
  const ids = new Map<string, string>();
  const drafts: Draft<'categories'>[] = [];
  for (const { name: given, kind } of wanted) {
    const name = shortened(given);
    if (!name) continue;
    const id = known.get(keyOf(name)) ?? edit.newId();
    if (!known.has(keyOf(name)))
      drafts.push({
        scopeId: budgetId,
        id,
        name,
        kind,
        starter: null,
        symbol: 'tag',
        movedTo: null,
        passage: 'imported',
      });
    known.set(keyOf(name), id);
    ids.set(given, id);
  }
  return { ids, created: await edit.saveAll('categories', drafts) };
}

/** Without `seen` it makes a new one. Gives the id. */
export async function saveCategory(
  edit: Edit,
  budgetId: string,
  details: Pick<Category, 'name' | 'kind' | 'symbol'>,
  seen?: Category,
): Promise<string> {
  if (!seen) {
    const draft = { ...details, scopeId: budgetId, starter: null, movedTo: null, passage: null };
    return (await edit.save('categories', draft)).id;
  }
  if (details.name !== seen.name || details.symbol !== seen.symbol)
    await saveChangeTo(edit, 'categories', seen, details);
  return seen.id;
}

/** Its transactions count under `movedTo` until it is restored. */
export async function deleteCategory(
  edit: Edit,
  category: Category,
  movedTo: string,
): Promise<Row<'categories'>> {
  const row = await saveChangeTo(edit, 'categories', category, { movedTo });
  await edit.remove('categories', [row]);
  return row;
}

/**
 * Applies from that budget month onward, over any change that was made for a later one. Null lifts the limit.
 * `typedIn` is the currency that the person saw, which a co-owner may have changed since.
 */
export async function setLimit(
  edit: Edit,
  scopeId: string,
  categoryId: string,
  monthKey: string,
  limitMinor: number | null,
  typedIn?: string,
): Promise<void> {
  const budget = await requireBudget(edit, scopeId);
  const month = monthOf(`${monthKey}-28`, budget.monthStartDay);
  const limits = (await readLimitRows(edit.db, scopeId)).filter((limit) => limit.categoryId === categoryId);
  const currency = typedIn ?? budget.currency;
  const soFar = limitsIn(limits, month).get(categoryId) ?? { limitMinor: null, currency };
  const key = { scopeId, id: limitIdOf(categoryId, month.from), categoryId, fromDay: month.from };
  await saveChangeTo(
    edit,
    'categoryLimits',
    { ...key, limitMinor: soFar.limitMinor, currency: soFar.currency },
    { limitMinor, currency },
  );
  await edit.remove(
    'categoryLimits',
    limits.filter(({ fromDay }) => fromDay > month.from),
  );
}

/** Files a share under another category than its expense's. */
export async function refileShare(
  edit: Edit,
  { scopeId, id, sourceRef }: Row<'transactions'>,
  categoryId: string,
): Promise<void> {
  await edit.save('shareFilings', { scopeId, id: sourceRef ?? id, categoryId });
}
