import { randomInt } from 'node:crypto';
import { CODE_DIGITS, CODE_MINUTES, type CodePurpose } from '@fairpenny/core/api/auth';
import { AppError } from '@fairpenny/core/errors';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { sendLetter } from '../mail/send';
import type { Services } from '../services';
import { limitFailures, spendAttempt, type Allowance } from './attempts';
import { letterFor, type Recipient } from './letters';
import { keyedHash } from './secrets';
import { inSeconds } from './tokens';

const TRIES_PER_CODE = 5;
const CODES_PER_ADDRESS: Allowance = { name: 'code-address', tries: 100, minutes: 60 };
const CODES_PER_ACCOUNT: Allowance = { name: 'code-account', tries: 5, minutes: 60 };
/** Without it, asking for code after code would add up to enough guesses for six digits. */
const GUESSES_PER_ACCOUNT: Allowance = { name: 'code-guess', tries: 20, minutes: 24 * 60 };

/** Counts a request for a code, whether or not the e-mail address has an account. */
export async function spendCodeRequest(services: Services, email: string, address: string): Promise<void> {
  await spendAttempt(services, CODES_PER_ADDRESS, address);
  await spendAttempt(services, CODES_PER_ACCOUNT, email);
}

/** Mails a new code, which replaces any earlier one for the same purpose. */
export async function mailCode(services: Services, user: Recipient, purpose: CodePurpose): Promise<void> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const fresh = {
    codeHash: keyedHash(services.settings.appSecret, `${user.email}:${code}`),
    triesLeft: TRIES_PER_CODE,
    expiresAt: inSeconds(CODE_MINUTES[purpose] * 60),
  };
  await services.db
    .insertInto('mailedCodes')
    .values({ userId: user.id, purpose, ...fresh })
    .onConflict((conflict) => conflict.columns(['userId', 'purpose']).doUpdateSet(fresh))
    .execute();
  await sendLetter(services, { ...letterFor(user, purpose), action: { code } }).catch(
    async (error: unknown) => {
      await services.db
        .deleteFrom('mailedCodes')
        .where('userId', '=', user.id)
        .where('codeHash', '=', fresh.codeHash)
        .execute();
      throw error;
    },
  );
}

export async function hasWorkingCode(db: Database, userId: string, purpose: CodePurpose): Promise<boolean> {
  const code = await db
    .selectFrom('mailedCodes')
    .selectAll()
    .where((where) => where.and({ userId, purpose }))
    .executeTakeFirst();
  return code !== undefined && code.triesLeft > 0 && code.expiresAt > new Date();
}

/** Uses up a right code and gives its user's id. An address without an account answers like a wrong code. */
export function redeemCode(
  services: Services,
  email: string,
  purpose: CodePurpose,
  code: string,
): Promise<string> {
  const { db, settings } = services;
  return limitFailures(services, GUESSES_PER_ACCOUNT, `${purpose}:${email}`, async () => {
    const matches = sql<boolean>`code_hash = ${keyedHash(settings.appSecret, `${email}:${code}`)}`;
    const tried = await db
      .updateTable('mailedCodes')
      .set({ triesLeft: sql`case when ${matches} then 0 else tries_left - 1 end` })
      .where('userId', '=', db.selectFrom('users').select('id').where('email', '=', email))
      .where('purpose', '=', purpose)
      .where('triesLeft', '>', 0)
      .where('expiresAt', '>', new Date())
      .returning(['userId', matches.as('matches')])
      .executeTakeFirst();
    if (!tried?.matches) throw new AppError('wrong_code');
    return tried.userId;
  });
}
