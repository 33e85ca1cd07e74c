import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { plusDays, today } from '@fairpenny/core/dates';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { revokeAbandonedConsents, revokeConsentsOf } from '../../backend/src/banks/consents';
import { startSandboxBank } from '../../dev/sandboxBank';
import { bookingsOf } from '../../dev/sandboxBank/ledger';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';

const directory = await mkdtemp(join(tmpdir(), 'fairpenny-bank-'));
const bank = await startSandboxBank(directory);
const server = await serverForTests({ env: { BANKS_FILE: bank.banksFile } });
const { db } = server.services;
afterAll(() => Promise.all([bank.close(), rm(directory, { recursive: true })]));
beforeEach(() => void Object.assign(bank.state, { outage: null, explicitAuthorisation: false }));

const get = (user, url, params?) => user.api.call({ url, params });
const post = (user, url, data) => user.api.call({ method: 'POST', url, data });
const accounts = (user) => get(user, '/bank/link/sandbox/accounts');
const offer = async (user) => (await get(user, '/bank/list')).banks[0];
const unlink = (user) => user.api.call({ method: 'DELETE', url: '/bank/link/sandbox' });
const confirm = (user, code) => post(user, '/bank/confirm', { code });
const refuses = (call, code) => expect(call).rejects.toMatchObject({ code });
const visit = (url, method = 'GET') => fetch(url, { method, redirect: 'manual' });
const consentsOf = ({ userId }) => db.updateTable('bankConsents').where('userId', '=', userId);

async function start(user, app = 'web') {
  const { approvalUrl } = await post(user, '/bank/link', { bankId: 'sandbox', budgetId: user.userId, app });
  const consent = bank.state.consents.get(approvalUrl.split('/').at(-1));
  async function answer(choice) {
    const fromBank = await visit(`${approvalUrl}/${choice}`, 'POST');
    return visit(fromBank.headers.get('location'));
  }
  return { consent, answer };
}

const codeIn = (response) => new URL(response.headers.get('location')).searchParams.get('code');

async function link(user) {
  const { consent, answer } = await start(user);
  await confirm(user, codeIn(await answer('approve')));
  return consent;
}

test('a linked bank gives its accounts, and every page of their transactions', async () => {
  const ana = await server.signUp('Ana');
  expect(await offer(ana)).toEqual({ id: 'sandbox', name: 'Sandbox Bank', access: 'none', validUntil: null });
  await link(ana);
  expect(await offer(ana)).toMatchObject({ access: 'valid', validUntil: plusDays(today(), 180) });
  expect((await accounts(ana)).accounts.map(({ name }) => name)).toEqual([
    'Current account',
    'Savings account',
  ]);

  const { rows } = await get(ana, '/bank/link/sandbox/transactions', { accountId: 'current' });
  expect(rows.length).toBeGreaterThan(50);
  expect(rows).toHaveLength(bookingsOf('current', plusDays(today(), -89)).length);
  const find = (description) => rows.find((row) => row.description === description);
  expect(find('Nordlicht Studio GmbH')).toMatchObject({ amountMinor: 284_000, transfer: false });
  expect(find('Account fee')).toMatchObject({ amountMinor: -390, currency: 'EUR' });
  expect(find('Sandbox Customer')).toMatchObject({ amountMinor: -25_000, transfer: true });
  await refuses(get(ana, '/bank/link/sandbox/transactions', { accountId: '..' }), 'not_found');
  await refuses(accounts(await server.signUp('Ben')), 'bank_consent_pending');
});

test('a bank that wants the authorisation started first is linked too', async () => {
  const ana = await server.signUp('Ana');
  bank.state.explicitAuthorisation = true;
  await link(ana);
  expect((await offer(ana)).access).toBe('valid');
});

test('coming back from the bank does not mean success', async () => {
  const ana = await server.signUp('Ana');
  const declined = `${server.url}/budget/${ana.userId}/import/bank?failure=declined&bankId=sandbox`;
  expect((await (await start(ana)).answer('deny')).headers.get('location')).toBe(declined);
  expect((await visit((await start(ana)).consent.returnUrl)).headers.get('location')).toBe(declined);

  const { answer } = await start(ana);
  bank.state.outage = { status: 503, code: 'SERVICE_UNAVAILABLE' };
  expect((await answer('approve')).headers.get('location')).toMatch(/\?failure=failed&/);
  expect((await offer(ana)).access).toBe('none');
});

test('a phone is sent back to the app, and nobody to an address of their own', async () => {
  const ana = await server.signUp('Ana');
  const page = await (await (await start(ana, 'phone')).answer('approve')).text();
  const [, code] = page.match(`href="fairpenny://budget/${ana.userId}/import/bank\\?code=([\\w-]+)`);
  await confirm(ana, code);
  await confirm(ana, code);
  expect((await offer(ana)).access).toBe('valid');
  await refuses(
    post(ana, '/bank/link', { bankId: 'sandbox', budgetId: '../..', app: 'web' }),
    'invalid_request',
  );
});

test('a consent that a victim approves does not reach the account that asked for it', async () => {
  const [asker, victim] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const { consent, answer } = await start(asker);
  const code = codeIn(await answer('approve'));
  expect(consent.consentStatus).toBe('valid');

  await refuses(accounts(asker), 'bank_consent_pending');
  expect((await visit(consent.returnUrl)).status).toBe(410);
  await refuses(confirm(asker, consent.returnUrl.split('/').at(-1)), 'bank_consent_ended');

  await refuses(confirm(victim, code), 'bank_consent_ended');
  expect(consent.consentStatus).toBe('terminatedByTpp');
  await refuses(confirm(asker, code), 'bank_consent_ended');
});

test('access ends on its last day or when the bank says so, and linking again replaces it', async () => {
  const ana = await server.signUp('Ana');
  const first = await link(ana);
  await consentsOf(ana)
    .set({ validUntil: plusDays(today(), -1) })
    .execute();
  await refuses(accounts(ana), 'bank_consent_ended');

  const second = await link(ana);
  expect([first.consentStatus, (await offer(ana)).access]).toEqual(['terminatedByTpp', 'valid']);
  second.consentStatus = 'revokedByPsu';
  await refuses(accounts(ana), 'bank_consent_ended');
  expect((await offer(ana)).access).toBe('ended');
});

test("a bank's outage or limit leaves the link in place", async () => {
  const ana = await server.signUp('Ana');
  await link(ana);
  bank.state.outage = { status: 429, code: 'ACCESS_EXCEEDED' };
  await refuses(accounts(ana), 'bank_limit_reached');
  bank.state.outage = { status: 401, code: 'CERTIFICATE_EXPIRED' };
  await refuses(accounts(ana), 'bank_failed');
  await refuses(start(ana), 'bank_failed');
  bank.state.outage = null;
  expect((await accounts(ana)).accounts).toHaveLength(2);
});

test('unlinking, leaving and abandoning each withdraw the consent at the bank', async () => {
  const [ana, ben, chi] = [
    await server.signUp('Ana'),
    await server.signUp('Ben'),
    await server.signUp('Chi'),
  ];
  const consents = [await link(ana), await link(ben), await link(chi), (await start(chi)).consent];
  await unlink(ana);
  await revokeConsentsOf(server.services, ben.userId);
  await consentsOf(chi)
    .set({ createdAt: new Date(0) })
    .execute();
  await revokeAbandonedConsents(server.services);
  expect(consents.map(({ consentStatus }) => consentStatus === 'valid')).toEqual([false, false, true, false]);

  bank.state.outage = { status: 503, code: 'SERVICE_UNAVAILABLE' };
  await unlink(chi);
  for (const user of [ana, ben, chi]) expect((await offer(user)).access).toBe('none');
});

test('outside the EU a user can only unlink', async () => {
  const ana = await server.signUp('Ana');
  const consent = await link(ana);
  await ana.sync();
  const [profile] = await rowsOf(ana, 'profiles');
  await ana.store.edit((edit) => edit.save('profiles', { ...profile, country: 'NO' }));
  await ana.sync();

  for (const call of [offer, start, accounts]) await refuses(call(ana), 'bank_not_offered');
  await unlink(ana);
  expect(consent.consentStatus).toBe('terminatedByTpp');
});
