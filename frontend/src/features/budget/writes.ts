import {
  conversionOf,
  convertAll,
  FALLBACK_IDS,
  placeTakenBy,
  resolveCategory,
  UNRECOGNISED,
  withRecognition,
  type Amount,
  type Category,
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
    /** In place of the day's rate. Null goes back to the day's. */
    typedRate?: string | null;
    /** Left out, it is the budget's currency. */
    typedRateInto?: string;
  };

function typedConversion(charge: Charge, currency: string, rate: string): Conversion {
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
    payerId: entry.payerId === undefined ? budget.myMemberId : entry.payerId,
    source: entry.source ?? 'manual',
    sourceRef: entry.sourceRef ?? null,
    passage: (entry.source ?? 'manual') === 'manual' ? null : ('imported' as const),
    share: null,
  }));
  const plan = await readPlan(edit.db, budget.id);
  const replaced = plan.entries.find(({ id }) => id === replacedId);
  const place = replaced && placeTakenBy(plan, replaced);
  const converted = await convertAll(charges, budget.currency, (needs) => findRates(edit.db, needs));
  const drafts = withRecognition(
    { ...plan, entries: plan.entries.filter((entry) => entry !== replaced) },
    // A charge that was renamed after it took an occurrence's place is still like that one.
    converted.map((charge) =>
      place && charge.description === replaced.description
        ? { ...charge, description: place.description }
        : charge,
    ),
  );
  return drafts.map((draft, index) => {
    const { description = '', typedRate, typedRateInto = budget.currency } = entries[index] ?? {};
    return Object.assign(
      draft,
      { description },
      typedRate ? typedConversion(draft, typedRateInto, typedRate) : {},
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
export async function removeTransactions(
  edit: Edit,
  rows: readonly Transaction[],
  passage: Transaction['passage'] = null,
): Promise<void> {
  await edit.remove(
    'transactions',
    rows.map((row) => ({ ...row, passage })),
  );
  await followOccurrences(edit, rows);
}

export async function restoreTransactions(edit: Edit, rows: readonly Transaction[]): Promise<void> {
  await edit.restore(
    'transactions',
    rows.map((row) => ({ ...row, passage: null })),
  );
  await followOccurrences(edit, rows);
}

/** Only a new date or currency, or the person's own say, replaces the rate that a row was stored with. */
function keptConversion(row: Transaction, entry: Amount & NewTransaction): Conversion | undefined {
  const { rate, rateKind } = row;
  const stays =
    rateKind !== 'missing' &&
    entry.typedRate === undefined &&
    entry.date === row.date &&
    entry.currency === row.currency;
  return stays
    ? conversionOf(entry, row.convertedCurrency, rate ? { rate, rateKind } : undefined)
    : undefined;
}

/** `row` is the version that the person was looking at. */
export async function updateTransaction(
  edit: Edit,
  row: Transaction,
  changes: Partial<NewTransaction>,
): Promise<Transaction> {
  const entry = { ...row, source: undefined, ...changes };
  const [fresh] = await draftsFor(edit, await requireBudget(edit, row.scopeId), [entry], row.id);
  const { source, passage, seriesId, occurrenceId, isApart } = row;
  const isRepriced = entry.amountMinor !== row.amountMinor && fresh?.seriesId === seriesId;
  const { risenFromMinor } = isRepriced ? fresh : row;
  // Renaming a charge keeps its match, and a match that was undone stays undone.
  const isSameCharge = (['date', 'amountMinor', 'currency', 'isTransfer'] as const).every(
    (name) => entry[name] === row[name],
  );
  const keepsMatch = source === 'recurring' || isApart || (isSameCharge && seriesId !== null);
  const saved = await edit.save('transactions', {
    ...row,
    ...fresh,
    ...keptConversion(row, entry),
    ...(keepsMatch && { seriesId, occurrenceId, isApart, risenFromMinor }),
    categoryId: entry.categoryId,
    source,
    passage,
  });
  await followOccurrences(edit, [row, saved]);
  return saved;
}

/** Says that a charge is not the repeating item that it was taken for. */
export async function undoMatch(edit: Edit, row: Transaction): Promise<Transaction> {
  const saved = await edit.save('transactions', { ...row, ...UNRECOGNISED, isApart: true });
  await followOccurrences(edit, [row]);
  return saved;
}

function twinOf(category: Category | null, budget: Budget): string | null {
  if (!category) return null;
  const isTwin = ({ id, name, kind }: Category): boolean =>
    id === category.id || (name !== '' && name === category.name && kind === category.kind);
  return liveCategories(budget).find(isTwin)?.id ?? FALLBACK_IDS[category.kind];
}

/** The row keeps its id, so that moving it on two devices leaves one. The server takes both halves or neither. */
export async function moveTransaction(
  edit: Edit,
  row: Transaction,
  toBudgetId: string,
  changes: Partial<NewTransaction> = {},
): Promise<Transaction> {
  const [from, to] = [await requireBudget(edit, row.scopeId), await requireBudget(edit, toBudgetId)];
  if ((await edit.get('transactions', row.scopeId, row.id))?.deleted) throw new AppError('row_deleted');
  const entry = { ...row, ...changes };
  const moved = {
    ...entry,
    source: row.source === 'import' || row.source === 'bank' ? row.source : ('manual' as const),
    categoryId: twinOf(resolveCategory(from.categories, entry.categoryId), to),
    payerId: to.myMemberId,
    typedRate: (changes.typedRateInto ?? from.currency) === to.currency ? changes.typedRate : null,
  };
  const [draft] = await draftsFor(edit, to, [moved], row.id);

  await removeTransactions(edit, [row], 'movedOut');
  const saved = await saveOver(edit, 'transactions', {
    ...(draft as Draft<'transactions'>),
    ...(row.convertedCurrency === to.currency && keptConversion(row, moved)),
    id: row.source === 'recurring' ? computedId('moved', row.id) : row.id,
    passage: 'movedIn',
  });
  await followOccurrences(edit, [saved]);
  return saved;
}
