import { AppError } from '@fairpenny/core/errors';
import { ownerOf } from '@fairpenny/core/members';
import type { Work } from '../sync/work';

export async function assertOwner(work: Work, scopeId: string, userId: string): Promise<void> {
  const root = await work.root(scopeId);
  if (!root || ownerOf(root, await work.list('members', scopeId)) !== userId)
    throw new AppError('owner_only');
}
