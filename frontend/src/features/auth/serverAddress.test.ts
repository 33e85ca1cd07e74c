import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { checkServer, serverAddress } from './serverAddress';

it.each([
  [' Money.Example.org ', 'https://money.example.org'],
  ['money.example.org:8443/', 'https://money.example.org:8443'],
  ['https://money.example.org/join/abc', 'https://money.example.org'],
  ['http://192.0.2.7:8080', 'http://192.0.2.7:8080'],
])('reads %j as %s', (typed, origin) => {
  expect(serverAddress.parse(typed)).toBe(origin);
});

it.each(['my server', 'ftp://example.org', 'https://'])('refuses %j', (typed) => {
  expect(serverAddress.safeParse(typed).error.issues).toMatchObject([{ message: 'serverUrl' }]);
});

it('takes only a server that calls itself Fairpenny', async () => {
  const answers = ['{"status":"ok","name":"Fairpenny"}', '{"status":"ok"}', '<html>', 'null'];
  const server = createServer((_, response) => response.end(answers.shift()));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const check = () => checkServer(`http://127.0.0.1:${server.address().port}`);

  await expect(check()).resolves.toBeUndefined();
  while (answers.length > 0) await expect(check()).rejects.toMatchObject({ code: 'unreachable' });
});
