import type { AcceptRequest, AcceptResponse, InvitePreview } from '@fairpenny/core/api/invites';
import { AppError } from '@fairpenny/core/errors';
import {
  freeName,
  isClaimable,
  newMember,
  nextPosition,
  type Circle,
  type Member,
} from '@fairpenny/core/members';
import { hashToken } from '../accounts/tokens';
import { admit, assertRoomForMember } from '../groups/admit';
import { circleOf } from '../groups/circle';
import type { Work } from '../sync/work';
import type { Invite } from './tables';

interface Opened extends Circle {
  invite: Invite;
  inviter: Member;
  joined: boolean;
  /** The places that this user may take by this invite. */
  offered: Member[];
}

async function open(work: Work, userId: string, token: string): Promise<Opened> {
  const lookup = work.db
    .selectFrom('invites')
    .selectAll()
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', new Date(work.now));
  const found = await lookup.executeTakeFirst();
  const circle = found && (await circleOf(work, found.scopeId));
  // A removal may have revoked the invite while this waited for the scope's lock.
  const invite = circle && (await lookup.executeTakeFirst());
  const inviter = circle?.places.find((place) => place.userId === invite?.createdBy);
  if (!circle || !invite || !inviter || circle.root.deleted) throw new AppError('invite_invalid');

  const joined = circle.places.some((place) => place.userId === userId);
  const meant = circle.places.filter((place) => {
    if (circle.kind === 'household') return place.formerUserId === userId;
    return !invite.memberId || place.id === invite.memberId;
  });
  const offered = joined ? [] : meant.filter(isClaimable);
  if (invite.memberId && !joined && offered.length === 0)
    throw new AppError(meant[0]?.userId ? 'place_taken' : 'invite_invalid');
  return { ...circle, invite, inviter, joined, offered };
}

/** Tells names and no amounts, since whoever holds a link has not joined yet. */
export async function previewInvite(work: Work, userId: string, token: string): Promise<InvitePreview> {
  const { root, kind, invite, inviter, joined, offered } = await open(work, userId, token);
  return {
    scopeId: root.id,
    kind,
    name: root.name,
    inviterName: inviter.name,
    joined,
    personal: invite.memberId !== null,
    places: offered.map(({ id, name, position, formerUserId }) => ({
      id,
      name,
      position,
      heldBefore: formerUserId === userId,
    })),
  };
}

/** The place keeps its name, so that undoing a wrong claim leaves it as it was. */
async function takeOver(work: Work, place: Member, userId: string): Promise<void> {
  const after = { ...(await admit(work, place, userId)), claimed: place.formerUserId !== userId };
  await work.put('members', after);
  work.record({ kind: 'edited', table: 'members', before: place, after, actorId: userId });
}

async function joinAsNew(work: Work, { root, places }: Circle, userId: string): Promise<void> {
  await assertRoomForMember(work, root.id);
  const profile = await work.get('profiles', userId, userId);
  if (!profile) throw new AppError('unauthorized');
  const taken = places.filter((place) => !place.deleted).map((place) => place.name);
  const content = newMember(freeName(profile.displayName, taken), nextPosition(places));
  const after = await admit(work, work.create('members', { ...content, scopeId: root.id }, userId), userId);
  await work.put('members', after);
  work.record({ kind: 'created', table: 'members', after, actorId: userId });
}

/** Accepting again changes nothing, so a lost reply or a second tap makes one member. */
export async function acceptInvite(
  work: Work,
  userId: string,
  request: AcceptRequest,
): Promise<AcceptResponse> {
  const opened = await open(work, userId, request.token);
  const { root, kind, invite, joined, offered } = opened;
  const answer = { scopeId: root.id, kind };
  if (joined) return answer;

  const hasChoice = kind === 'group' && !invite.memberId;
  const wantedId = request.memberId ?? (hasChoice ? undefined : offered[0]?.id);
  const place = offered.find(({ id }) => id === wantedId);
  if (wantedId && !place) throw new AppError('place_taken');
  await (place ? takeOver(work, place, userId) : joinAsNew(work, opened, userId));
  return answer;
}
