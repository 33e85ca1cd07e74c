import type { SignUpRequest } from '@fairpenny/core/api/auth';
import { AppError } from '@fairpenny/core/errors';
import { hash } from '@node-rs/argon2';
import { sendUnawaited } from '../mail/send';
import type { Services } from '../services';
import { spendAttempt, type Allowance } from './attempts';
import { mailCode } from './mailedCodes';
import { openSession, type Session } from './sessions';

/** Generous, because a campus or a mobile carrier puts many people behind one address. */
const SIGN_UPS_PER_ADDRESS: Allowance = { name: 'sign-up-address', tries: 300, minutes: 5 };

export async function signUp(services: Services, request: SignUpRequest, address: string): Promise<Session> {
  const { email, password, language, displayName, baseCurrency, country } = request;
  await spendAttempt(services, SIGN_UPS_PER_ADDRESS, address);
  const passwordHash = await hash(password);

  const session = await services.transact(async (work) => {
    const user = await work.db
      .insertInto('users')
      .values({ email, passwordHash, language })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user) throw new AppError('email_taken');

    const { id } = user;
    const settings = { displayName, baseCurrency, country, monthStartDay: 1, iban: null };
    work.createScope(id, 'user', id);
    work.create(
      'profiles',
      { id, scopeId: id, email, emailConfirmed: false, totpEnabled: false, ...settings },
      id,
    );
    return openSession(work.db, id);
  });
  sendUnawaited(services, mailCode(services, { id: session.userId, email, language }, 'confirm'));
  return session;
}
