import { randomUUID } from 'node:crypto';
import type { Database } from '../database/tables';

export async function currentEpoch(db: Database): Promise<string> {
  return (await db.selectFrom('syncEpoch').select('epoch').executeTakeFirstOrThrow()).epoch;
}

export async function beginEpoch(db: Database): Promise<void> {
  await db.updateTable('syncEpoch').set({ epoch: randomUUID() }).execute();
}
