import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { freePort } from '../../dev/freePort';
import { LOGINS, PASSWORD } from '../../dev/sample/logins';
import { devicesOn } from '../support/people';
import { spawnRelease } from '../support/releaseServer';
import { expect, test } from './fixtures';

test('the release holds nothing from dev or test', () => {
  const files = ['backend/dist', 'frontend/dist'].flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`),
  );
  const sources = files
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(name, 'utf8')).sources);
  expect(sources).toContain('../main.ts');
  expect(
    sources.filter(
      (source) => !source.includes('node_modules') && /\/(dev|test|bench)\/|\.test\./.test(source),
    ),
  ).toEqual([]);

  const telltale = new RegExp([PASSWORD, LOGINS[0].email, 'Sandbox Bank', 'Notification for'].join('|'));
  expect(files.filter((name) => name.endsWith('.js') && telltale.test(readFileSync(name, 'utf8')))).toEqual(
    [],
  );
});

test('the server refuses to start without a setting, and names it', ({ server }) => {
  const { status, stderr } = spawnSync(process.execPath, ['backend/dist/main.js'], {
    env: { ...server.env, APP_SECRET: '' },
    encoding: 'utf8',
  });
  expect([status, stderr]).toEqual([1, 'Fairpenny cannot start:\nAPP_SECRET is not set\n']);
});

test('the server answers a waiting app before it shuts down', async ({ server }) => {
  const second = await spawnRelease({ ...server.env, PORT: String(await freePort()) });
  const { transport } = await devicesOn(second.url).signUp('Ana');
  const waiting = transport.wait((await transport.pull({})).cursors);
  await transport.pull({});
  await transport.pull({});
  expect(await Promise.all([second.stop(), waiting])).toEqual([[0, null], true]);
});
