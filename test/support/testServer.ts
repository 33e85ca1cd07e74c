import { releaseAdapters } from '../../backend/adapters';
import { startServer } from '../../backend/src/server';
import { readSettings } from '../../backend/src/settings';
import { groupOf } from '../../dev/drafts';
import { createEnvironment } from './environment';
import { devicesOn } from './people';

/** The real server in this process, on a database of its own. Its mail is recorded, not sent. */
export async function startTestServer({ env = {}, adapters = {} } = {}) {
  const environment = await createEnvironment(env);
  const settings = readSettings(environment.env);
  const mail = [];
  const messenger = { send: async (message) => void mail.push(message) };
  const server = await startServer(settings, {
    ...(await releaseAdapters(settings)),
    messenger,
    ...adapters,
  });
  return {
    ...environment,
    ...server,
    ...devicesOn(server.url),
    mail,
    groupOf: (people, content?) => groupOf(server.services.transact, people, content),
    async close() {
      await server.close();
      await environment.remove();
    },
  };
}
