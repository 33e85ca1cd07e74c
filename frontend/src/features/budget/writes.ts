import {
  conversionOf,
  convertAll,
  FALLBACK_IDS,
  recogniseCharges,
  resolveCategory,
  UNRECOGNISED,
  type Charge,
  type Conversion,
} from '@fairpenny/core/budgeting';
import { AppError } from '@fairpenny/core/errors';
import { computedId } from '@fairpenny/core/ids';
import type { Row } from '@fairpenny/core/tables';
import type { Draft, Edit } from '../../shared/store/edit';
import { findRates } from '../rates/lookup';
import { liveCategories, requireBudget, type Budget } from './budgets';
import { postDue, readPlan } from './posting';
import { saveOver } from './rowWrites';

export type Transaction = Row<'transactions'>;

/** Money out is negative. Left out, the currency is the budget's, and in a household the user is who paid. */
export type NewTransaction = Pick<Transaction, 'date' | 'amountMinor'> &
  Partial<Charge & Pick<Transaction, 'note' | 'sourceRef'>> & {
    source?: 'manual' | 'import' | 'bank';
    /** Into the budget's currency, in place of the day's rate. */
    typedRate?: string | null;
  };

function typedConversion(charge: Charge, { currency }: Budget, rate: string): Conversion {
  const conversion = conversionOf(charge, currency, { rate, rateKind: 'typed' });
  if (conversion.rateKind === 'missing') throw new AppError('amount_too_large');
  return conversion;
}

/** `replacedId` names a stored row that the entries stand in for, so that it is not compared with itself. */
async function draftsFor(
  edit: Edit,
  budget: Budget,
  entries: readonly NewTransaction[],
  replacedId?: string,
): Promise<Draft<'transactions'>[]> {
  const charges = entries.map((entry) => ({
    scopeId: budget.id,
    date: entry.date,
    amountMinor: entry.amountMinor,
    currency: entry.currency ?? budget.currency,
    description: entry.description ?? '',
    note: entry.note ?? '',
    categoryId: entry.categoryId ?? null,
    isTransfer: entry.isTransfer ?? false,
    paidBy: entry.paidBy === undefined ? budget.myMemberId : entry.paidBy,
    source: entry.source ?? 'manual',
    sourceRef: entry.sourceRef ?? null,
    share: null,
  }));
  const plan = await readPlan(edit.db, budget.id);
  const recognised = recogniseCharges(
    { ...plan, entries: plan.entries.filter(({ id }) => id !== replacedId) },
    charges,
  );
  const converted = await convertAll(charges, budget.currency, (needs) => findRates(edit.db, needs));
  return converted.map((charge, index) => {
    const typedRate = entries[index]?.typedRate;
    return Object.assign(
      charge,
      recognised[index] ?? UNRECOGNISED,
      typedRate ? typedConversion(charge, budget, typedRate) : {},
    );
  });
}

/** A charge that comes or goes changes whether its occurrence is still to be posted. */
async function followOccurrences(edit: Edit, rows: readonly Transaction[]): Promise<void> {
  const budgetIds = new Set(rows.filter((row) => row.occurrenceId).map((row) => row.scopeId));
  for (const budgetId of budgetIds) await postDue(edit, budgetId);
}

/**
 * Stores typed or imported rows, and gives them back in order. Each is converted at its day's cached rate, takes
 * the place of an occurrence that it matches (`occurrenceId`), and is marked if it is a price rise (`risenFromMinor`).
 */
export async function addTransactions(
  edit: Edit,
  budgetId: string,
  entries: readonly NewTransaction[],
): Promise<Transaction[]> {
  const rows = await edit.saveAll(
    'transactions',
    await draftsFor(edit, await requireBudget(edit, budgetId), entries),
  );
  await followOccurrences(edit, rows);
  return rows;
}

/** Also undoes `addTransactions`: occurrences are due again, and price rises are gone. */
export async function removeTransactions(edit: Edit, rows: readonly Transaction[]): Promise<void> {
  await edit.remove('transactions', rows);
  await followOccurrences(edit, rows);
}

export async function restoreTransactions(edit: Edit, rows: readonly Transaction[]): Promise<void> {
  await edit.restore('transactions', rows);
  await followOccurrences(edit, rows);
}

/** `row` is the version that the person was looking at. */
export async function updateTransaction(
  edit: Edit,
  row: Transaction,
  entry: Charge & NewTransaction,
): Promise<Transaction> {
  const budget = await requireBudget(edit, row.scopeId);
  const [fresh] = await draftsFor(edit, budget, [entry], row.id);
  const { id, version, source, sourceRef, seriesId, occurrenceId, risenFromMinor, rate, rateKind } = row;
  const same = (...names: (keyof Charge)[]): boolean => names.every((name) => entry[name] === row[name]);

  // Only a new date or currency looks up a new rate, and a match that was undone stays undone.
  const keepsRate = rate !== null && entry.typedRate === undefined && same('date', 'currency');
  const keepsMatch =
    source === 'recurring' ||
    same('date', 'description', 'amountMinor', 'currency', 'isTransfer') ||
    (seriesId && !fresh?.seriesId && same('date', 'amountMinor', 'isTransfer'));
  const saved = await edit.save('transactions', {
    ...row,
    ...fresh,
    ...(keepsRate && conversionOf(entry, row.convertedCurrency, { rate, rateKind })),
    ...(keepsMatch ? { seriesId, occurrenceId, risenFromMinor } : {}),
    ...{ id, version, source, sourceRef },
  });
  await followOccurrences(edit, [row, saved]);
  return saved;
}

/** Says that a charge is not the repeating item that it was taken for. */
export async function undoMatch(edit: Edit, row: Transaction): Promise<Transaction> {
  const saved = await edit.save('transactions', { ...row, ...UNRECOGNISED });
  await followOccurrences(edit, [row]);
  return saved;
}

/** The row keeps its id, so that moving it on two devices leaves one. The server takes both halves or neither. */
export async function moveTransaction(
  edit: Edit,
  row: Transaction,
  toBudgetId: string,
): Promise<Transaction> {
  const [from, to] = [await requireBudget(edit, row.scopeId), await requireBudget(edit, toBudgetId)];
  const category = resolveCategory(from.categories, row.categoryId);
  const twin =
    category &&
    (liveCategories(to).find(
      ({ id, name, kind }) =>
        id === category.id || (name !== '' && name === category.name && kind === category.kind),
    )?.id ??
      FALLBACK_IDS[category.kind]);
  const source = row.source === 'import' || row.source === 'bank' ? row.source : 'manual';
  const [draft] = await draftsFor(edit, to, [{ ...row, source, categoryId: twin, paidBy: to.myMemberId }]);
  const { rate, rateKind } = row;

  await removeTransactions(edit, [row]);
  const moved = await saveOver(edit, 'transactions', {
    ...(draft as Draft<'transactions'>),
    ...(rate !== null &&
      row.convertedCurrency === to.currency &&
      conversionOf(row, to.currency, { rate, rateKind })),
    id: row.source === 'recurring' ? computedId('moved', row.id) : row.id,
  });
  await followOccurrences(edit, [moved]);
  return moved;
}
