import type { DeleteAccountRequest } from '@fairpenny/core/api/account';
import type { Adapters } from '../../shared/session/dependencies';
import type { Session } from '../../shared/session/session';
import { signOut } from '../auth/signOut';
import { sendUpload } from '../receipts/sendUpload';
import { readSendable, readUnsent } from '../receipts/unsent';

/** Sends the changes and receipts that would otherwise be lost to their groups. False if some are still here. */
export async function handOverUnsent(session: Session): Promise<boolean> {
  const { db } = session.store;
  const { phase, error } = await session.sync.syncNow();
  if (phase === 'offline') throw error;
  for (const upload of await readSendable(db)) await sendUpload(session, upload, new AbortController());

  const receipts = await readUnsent(db);
  const change = await db.selectFrom('outbox').select('id').limit(1).executeTakeFirst();
  return !change && receipts.length === 0;
}

export async function deleteAccount(
  adapters: Adapters,
  session: Session,
  data: DeleteAccountRequest,
): Promise<void> {
  await session.api.call({ method: 'DELETE', url: '/account', data });
  await signOut(adapters, session);
}
