import { sql } from 'kysely';
import type { SessionResponse } from '@fairpenny/core/api/auth';
import { AppError } from '@fairpenny/core/errors';
import type { Database } from '../database/tables';
import { hashToken, inSeconds, newToken } from './tokens';

const ACCESS_SECONDS = 15 * 60;
export const SESSION_SECONDS = 365 * 24 * 60 * 60;

export type Session = Required<SessionResponse>;

function issueTokens() {
  const tokens = { accessToken: newToken(), refreshToken: newToken() };
  const columns = {
    accessHash: hashToken(tokens.accessToken),
    accessExpiresAt: inSeconds(ACCESS_SECONDS),
    refreshHash: hashToken(tokens.refreshToken),
    expiresAt: inSeconds(SESSION_SECONDS),
  };
  return { tokens, columns };
}

export async function openSession(db: Database, userId: string): Promise<Session> {
  const { tokens, columns } = issueTokens();
  await db
    .insertInto('sessions')
    .values({ userId, ...columns })
    .execute();
  return { userId, ...tokens };
}

/** The token that was presented keeps working until its successor is used, in case the reply is lost. */
export async function refreshSession(db: Database, refreshToken: string): Promise<Session> {
  const presented = hashToken(refreshToken);
  const { tokens, columns } = issueTokens();
  const session = await db
    .updateTable('sessions')
    .set({ ...columns, previousRefreshHash: presented })
    .where((where) => where.or({ refreshHash: presented, previousRefreshHash: presented }))
    .where('expiresAt', '>', new Date())
    .returning('userId')
    .executeTakeFirst();
  if (!session) throw new AppError('unauthorized');
  return { userId: session.userId, ...tokens };
}

export async function closeSession(db: Database, refreshToken: string): Promise<void> {
  const presented = hashToken(refreshToken);
  await db
    .deleteFrom('sessions')
    .where((where) => where.or({ refreshHash: presented, previousRefreshHash: presented }))
    .execute();
}

/** The user of each token, in order. Undefined for one that is unknown or has expired. */
export async function usersOfAccessTokens(
  db: Database,
  accessTokens: readonly string[],
): Promise<(string | undefined)[]> {
  const hashes = accessTokens.map(hashToken);
  const { rows } = await sql<{ accessHash: string; userId: string }>`
    select access_hash, user_id from sessions
    where access_hash = any(${hashes}) and access_expires_at > ${new Date()}`.execute(db);
  return hashes.map((hash) => rows.find((session) => session.accessHash === hash)?.userId);
}

/** Ends a user's sessions and half-finished sign-ins, except the session of the access token given. */
export async function closeOtherSessions(db: Database, userId: string, accessToken = ''): Promise<void> {
  await db.deleteFrom('challenges').where('userId', '=', userId).execute();
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('accessHash', '!=', hashToken(accessToken))
    .execute();
}
