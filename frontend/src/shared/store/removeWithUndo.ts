import type { Row, TableName } from '@fairpenny/core/tables';
import { notifyWithUndo } from '../ui/feedback';
import type { Draft } from './edit';
import type { Store } from './store';

export async function removeWithUndo<T extends TableName>(
  store: Store,
  table: T,
  row: Row<T>,
  message: string,
): Promise<void> {
  const drafts = [row as Draft<T>];
  await store.edit((edit) => edit.remove(table, drafts));
  notifyWithUndo(message, () => store.edit((edit) => edit.restore(table, drafts)));
}
