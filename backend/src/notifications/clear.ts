// A notice holds its sender's name as plain text, so it is not kept for long, and never beyond their account.
import { BLANK_NOTICE } from '@fairpenny/core/tables';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Tables } from '../database/tables';
import type { Services } from '../services';
import type { Work } from '../sync/work';

const KEPT_MS = 14 * 86_400_000;

async function clearNotices(
  work: Work,
  which: ExpressionOrFactory<Tables, 'sentNotices', SqlBool>,
): Promise<void> {
  const sent = await work.db.deleteFrom('sentNotices').where(which).returningAll().execute();
  await work.preload(
    sent.map(({ recipientId, noticeId }) => ({ table: 'notices', scopeId: recipientId, rowId: noticeId })),
  );
  for (const { recipientId, noticeId } of sent) {
    const notice = await work.get('notices', recipientId, noticeId);
    if (notice)
      await work.put('notices', {
        ...notice,
        ...BLANK_NOTICE,
        deleted: true,
        createdBy: null,
        updatedBy: null,
      });
  }
}

export const clearNoticesFrom = (work: Work, senderId: string): Promise<void> =>
  clearNotices(work, (where) => where('senderId', '=', senderId));

export function clearOldNotices({ transact }: Services): Promise<void> {
  const sentBefore = new Date(Date.now() - KEPT_MS);
  return transact((work) =>
    clearNotices(work, (where) => where('sentAt', '<', sentBefore).or('senderId', 'is', null)),
  );
}
