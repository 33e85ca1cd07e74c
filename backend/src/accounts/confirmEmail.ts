import type { Services } from '../services';
import { mailCode, redeemCode, spendCodeRequest } from './mailedCodes';
import { markProfile, readUser } from './users';

export async function mailConfirmationCode(
  services: Services,
  userId: string,
  address: string,
): Promise<void> {
  const user = await readUser(services.db, userId);
  await spendCodeRequest(services, user.email, address);
  await mailCode(services, user, 'confirm');
}

export async function confirmEmail(services: Services, userId: string, code: string): Promise<void> {
  const { email } = await readUser(services.db, userId);
  await redeemCode(services, email, 'confirm', code);
  await services.transact((work) => markProfile(work, userId, { emailConfirmed: true }));
}
