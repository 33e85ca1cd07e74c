import { AppError } from '@fairpenny/core/errors';
import type { Variant } from '@fairpenny/core/receipts';
import { field, type ReceiptKind } from '@fairpenny/core/tables';
import type { Services } from '../services';
import { assertMember, findScope } from '../sync/queries';
import type { StoredFile } from './store';

export async function openReceipt(
  { db, photoStore }: Services,
  userId: string,
  key: string,
  variant: Variant,
): Promise<StoredFile & { kind: ReceiptKind }> {
  const stored = field.id.safeParse(key).success
    ? await db
        .selectFrom('storedPhotos')
        .select(['scopeId', 'kind'])
        .where('key', '=', key)
        .executeTakeFirst()
    : undefined;
  if (!stored?.scopeId) throw new AppError('not_found');
  assertMember(await findScope(db, stored.scopeId), userId);

  const file = await photoStore.read(key, variant);
  if (!file) throw new AppError('not_found');
  return { ...file, kind: stored.kind };
}
