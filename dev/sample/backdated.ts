import { startOf, type Day } from '@fairpenny/core/dates';
import type { Edit } from '../../frontend/src/shared/store/edit';
import type { Store } from '../../frontend/src/shared/store/store';

const MINUTE_MS = 60_000;
let entries = 0;

/** Makes an edit at some hour of an earlier day, so that the feed reads like weeks of use. */
export function editOn<R>(store: Store, day: Day, task: (edit: Edit) => Promise<R>): Promise<R> {
  const minutes = 9 * 60 + ((++entries * 197) % (12 * 60));
  store.clockOffset = Math.min(0, startOf(day).getTime() + minutes * MINUTE_MS - Date.now());
  return store.edit(task).finally(() => (store.clockOffset = 0));
}
