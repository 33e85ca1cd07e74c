import { CODE_DIGITS } from '@fairpenny/core/api/auth';
import { AppError } from '@fairpenny/core/errors';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/tables';
import type { Services } from '../../services';
import { limitFailures, type Allowance } from '../attempts';
import { unseal } from '../secrets';
import type { AccountTables } from '../tables';
import { spendRecoveryCode } from './recoveryCodes';
import { stepOfCode } from './totp';

/** Counted by user, so that starting the sign-in afresh brings no new guesses. */
const FAILURES_PER_USER: Allowance = { name: 'second-factor', tries: 10, minutes: 60 };

export function findAuthenticator(
  db: Database,
  userId: string,
): Promise<Selectable<AccountTables['authenticators']> | undefined> {
  return db.selectFrom('authenticators').selectAll().where('userId', '=', userId).executeTakeFirst();
}

async function spendTotp({ db, settings }: Services, userId: string, code: string): Promise<boolean> {
  const authenticator = await findAuthenticator(db, userId);
  if (!authenticator) return false;
  const step = stepOfCode(unseal(settings.appSecret, userId, authenticator.sealedSecret), code, Date.now());
  if (step === null) return false;
  const { numUpdatedRows } = await db
    .updateTable('authenticators')
    .set({ lastStep: step })
    .where('userId', '=', userId)
    .where('lastStep', '<', step)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Uses up a code from the authenticator app, or a recovery code. Each works once. */
export function redeemSecondFactor(services: Services, userId: string, code: string): Promise<void> {
  return limitFailures(services, FAILURES_PER_USER, userId, async () => {
    const spending =
      code.length === CODE_DIGITS
        ? spendTotp(services, userId, code)
        : spendRecoveryCode(services.db, userId, code);
    if (!(await spending)) throw new AppError('wrong_code');
  });
}
