// The first factor of a sign-in: the password, or a mailed code together with a new password.
import type {
  ChallengeResponse,
  ResetCodeRequest,
  ResetRequest,
  SignInRequest,
} from '@fairpenny/core/api/auth';
import { AppError } from '@fairpenny/core/errors';
import { hash, verify } from '@node-rs/argon2';
import { sendUnawaited } from '../mail/send';
import type { Services } from '../services';
import { limitFailures, type Allowance } from './attempts';
import { admitOrChallenge } from './challenges';
import { mailCode, redeemCode, spendCodeRequest } from './mailedCodes';
import type { Session } from './sessions';
import { newToken } from './tokens';
import { findUser, readUser, type User } from './users';

const FAILURES_PER_ACCOUNT: Allowance = { name: 'sign-in-account', tries: 10, minutes: 15 };
const FAILURES_PER_ADDRESS: Allowance = { name: 'sign-in-address', tries: 100, minutes: 15 };

/** Checked when no account exists, so that the answer takes just as long. */
const decoyHash = hash(newToken());

function userWithPassword(services: Services, { email, password }: SignInRequest): Promise<User> {
  return limitFailures(services, FAILURES_PER_ACCOUNT, email, async () => {
    const user = await findUser(services.db, email);
    const matches = await verify(user?.passwordHash ?? (await decoyHash), password);
    if (!user || !matches) throw new AppError('wrong_credentials');
    return user;
  });
}

export async function signIn(
  services: Services,
  request: SignInRequest,
  address: string,
): Promise<Session | ChallengeResponse> {
  const user = await limitFailures(services, FAILURES_PER_ADDRESS, address, () =>
    userWithPassword(services, request),
  );
  return admitOrChallenge(services, user, null);
}

/** The account is looked up only after the answer, whose timing then says nothing about it. */
export async function mailResetCode(
  services: Services,
  { email, language }: ResetCodeRequest,
  address: string,
): Promise<void> {
  await spendCodeRequest(services, email, address);
  const sending = findUser(services.db, email).then(
    (user) => user && mailCode(services, { ...user, language: language ?? user.language }, 'reset'),
  );
  sendUnawaited(services, sending);
}

export async function resetPassword(
  services: Services,
  { email, code, newPassword }: ResetRequest,
  address: string,
): Promise<Session | ChallengeResponse> {
  const userId = await limitFailures(services, FAILURES_PER_ADDRESS, address, () =>
    redeemCode(services, email, 'reset', code),
  );
  return admitOrChallenge(
    services,
    { ...(await readUser(services.db, userId)), email },
    await hash(newPassword),
  );
}
