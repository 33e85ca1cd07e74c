import type { RecoveryCodesResponse, TwoFactorSetup } from '@fairpenny/core/api/account';
import { AppError } from '@fairpenny/core/errors';
import type { Services } from '../../services';
import { warnOwner } from '../letters';
import { seal, unseal } from '../secrets';
import { closeOtherSessions } from '../sessions';
import { markProfile, readUser, type User } from '../users';
import { findAuthenticator, redeemSecondFactor } from './authenticators';
import { issueRecoveryCodes } from './recoveryCodes';
import { newTotpSecret, totpUri } from './totp';

/** Asking again gives the same key, since a phone may restart the app while its user is in the authenticator. */
export function beginSetup({ transact, settings }: Services, userId: string): Promise<TwoFactorSetup> {
  return transact(async ({ db }) => {
    const { email } = await readUser(db, userId);
    const begun = await findAuthenticator(db, userId);
    if (begun?.confirmed) throw new AppError('two_factor_already_on');

    const secret = begun ? unseal(settings.appSecret, userId, begun.sealedSecret) : newTotpSecret();
    if (!begun) {
      const sealedSecret = seal(settings.appSecret, userId, secret);
      await db.insertInto('authenticators').values({ userId, sealedSecret }).execute();
    }
    return { secret, uri: totpUri(secret, email) };
  });
}

/** Ends the other sessions, which were opened without a second factor. */
export async function enableTwoFactor(
  services: Services,
  user: User,
  code: string,
  accessToken: string,
): Promise<RecoveryCodesResponse> {
  if ((await findAuthenticator(services.db, user.id))?.confirmed) throw new AppError('two_factor_already_on');
  await redeemSecondFactor(services, user.id, code);
  const codes = await services.transact(async (work) => {
    await readUser(work.db, user.id);
    await work.db
      .updateTable('authenticators')
      .set({ confirmed: true })
      .where('userId', '=', user.id)
      .execute();
    await closeOtherSessions(work.db, user.id, accessToken);
    await markProfile(work, user.id, { totpEnabled: true });
    return issueRecoveryCodes(work.db, user.id);
  });
  warnOwner(services, user, 'twoFactorOn');
  return codes;
}

export async function disableTwoFactor(services: Services, user: User): Promise<void> {
  const removed = await services.transact(async (work) => {
    await markProfile(work, user.id, { totpEnabled: false });
    return work.db
      .deleteFrom('authenticators')
      .where('userId', '=', user.id)
      .returning('confirmed')
      .executeTakeFirst();
  });
  if (removed?.confirmed) warnOwner(services, user, 'twoFactorOff');
}
