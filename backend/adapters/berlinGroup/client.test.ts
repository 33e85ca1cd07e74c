import { once } from 'node:events';
import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { expect, onTestFinished, test } from 'vitest';
import { createBankClient } from './client';
import { Connection } from './connection';

const ACCESS = { consentId: 'c1', userAddress: '::ffff:127.0.0.1' };
const QUERY = { accountId: 'a1', from: '2026-01-01', ownIbans: [] };
const FAILED = { code: 'bank_failed' };

/** A bank on loopback that gives these replies in turn, and then the last one for good. */
async function bankAnswering(...replies) {
  const requests = [];
  const server = createServer((request, response) => {
    const reply = replies[requests.push(request) - 1] ?? replies.at(-1);
    response.end(JSON.stringify(typeof reply === 'function' ? reply(response) : reply));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const origin = `http://127.0.0.1:${server.address().port}`;
  return { origin, requests, ...createBankClient(new Connection(`${origin}/psd2`, new Agent())) };
}

const booking = (amount, details = {}) => ({
  bookingDate: '2026-01-02',
  transactionAmount: { currency: 'EUR', amount },
  ...details,
});
const page = (href?, booked = [booking('-1')]) => ({
  transactions: { booked, _links: { next: href && { href } } },
});

test('follows links with the base path, without it, and of a query alone', async () => {
  const path = '/v1/accounts/a1/transactions';
  const download = { _links: { download: { href: `/psd2${path}?p=1` } } };
  const bank = await bankAnswering(download, page(`${path}?p=2`), page('?p=3'), page());
  expect((await bank.listRows(ACCESS, QUERY)).rows).toHaveLength(3);
  expect(bank.requests.map(({ url }) => url)).toEqual(
    ['bookingStatus=booked&dateFrom=2026-01-01', 'p=1', 'p=2', 'p=3'].map((query) => `/psd2${path}?${query}`),
  );
  expect(bank.requests[3].headers).toMatchObject({ 'consent-id': 'c1', 'psu-ip-address': '127.0.0.1' });
  expect(new Set(bank.requests.map(({ headers }) => headers['x-request-id'])).size).toBe(4);
});

test('follows neither a link nor a redirect to another origin', async () => {
  const other = await bankAnswering(page());
  const redirect = (response) => void response.writeHead(302, { location: other.origin });
  for (const reply of [page(other.origin), page(other.origin.replace('http:', '')), redirect])
    await expect((await bankAnswering(reply)).listRows(ACCESS, QUERY)).rejects.toMatchObject(FAILED);
  expect(other.requests).toEqual([]);
});

test('gives up on pages that never end, or on one that is no report', async () => {
  let number = 0;
  for (const reply of [page('?p=1'), () => page(`?p=${++number}`), '<html>'])
    await expect((await bankAnswering(page('?p=0'), reply)).listRows(ACCESS, QUERY)).rejects.toMatchObject(
      FAILED,
    );
});

test('reads sparse bookings, and counts those that it cannot use', async () => {
  const bank = await bankAnswering(
    page(undefined, [
      booking('1056', { debtorName: 'Ben', creditorName: 'Ana' }),
      booking('-5768.2', { creditorName: ' ', remittanceInformationUnstructuredArray: ['Rent\0', 'May'] }),
      { valueDate: '2026-01-03', transactionAmount: { currency: 'KWD', amount: '-1.505' } },
      booking('-1.50', { bookingDate: null }),
      booking('1,50'),
    ]),
  );
  expect(await bank.listRows(ACCESS, QUERY)).toMatchObject({
    rows: [
      { description: 'Ben', amountMinor: 105_600 },
      { description: 'Rent May', amountMinor: -576_820 },
      { description: '', amountMinor: -1505, currency: 'KWD', date: '2026-01-03' },
    ],
    unreadable: 2,
  });
});

test.each([{ scaRedirect: { href: 'javascript:void(0)' } }, { scaOAuth: { href: '/oauth' } }])(
  'sends the user only to a plain approval page, not to %j',
  async (_links) => {
    const bank = await bankAnswering({ consentId: 'c1', _links });
    await expect(bank.requestConsent(bank.origin, '127.0.0.1')).rejects.toMatchObject(FAILED);
  },
);
