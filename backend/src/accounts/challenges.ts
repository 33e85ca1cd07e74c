// The end of every sign-in: a session, by way of the second factor where the user has one.
import type { ChallengeResponse, SecondFactorRequest } from '@fairpenny/core/api/auth';
import { AppError } from '@fairpenny/core/errors';
import type { Services } from '../services';
import type { Work } from '../sync/work';
import { warnOwner } from './letters';
import { storePassword } from './passwords';
import { openSession, type Session } from './sessions';
import { hashToken, inSeconds, newToken } from './tokens';
import { findAuthenticator, redeemSecondFactor } from './twoFactor/authenticators';
import { markProfile, readUser, type User } from './users';

const CHALLENGE_SECONDS = 10 * 60;

const expired = (): AppError => new AppError('sign_in_expired');

async function admit(work: Work, userId: string, newPasswordHash: string | null): Promise<Session> {
  if (newPasswordHash) {
    await storePassword(work.db, userId, newPasswordHash);
    // A reset takes a mailed code, which shows as well that the address is theirs.
    await markProfile(work, userId, { emailConfirmed: true });
  }
  return openSession(work.db, userId);
}

export async function admitOrChallenge(
  services: Services,
  user: User,
  newPasswordHash: string | null,
): Promise<Session | ChallengeResponse> {
  const userId = user.id;
  const outcome = await services.transact<Session | ChallengeResponse>(async (work) => {
    // A password or an address that was replaced while it was being checked opens nothing.
    const { email, passwordHash } = await readUser(work.db, userId);
    if (email !== user.email || passwordHash !== user.passwordHash) throw expired();
    if (!(await findAuthenticator(work.db, userId))?.confirmed) return admit(work, userId, newPasswordHash);

    const challenge = newToken();
    await work.db
      .insertInto('challenges')
      .values({
        tokenHash: hashToken(challenge),
        userId,
        newPasswordHash,
        expiresAt: inSeconds(CHALLENGE_SECONDS),
      })
      .execute();
    return { totpRequired: true, challenge };
  });
  if (newPasswordHash && 'accessToken' in outcome) warnOwner(services, user, 'passwordChanged');
  return outcome;
}

export async function answerChallenge(
  services: Services,
  { challenge, code }: SecondFactorRequest,
): Promise<Session> {
  const tokenHash = hashToken(challenge);
  const { userId, newPasswordHash } = await services.db
    .selectFrom('challenges')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', new Date())
    .executeTakeFirstOrThrow(expired);
  await redeemSecondFactor(services, userId, code);

  const { user, session } = await services.transact(async (work) => {
    const user = await readUser(work.db, userId);
    await work.db
      .deleteFrom('challenges')
      .where('tokenHash', '=', tokenHash)
      .returning('userId')
      .executeTakeFirstOrThrow(expired);
    return { user, session: await admit(work, userId, newPasswordHash) };
  });
  if (newPasswordHash) warnOwner(services, user, 'passwordChanged');
  return session;
}
