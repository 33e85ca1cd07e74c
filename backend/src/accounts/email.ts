import type { ConfirmationCodeRequest } from '@fairpenny/core/api/account';
import { AppError } from '@fairpenny/core/errors';
import { sendUnawaited } from '../mail/send';
import type { Services } from '../services';
import { spendAttempt, type Allowance } from './attempts';
import { warnOwner } from './letters';
import { hasWorkingCode, mailCode, redeemCode, spendCodeRequest } from './mailedCodes';
import { findUser, markProfile, readUser, type User } from './users';

/** Each change mails an address of the user's choosing. */
const CHANGES_PER_USER: Allowance = { name: 'email-change', tries: 5, minutes: 60 };

export async function mailConfirmationCode(
  services: Services,
  userId: string,
  { unlessSent }: ConfirmationCodeRequest,
  address: string,
): Promise<void> {
  if (unlessSent && (await hasWorkingCode(services.db, userId, 'confirm'))) return;
  const user = await readUser(services.db, userId);
  await spendCodeRequest(services, user.email, address);
  await mailCode(services, user, 'confirm');
}

export async function confirmEmail(services: Services, userId: string, code: string): Promise<void> {
  const { email } = await readUser(services.db, userId);
  await redeemCode(services, email, 'confirm', code);
  await services.transact(async (work) => {
    if ((await readUser(work.db, userId)).email !== email) throw new AppError('wrong_code');
    await markProfile(work, userId, { emailConfirmed: true });
  });
}

/** The new address signs in at once, and waits to be confirmed like the first. The old one is told. */
export async function changeEmail(services: Services, user: User, email: string): Promise<void> {
  if (email === user.email) return;
  await spendAttempt(services, CHANGES_PER_USER, user.id);
  await services.transact(async (work) => {
    if (await findUser(work.db, email)) throw new AppError('email_taken');
    await work.db.updateTable('users').set({ email }).where('id', '=', user.id).execute();
    for (const table of ['mailedCodes', 'challenges'] as const)
      await work.db.deleteFrom(table).where('userId', '=', user.id).execute();
    await markProfile(work, user.id, { email, emailConfirmed: false });
  });
  warnOwner(services, user, 'emailChanged');
  sendUnawaited(services, mailCode(services, { ...user, email }, 'confirm'));
}
