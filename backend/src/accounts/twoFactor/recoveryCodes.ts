import { randomInt } from 'node:crypto';
import type { RecoveryCodesResponse } from '@fairpenny/core/api/account';
import { RECOVERY_CODE_LENGTH } from '@fairpenny/core/api/auth';
import { AppError } from '@fairpenny/core/errors';
import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import { hashToken } from '../tokens';

const CODE_COUNT = 10;
/** Without 0, 1, i, l and o, which get mixed up on paper. */
const ALPHABET = '23456789abcdefghjkmnpqrstuvwxyz';

const newCode = (): string =>
  Array.from({ length: RECOVERY_CODE_LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');

const inFours = (code: string): string => code.replace(/.{4}(?=.)/g, '$&-');

/** Not keyed with the server's secret, so that these codes still let people in if that is ever lost. */
const hashOf = (userId: string, code: string): string => hashToken(`${userId}:${code}`);

/** Replaces the user's recovery codes. This is the only time that they can be read. */
export async function issueRecoveryCodes(db: Database, userId: string): Promise<RecoveryCodesResponse> {
  const codes = Array.from({ length: CODE_COUNT }, newCode);
  await db
    .updateTable('authenticators')
    .set({ recoveryHashes: codes.map((code) => hashOf(userId, code)) })
    .where('userId', '=', userId)
    .where('confirmed', '=', true)
    .returning('userId')
    .executeTakeFirstOrThrow(() => new AppError('not_found'));
  return { recoveryCodes: codes.map(inFours) };
}

export async function spendRecoveryCode(db: Database, userId: string, code: string): Promise<boolean> {
  const hash = hashOf(userId, code);
  const { numUpdatedRows } = await db
    .updateTable('authenticators')
    .set({ recoveryHashes: sql`array_remove(recovery_hashes, ${hash})` })
    .where('userId', '=', userId)
    .where(sql<boolean>`${hash} = any(recovery_hashes)`)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
