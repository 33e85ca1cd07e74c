import type { ChangeResult } from '@fairpenny/core/api/sync';
import { sql } from 'kysely';
import type { Database } from '../database/tables';

export interface Answer {
  userId: string;
  result: ChangeResult;
}

interface Found {
  epoch: string;
  answers: Answer[];
}

/** The epoch, and how those of these changes were answered that have arrived before. */
export async function findAnswers(
  db: Database,
  sent: readonly { userId: string; id: string }[],
): Promise<Found> {
  const { rows } = await sql<Found>`
    select epoch, (
      select coalesce(jsonb_agg(jsonb_build_object('userId', sent.user_id, 'result', jsonb_strip_nulls(to_jsonb(answer)))), '[]')
      from unnest(${sent.map(({ userId }) => userId)}::uuid[], ${sent.map(({ id }) => id)}::uuid[]) as sent (user_id, id)
      cross join lateral (
        select change_id as id, outcome, recorded, error from answered_changes
        where user_id = sent.user_id and change_id = sent.id limit 1
      ) as answer
    ) as answers
    from sync_epoch`.execute(db);
  const [found] = rows;
  if (!found) throw new Error('The sync_epoch table is empty');
  return found;
}

export async function keepAnswers(db: Database, answers: readonly Answer[]): Promise<void> {
  if (answers.length === 0) return;
  await sql`
    insert into answered_changes (user_id, change_id, outcome, recorded, error)
    select * from jsonb_to_recordset(${JSON.stringify(answers.map(({ userId, result }) => ({ userId, ...result })))})
      as answer ("userId" uuid, id uuid, outcome text, recorded boolean, error jsonb)`.execute(db);
}
