import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { connectDatabase } from '../../backend/src/database/connect';
import { createTransact } from '../../backend/src/sync/transact';
import { groupOf } from '../../dev/drafts';
import { madeUpRatesFile } from '../../dev/madeUpRates';
import { startSandboxBank } from '../../dev/sandboxBank';
import { createEnvironment } from './environment';
import { startInbox } from './inbox';
import { devicesOn } from './people';

const MAIN = fileURLToPath(new URL('../../backend/dist/main.js', import.meta.url));

/** Runs the release build, and waits until it answers. */
export async function spawnRelease(env) {
  const child = spawn(process.execPath, [MAIN], { env, stdio: 'inherit' });
  const exited = once(child, 'exit');
  const url = `http://127.0.0.1:${env.PORT}`;
  while (
    !(await fetch(`${url}/health`).then(
      (response) => response.ok,
      () => false,
    ))
  ) {
    if (child.exitCode !== null)
      throw new Error('The release server did not start. Run `npm run build` first.');
    await sleep(50);
  }
  return { url, pid: child.pid, stop: (signal = 'SIGTERM') => (child.kill(signal), exited) };
}

/** The release build with a real SMTP server, made-up rates and the sandbox bank around it. */
export async function startReleaseServer(overrides = {}) {
  const inbox = await startInbox();
  const environment = await createEnvironment({ SMTP_URL: inbox.url });
  const bank = await startSandboxBank(environment.directory);
  const ratesFile = join(environment.directory, 'rates.csv');
  await writeFile(ratesFile, madeUpRatesFile());
  const env = { ...environment.env, RATES_SOURCES: ratesFile, BANKS_FILE: bank.banksFile, ...overrides };
  let running = await spawnRelease(env);
  const { url, pid } = running;
  const db = connectDatabase(env.DATABASE_URL, () => undefined);
  const transact = createTransact(db, { publish() {} }, []);

  return {
    ...environment,
    ...devicesOn(url),
    env,
    url,
    pid,
    bank,
    mail: inbox.mail,
    groupOf: (people, content?) => groupOf(transact, people, content),
    /** Kills the server, runs `whileDown` with nobody connected to the database, and starts it again. */
    async restart(whileDown?) {
      await running.stop('SIGKILL');
      await environment.database.disconnectAll();
      await whileDown?.();
      running = await spawnRelease(env);
    },
    async close() {
      await running.stop();
      await Promise.all([db.destroy(), inbox.close(), bank.close()]);
      await environment.remove();
    },
  };
}
