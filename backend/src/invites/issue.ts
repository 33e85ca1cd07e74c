import { INVITE_DAYS, JOIN_PATH, type InviteRequest, type InviteResponse } from '@fairpenny/core/api/invites';
import { AppError } from '@fairpenny/core/errors';
import { isClaimable } from '@fairpenny/core/members';
import { spendAttempt, type Allowance } from '../accounts/attempts';
import { hashToken, newToken } from '../accounts/tokens';
import { circleOf } from '../groups/circle';
import type { Services } from '../services';

const DAY_MS = 86_400_000;

const INVITES_PER_USER: Allowance = { name: 'invite-user', tries: 300, minutes: 60 };

export interface IssuedInvite {
  link: InviteResponse;
  tokenHash: string;
  scopeName: string;
  kind: 'group' | 'household';
  inviterName: string;
}

export async function issueInvite(
  services: Services,
  userId: string,
  { scopeId, memberId }: InviteRequest,
): Promise<IssuedInvite> {
  await spendAttempt(services, INVITES_PER_USER, userId);
  const token = newToken();
  const tokenHash = hashToken(token);

  return services.transact(async (work) => {
    await work.enter(scopeId, userId);
    const circle = await circleOf(work, scopeId);
    const inviter = circle?.places.find((place) => place.userId === userId);
    if (!circle || !inviter) throw new AppError('forbidden');
    if (circle.root.deleted) throw new AppError('scope_deleted');
    if (memberId) {
      const place = circle.places.find(({ id }) => id === memberId);
      if (place?.userId) throw new AppError('place_taken');
      if (!place || !isClaimable(place) || circle.kind !== 'group') throw new AppError('missing_reference');
    }

    const expiresAt = work.now + INVITE_DAYS * DAY_MS;
    await work.db
      .insertInto('invites')
      .values({ tokenHash, scopeId, memberId, createdBy: userId, expiresAt: new Date(expiresAt) })
      .execute();
    return {
      link: { url: services.settings.publicUrl + JOIN_PATH + token, expiresAt },
      tokenHash,
      scopeName: circle.root.name,
      kind: circle.kind,
      inviterName: inviter.name,
    };
  });
}
