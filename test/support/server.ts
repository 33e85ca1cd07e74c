import { afterAll } from 'vitest';
import { startTestServer } from './testServer';

export { startTestServer };

/** One server for a test file: `const server = await serverForTests()` at its top. */
export async function serverForTests(options?) {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}
