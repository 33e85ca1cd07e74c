import type { Row, TableName } from '@fairpenny/core/tables';
import type { Draft, Edit } from '../../shared/store/edit';

type Known<T extends TableName> = Draft<T> & { id: string };

/** Saves under an id that a deleted row may hold. */
export async function saveOver<T extends TableName>(edit: Edit, table: T, draft: Known<T>): Promise<Row<T>> {
  if ((await edit.get(table, draft.scopeId, draft.id))?.deleted) await edit.restore(table, [draft]);
  return edit.save(table, draft);
}

/** Changes something that may have had no row so far. What held until now is stored first, for the feed's "before". */
export async function saveChangeTo<T extends TableName>(
  edit: Edit,
  table: T,
  implied: Known<T>,
  changes: Partial<Draft<T>>,
): Promise<Row<T>> {
  if (!(await edit.get(table, implied.scopeId, implied.id))) await edit.generate(table, [implied]);
  return saveOver(edit, table, { ...implied, ...changes });
}
