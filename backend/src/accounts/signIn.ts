import type { SignInRequest } from '@fairpenny/core/api/auth';
import { AppError } from '@fairpenny/core/errors';
import { hash, verify } from '@node-rs/argon2';
import type { Services } from '../services';
import { spendAttempt, type Allowance } from './attempts';
import { openSession, type Session } from './sessions';
import { newToken } from './tokens';

const FAILURES_PER_ACCOUNT: Allowance = { name: 'sign-in-account', tries: 10, minutes: 15 };
const FAILURES_PER_ADDRESS: Allowance = { name: 'sign-in-address', tries: 100, minutes: 15 };

/** Checked when no account exists, so that the answer takes just as long. */
const decoyHash = hash(newToken());

export async function signIn(
  services: Services,
  { email, password }: SignInRequest,
  address: string,
): Promise<Session> {
  const { db } = services;
  const handBack = [
    await spendAttempt(services, FAILURES_PER_ADDRESS, address),
    await spendAttempt(services, FAILURES_PER_ACCOUNT, email),
  ];

  const user = await db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const matches = await verify(user?.passwordHash ?? (await decoyHash), password);
  if (!user || !matches) throw new AppError('wrong_credentials');

  await Promise.all(handBack.map((attempt) => attempt()));
  return openSession(db, user.id);
}
