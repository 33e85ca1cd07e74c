import { AppError } from '@fairpenny/core/errors';
import { sql } from 'kysely';
import type { Services } from '../services';
import { keyedHash } from './secrets';

export interface Allowance {
  name: string;
  tries: number;
  minutes: number;
}

/**
 * Counts one try by a subject, such as an account or a network address, and refuses it past the allowance.
 * The count is in PostgreSQL, so it holds across processes. Returns the way to hand the try back.
 */
export async function spendAttempt(
  { db, settings }: Services,
  allowance: Allowance,
  subject: string,
): Promise<() => Promise<void>> {
  const key = keyedHash(settings.appSecret, `${allowance.name}:${subject}`);
  const lapsed = sql`attempts.resets_at < now()`;
  const { count, resetsAt } = await db
    .insertInto('attempts')
    .values({ key, count: 1, resetsAt: sql`now() + make_interval(mins => ${allowance.minutes})` })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else attempts.count + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else attempts.resets_at end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();

  if (count > allowance.tries) {
    throw new AppError('too_many_attempts', {
      minutes: Math.max(1, Math.ceil((resetsAt.getTime() - Date.now()) / 60_000)),
    });
  }
  return async () => {
    await db
      .updateTable('attempts')
      .set({ count: sql`count - 1` })
      .where('key', '=', key)
      .execute();
  };
}

/** Runs a check whose failures count. The try is spent first, so that guesses sent at once gain nothing. */
export async function limitFailures<R>(
  services: Services,
  allowance: Allowance,
  subject: string,
  check: () => Promise<R>,
): Promise<R> {
  const handBack = await spendAttempt(services, allowance, subject);
  const result = await check();
  await handBack();
  return result;
}
