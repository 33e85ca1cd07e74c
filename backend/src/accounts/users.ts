import { AppError } from '@fairpenny/core/errors';
import type { Content } from '@fairpenny/core/tables';
import type { Selectable } from 'kysely';
import type { Database } from '../database/tables';
import type { Work } from '../sync/work';
import type { AccountTables } from './tables';

export type User = Selectable<AccountTables['users']>;

export function findUser(db: Database, email: string): Promise<User | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Within a transaction this locks the user, so that sign-ins and changes to how they sign in take turns. */
export function readUser(db: Database, userId: string): Promise<User> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new AppError('unauthorized'));
}

/** Tells the user's devices about a change to the account. */
export async function markProfile(
  work: Work,
  userId: string,
  marks: Partial<Pick<Content<'profiles'>, 'email' | 'emailConfirmed' | 'totpEnabled'>>,
): Promise<void> {
  const profile = await work.get('profiles', userId, userId);
  if (profile) await work.put('profiles', { ...profile, ...marks });
}

export async function setLanguage(db: Database, userId: string, language: User['language']): Promise<void> {
  await db.updateTable('users').set({ language }).where('id', '=', userId).execute();
}
