import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Expense } from '../../features/expenses/queries';
import type { StagedReceipt } from '../../features/receipts/files';
import { asReceipt, useReceipts, type Receipt } from '../../features/receipts/receipts';
import { attachReceipt } from '../../features/receipts/writes';
import type { Edit } from '../../shared/store/edit';
import { notifyWithUndo } from '../../shared/ui';
import { ReceiptPanel } from './ReceiptPanel';

export interface EditorReceipts {
  /** The part of the editor that shows and picks receipts. */
  section: ReactNode;
  dirty: boolean;
  /** True while a picked file is still being prepared. */
  busy: boolean;
  /** Stores what was picked, in the edit that saves the expense. */
  attach(edit: Edit, expense: Expense): Promise<void>;
}

/** Like the rest of the form, adding and removing receipts counts only once the expense is saved. */
export function useEditorReceipts(existing: Expense | undefined): EditorReceipts {
  const { t } = useTranslation();
  const saved = useReceipts(existing).data ?? [];
  const [picked, setPicked] = useState<StagedReceipt[]>([]);
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const [busy, setBusy] = useState(false);

  const isKept = ({ id }: Receipt): boolean => !removedIds.includes(id);
  const added = picked.filter((staged) => isKept(asReceipt(staged)));
  const removedRows = saved.flatMap((receipt) => (isKept(receipt) ? [] : (receipt.row ?? [])));

  async function remove({ id }: Receipt): Promise<void> {
    setRemovedIds((ids) => [...ids, id]);
    notifyWithUndo(t('receipts.removed'), async () =>
      setRemovedIds((ids) => ids.filter((other) => other !== id)),
    );
  }

  return {
    section: (
      <ReceiptPanel
        mode="draft"
        receipts={[...saved.filter(isKept), ...added.map(asReceipt)]}
        description={existing?.description ?? ''}
        onAdd={async (staged) => setPicked((earlier) => [...earlier, staged])}
        onRemove={remove}
        onBusy={setBusy}
      />
    ),
    dirty: busy || added.length + removedRows.length > 0,
    busy,
    async attach(edit, expense) {
      if (removedRows.length > 0) await edit.remove('photos', removedRows);
      for (const staged of added) await attachReceipt(edit, expense, staged);
    },
  };
}
