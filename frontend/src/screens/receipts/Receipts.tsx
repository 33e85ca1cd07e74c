import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExpenseInGroup } from '../../features/expenses/queries';
import { useReceipts, type Receipt } from '../../features/receipts/receipts';
import { attachReceipt } from '../../features/receipts/writes';
import { useSession } from '../../shared/session/session';
import { removeWithUndo } from '../../shared/store/removeWithUndo';
import { Loaded } from '../../shared/ui';
import { ReceiptPanel } from './ReceiptPanel';

/** An expense's receipts. Adding or deleting one counts at once. */
export function Receipts({ group, expense }: ExpenseInGroup): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();

  async function remove({ row }: Receipt): Promise<void> {
    if (row) await removeWithUndo(store, 'photos', row, t('receipts.deleted'));
  }

  return (
    <Loaded read={useReceipts(expense)}>
      {(receipts) => (
        <ReceiptPanel
          mode={expense.deleted || group.deleted ? 'readOnly' : 'saved'}
          receipts={receipts}
          description={expense.description}
          members={group.members}
          onAdd={(staged) => store.edit((edit) => attachReceipt(edit, expense, staged))}
          onRemove={remove}
        />
      )}
    </Loaded>
  );
}
