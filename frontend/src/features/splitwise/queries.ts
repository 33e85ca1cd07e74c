import type { SplitwiseFile } from '@fairpenny/core/imports';
import { useRead } from '../../shared/store/hooks';

/** The name of a group that already holds the file's first expense from an earlier import. */
export function useEarlierImport(file: SplitwiseFile): string | null | undefined {
  const first = file.entries.find((entry) => entry.kind === 'expense');
  return useRead(['earlierSplitwiseImport', first], async (db) => {
    if (!first) return null;
    const { date, description, amountMinor, currency } = first;
    const group = await db
      .selectFrom('groups')
      .select('name')
      .where('deleted', '=', false)
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom('expenses')
            .select('expenses.id')
            .whereRef('expenses.scopeId', '=', 'groups.id')
            .where((where) =>
              where.and({
                'expenses.deleted': false,
                'expenses.currency': currency,
                imported: true,
                date,
                description,
                amountMinor,
              }),
            ),
        ),
      )
      .executeTakeFirst();
    return group?.name ?? null;
  }).data;
}
