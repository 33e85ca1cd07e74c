import type { NoticeRequest } from '@fairpenny/core/api/notifications';
import { AppError } from '@fairpenny/core/errors';
import { LIMITS } from '@fairpenny/core/limits';
import { spendAttempt, type Allowance } from '../accounts/attempts';
import type { Services } from '../services';
import { scopesOf } from '../sync/queries';

const TO_ONE_PERSON: Allowance = { name: 'notices to one person', tries: 3, minutes: 60 };
const TO_ANYONE: Allowance = { name: 'notices', tries: LIMITS.membersPerGroup, minutes: 60 };

/** Puts a notice among the recipient's own rows, so that their next sync brings it. */
export async function sendNotice(
  services: Services,
  senderId: string,
  { userId: recipientId, ...text }: NoticeRequest,
): Promise<void> {
  const scopes = await scopesOf(services.db, senderId);
  if (!scopes.some(({ userIds }) => userIds.includes(recipientId))) throw new AppError('forbidden');
  await spendAttempt(services, TO_ONE_PERSON, `${senderId}/${recipientId}`);
  await spendAttempt(services, TO_ANYONE, senderId);

  await services.transact(async (work) => {
    await work.enter(recipientId, recipientId);
    const notice = work.create('notices', { ...text, scopeId: recipientId }, senderId);
    await work.db.insertInto('sentNotices').values({ noticeId: notice.id, recipientId, senderId }).execute();
  });
}
