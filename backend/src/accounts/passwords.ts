import { AppError } from '@fairpenny/core/errors';
import { hash, verify } from '@node-rs/argon2';
import type { Database } from '../database/tables';
import type { Services } from '../services';
import { limitFailures, type Allowance } from './attempts';
import { warnOwner } from './letters';
import { closeOtherSessions } from './sessions';
import { readUser, type User } from './users';

const FAILURES_PER_USER: Allowance = { name: 'password-check', tries: 10, minutes: 15 };

/** Asks a signed-in user for their password again. A wrong one is no 401, which would end their session. */
export function checkPassword(services: Services, userId: string, password: string): Promise<User> {
  return limitFailures(services, FAILURES_PER_USER, userId, async () => {
    const user = await readUser(services.db, userId);
    if (!(await verify(user.passwordHash, password))) throw new AppError('wrong_password');
    return user;
  });
}

/** Shuts out whoever knew the old password. Only the session of `accessToken` lives on. */
export async function storePassword(
  db: Database,
  userId: string,
  passwordHash: string,
  accessToken?: string,
): Promise<void> {
  await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await db.deleteFrom('mailedCodes').where('userId', '=', userId).where('purpose', '=', 'reset').execute();
  await db.deleteFrom('authenticators').where('userId', '=', userId).where('confirmed', '=', false).execute();
  await closeOtherSessions(db, userId, accessToken);
}

export async function changePassword(
  services: Services,
  user: User,
  newPassword: string,
  accessToken: string,
): Promise<void> {
  const passwordHash = await hash(newPassword);
  await services.transact(({ db }) => storePassword(db, user.id, passwordHash, accessToken));
  warnOwner(services, user, 'passwordChanged');
}
