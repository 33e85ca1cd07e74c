import type { Budget } from '../../features/budget/budgets';
import { budgetAsCsv } from '../../features/budget/exportCsv';
import { budgetName } from '../../features/budget/names';
import { shareFile } from '../../shared/device/shareFile';
import { useSession } from '../../shared/session/session';
import { useAction } from '../../shared/ui';

export function useExport(budget: Budget): () => void {
  const { store } = useSession();
  return useAction(async () =>
    shareFile({
      name: `${budgetName(budget)}.csv`,
      mimeType: 'text/csv',
      content: await budgetAsCsv(store.db, budget),
    }),
  ).run;
}
