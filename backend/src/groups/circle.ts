import { byPosition, type Circle } from '@fairpenny/core/members';
import { ROOT_TABLES } from '@fairpenny/core/tables';
import type { Work } from '../sync/work';

/** Locks and reads a group or household. It does not ask who may see it. */
export async function circleOf(work: Work, scopeId: string): Promise<Circle | undefined> {
  const kind = (await work.scope(scopeId))?.kind;
  if (!kind || kind === 'user') return undefined;
  const root = await work.get(ROOT_TABLES[kind], scopeId, scopeId);
  return root && { kind, root, places: (await work.list('members', scopeId)).sort(byPosition) };
}
