import type { RunningServer } from '../../backend/src/server';
import { openDevice } from '../headlessDevice';
import { addBudgets } from './budgets';
import { addComments } from './comments';
import { addGroups } from './groups';
import { LOGINS } from './logins';
import { addReceipts } from './receipts';

/** Enters the sample data the way the app does: on devices, which then sync. */
export async function addSampleDataOnce({ url, services }: RunningServer): Promise<void> {
  if (await services.db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;

  const mara = await openDevice(url, 'signup', LOGINS[0]);
  const jonas = await openDevice(url, 'signup', LOGINS[1]);
  const priya = await openDevice(url, 'signup', LOGINS[2]);
  const syncAll = async (): Promise<void> => {
    for (const device of [mara, jonas, priya, jonas, mara]) await device.sync();
  };

  const sample = await addGroups(services.transact, { mara, jonas, priya });
  for (const add of [addBudgets, addReceipts, addComments]) {
    await syncAll();
    await add(sample);
  }
  await syncAll();
}
