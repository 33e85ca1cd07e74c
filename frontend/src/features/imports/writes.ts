import { chunk } from '@fairpenny/core/collections';
import { newCategoriesIn, type FiledRow } from '@fairpenny/core/preview';
import type { Row } from '@fairpenny/core/tables';
import { anyOf } from '../../shared/database/bulk';
import type { Store } from '../../shared/store/store';
import { ensureCategories } from '../budget/categoryWrites';
import { addTransactions, removeTransactions, type NewTransaction, type Transaction } from '../budget/writes';
import type { Source } from './source';

const ROWS_PER_STEP = 2000;

export interface ImportOrder {
  budgetId: string;
  origin: Source['origin'];
  /** Whose account the rows are from, in a household. Left out, it is the user's. */
  payerId?: NewTransaction['payerId'];
  /** Newest first. */
  rows: readonly FiledRow[];
}

export interface Imported {
  budgetId: string;
  /** Newest first. */
  transactions: Transaction[];
  categories: Row<'categories'>[];
  record: Row<'imports'>;
}

type Progress = (fraction: number) => void;

async function inSteps<T, R>(
  items: readonly T[],
  step: (part: T[]) => Promise<R>,
  onProgress?: Progress,
): Promise<R[]> {
  const parts = chunk(items, ROWS_PER_STEP);
  const results: R[] = [];
  for (const part of parts) {
    results.push(await step(part));
    onProgress?.(results.length / parts.length);
  }
  return results;
}

/** Stores all the rows, or none. */
export function importRows(store: Store, order: ImportOrder, onProgress?: Progress): Promise<Imported> {
  const { budgetId, origin, payerId, rows } = order;
  return store.edit(async (edit) => {
    const { ids, created } = await ensureCategories(edit, budgetId, newCategoriesIn(rows));
    const entryOf = ({ row, filing }: FiledRow): NewTransaction => ({
      date: row.date,
      description: row.description,
      note: row.note,
      amountMinor: row.amountMinor,
      currency: row.currency,
      isTransfer: filing.kind === 'transfer',
      payerId,
      source: origin,
      sourceRef: row.fingerprint,
      ...(filing.kind === 'existing' && { categoryId: filing.category.id }),
      ...(filing.kind === 'new' && { categoryId: ids.get(filing.name) }),
    });
    // Oldest first, so that each subscription charge is compared with the one before it.
    const stored = await inSteps(
      rows.map(entryOf).reverse(),
      (entries) => addTransactions(edit, budgetId, entries),
      onProgress,
    );
    const record = await edit.save('imports', { scopeId: budgetId, rowCount: rows.length });
    return { budgetId, transactions: stored.flat().reverse(), categories: created, record };
  });
}

export function undoImport(store: Store, imported: Imported, onProgress?: Progress): Promise<void> {
  return store.edit(async (edit) => {
    // They are read again, because the server may have given them a rate since.
    async function remove(part: Transaction[]): Promise<void> {
      const current = await edit.db
        .selectFrom('transactions')
        .selectAll()
        .where('scopeId', '=', imported.budgetId)
        .where('id', 'in', anyOf(part.map(({ id }) => id)))
        .execute();
      await removeTransactions(
        edit,
        current.filter(({ deleted }) => !deleted),
        'unimported',
      );
    }
    await inSteps(imported.transactions, remove, onProgress);
    await edit.remove(
      'categories',
      imported.categories.map((row) => ({ ...row, passage: 'unimported' })),
    );
    await edit.remove('imports', [imported.record]);
  });
}
