import { randomUUID } from 'node:crypto';
import { formatCursors } from '@fairpenny/core/api/sync';
import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';
import { invoicePdf } from '../support/images';
import { serverForTests } from '../support/server';
import { changeOf, createWorld, SAMPLES, SECRET } from './world';

const server = await serverForTests({
  env: { APPLE_APP_IDS: 'TEAM.app.fairpenny', ANDROID_CERT_FINGERPRINTS: 'AB:CD' },
});
const { ana, anas, neighbour, outsiders, snapshot } = await createWorld(server);
const { group } = anas;

async function send(device, route, { params = {}, query = {}, body = {}, file = undefined } = {}) {
  const [method, template] = route.split(' ');
  const url = `${server.url}${template.replace(/{(\w+)}/g, (_, name) => params[name] ?? 'x')}?${new URLSearchParams(query)}`;
  const headers = device ? await device.api.authorized(async (session) => session) : {};
  if (method === 'GET') return fetch(url, { headers });
  if (!file)
    return fetch(url, {
      method,
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  const form = new FormData();
  form.set('file', new Blob([file]));
  return fetch(url, { method, headers, body: form });
}

const [expenseId, photoId, unsentPhotoId] = [randomUUID(), randomUUID(), randomUUID()];
const receipt = SAMPLES.photos({ rowIds: { expenses: expenseId } });
const expense = changeOf('expenses', group.id, expenseId, SAMPLES.expenses(group));
await ana.transport.push({
  changes: [expense, ...[photoId, unsentPhotoId].map((id) => changeOf('photos', group.id, id, receipt))],
});
const file = await invoicePdf();
const { storageKey: key } = await (
  await send(ana, 'POST /photos', { query: { groupId: group.id, photoId }, file })
).json();

/** Need no session. What they accept in its place has tests of its own. */
const OPEN = [
  'GET /health',
  'GET /openapi.json',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /bank/return/{token}',
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/totp/verify',
  'POST /auth/reset',
  'POST /auth/reset/code',
  'POST /auth/refresh',
  'POST /auth/logout',
];

/** Concern the caller alone, or need a secret: there is no id by which to name someone else's data. */
const OWN = [
  'PATCH /account',
  'DELETE /account',
  'POST /account/email',
  'POST /account/email/code',
  'POST /account/email/confirm',
  'POST /account/password',
  'POST /auth/totp/setup',
  'POST /auth/totp/enable',
  'POST /auth/totp/disable',
  'GET /auth/totp/recovery-codes',
  'POST /auth/totp/recovery-codes',
  'POST /invites/preview',
  'POST /invites/accept',
  'GET /rates',
  'GET /rates/published',
  'POST /import/pdf',
  'GET /bank/list',
  'POST /bank/link',
  'POST /bank/confirm',
  'GET /bank/link/{bankId}/accounts',
  'GET /bank/link/{bankId}/transactions',
  'DELETE /bank/link/{bankId}',
];

/** A request for Ana's data, which the route must refuse to anyone else. */
const GUARDED = {
  'GET /photos/{key}': { params: { key } },
  'GET /photos/{key}/thumbnail': { params: { key } },
  'GET /photos/{key}/pages': { params: { key } },
  'POST /photos': { query: { groupId: group.id, photoId: unsentPhotoId }, file },
  'POST /invites': { body: { scopeId: group.id } },
  'POST /invites/mail': { body: { scopeId: group.id, email: 'guest@example.com' } },
  'POST /invites/revoke': { body: { scopeId: group.id } },
};

/** A request for Ana's data, which the route answers with the caller's own. */
const FILTERED = {
  'POST /sync/push': { body: { changes: [{ ...expense, id: randomUUID() }] } },
  'GET /sync/pull': { query: { since: formatCursors({ [group.id]: 0 }) } },
  'GET /account/export': {},
};

const SPECIAL = ['GET /sync/wait', 'POST /notifications'];
const SIGNED_IN = [...OWN, ...Object.keys(GUARDED), ...Object.keys(FILTERED), ...SPECIAL];

async function textOf(response) {
  if (response.headers.get('content-type') !== 'application/zip') return response.text();
  const zip = await JSZip.loadAsync(await response.arrayBuffer());
  return (await Promise.all(zip.file(/./).map((entry) => entry.async('text')))).join();
}

it('has a rule for every route', async () => {
  const { paths } = await (await send(null, 'GET /openapi.json')).json();
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(routes.sort()).toEqual([...OPEN, ...SIGNED_IN].sort());
});

it.each(SIGNED_IN)('%s refuses a signed-out caller', async (route) => {
  const response = await send(null, route, { ...GUARDED, ...FILTERED }[route]);
  expect([response.status, (await response.json()).error.code]).toEqual([401, 'unauthorized']);
});

describe.each(Object.entries(outsiders))('%s', (_, outsider) => {
  it.each(Object.entries(GUARDED))('is refused by %s', async (route, request) => {
    const before = await snapshot();
    expect([403, 404]).toContain((await send(outsider, route, request)).status);
    expect(await snapshot()).toEqual(before);
  });

  it.each(Object.entries(FILTERED))('learns nothing from %s', async (route, request) => {
    expect(await textOf(await send(outsider, route, request))).not.toContain(SECRET);
  });

  it('cannot wait on the group to learn when it changes', async () => {
    const [own, theirs] = await Promise.all([outsider.transport.pull({}), ana.transport.pull({})]);
    expect(await outsider.transport.wait({ ...own.cursors, [group.id]: theirs.cursors[group.id] })).toBe(
      true,
    );
  });

  it('can notify Ana only while they share something with her', async () => {
    const { status } = await send(outsider, 'POST /notifications', {
      body: { userId: ana.userId, title: 'Hello', body: '', path: '/' },
    });
    expect(status).toBe(outsider === neighbour ? 204 : 403);
  });
});

describe('a member', () => {
  it.each(Object.entries(GUARDED))('is served by %s', async (route, request) => {
    expect((await send(ana, route, request)).ok).toBe(true);
  });

  it.each(Object.entries(FILTERED))('gets the data from %s', async (route, request) => {
    expect(await textOf(await send(ana, route, request))).toContain(SECRET);
  });
});
