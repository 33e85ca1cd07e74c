import type { ReactNode } from 'react';
import type { Expense } from '../../features/expenses/queries';
import type { Edit } from '../../shared/store/edit';

export interface EditorReceipts {
  /** The part of the editor that shows and picks receipts. */
  section: ReactNode;
  dirty: boolean;
  /** True while a picked file is still being prepared. */
  busy: boolean;
  /** Stores what was picked, in the edit that saves the expense. */
  attach(edit: Edit, expense: Expense): Promise<void>;
}

export function useEditorReceipts(_existing: Expense | undefined): EditorReceipts {
  return { section: null, dirty: false, busy: false, attach: async () => undefined };
}
