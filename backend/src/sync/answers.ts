import type { ChangeResult } from '@fairpenny/core/api/sync';
import { sql } from 'kysely';
import type { Database } from '../database/tables';

/** The epoch, and how those of these changes were answered that have arrived before. */
export async function findAnswers(
  db: Database,
  userId: string,
  changeIds: string[],
): Promise<{ epoch: string; answers: ChangeResult[] }> {
  const { rows } = await sql<{ epoch: string; answers: ChangeResult[] }>`
    select epoch, (
      select coalesce(jsonb_agg(jsonb_strip_nulls(to_jsonb(answer))), '[]')
      from unnest(${changeIds}::uuid[]) as sent
      cross join lateral (
        select change_id as id, outcome, recorded, error from answered_changes
        where user_id = ${userId} and change_id = sent limit 1
      ) as answer
    ) as answers
    from sync_epoch`.execute(db);
  const [found] = rows;
  if (!found) throw new Error('The sync_epoch table is empty');
  return found;
}

export async function keepAnswers(db: Database, userId: string, answers: ChangeResult[]): Promise<void> {
  if (answers.length === 0) return;
  await sql`
    insert into answered_changes (user_id, change_id, outcome, recorded, error)
    select ${userId}, id, outcome, recorded, error
    from jsonb_to_recordset(${JSON.stringify(answers)}) as answer (id uuid, outcome text, recorded boolean, error jsonb)`.execute(
    db,
  );
}
