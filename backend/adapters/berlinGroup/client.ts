import { AppError } from '@fairpenny/core/errors';
import { LIMITS } from '@fairpenny/core/limits';
import { z } from 'zod';
import type { Access, BankClient, RowQuery } from '../../src/banks/client';
import { rowOf } from './bookings';
import type { Connection } from './connection';
import * as replies from './replies';

const MAX_PAGES = 500;
const REPORT_TIMEOUT_MS = 90_000;
/** Short, because unlinking and deleting an account wait for it. */
const REVOKE_TIMEOUT_MS = 5000;

const CONSENT_TERMS = {
  // Empty lists let the user pick the accounts at the bank.
  access: { accounts: [], transactions: [] },
  recurringIndicator: true,
  // Asks for as long as the bank allows.
  validUntil: '9999-12-31',
  frequencyPerDay: 4,
  combinedServiceIndicator: false,
};

const consentPath = (consentId: string): string => `v1/consents/${encodeURIComponent(consentId)}`;

/** A dual-stack socket reports an IPv4 address in IPv6 form, which banks refuse. */
const userPresent = (address: string): Record<string, string> => ({
  'PSU-IP-Address': address.replace(/^::ffff:/, ''),
});

const readHeaders = ({ consentId, userAddress }: Access): Record<string, string> => ({
  'Consent-ID': consentId,
  ...userPresent(userAddress),
});

/** Fails as a whole, since a report with a page missing would pass for a complete one. */
async function readReport(bank: Connection, access: Access, query: RowQuery): Promise<replies.Booking[]> {
  const request = { headers: readHeaders(access), signal: AbortSignal.timeout(REPORT_TIMEOUT_MS) };
  const account = encodeURIComponent(query.accountId);
  const visited = new Set<string>();
  let url = bank.resolve(`v1/accounts/${account}/transactions?bookingStatus=booked&dateFrom=${query.from}`);
  let bookings: replies.Booking[] = [];

  while (!visited.has(url) && visited.size < MAX_PAGES) {
    visited.add(url);
    const { transactions, _links } = await bank.call(url, replies.reportPage, request);
    bookings = bookings.concat(transactions?.booked ?? []);
    if (bookings.length > LIMITS.importRows)
      throw new AppError('import_too_long', { limit: LIMITS.importRows });
    const next = transactions?._links?.next ?? (transactions?.booked ? null : _links?.download);
    if (!next) return bookings;
    url = bank.resolve(next.href, url);
  }
  throw bank.failure('the pages of a report do not end');
}

/** Account information by the Berlin Group's NextGenPSD2, with the redirect approach. */
export function createBankClient(bank: Connection): BankClient {
  return {
    async requestConsent(returnUrl, userAddress) {
      const headers = {
        ...userPresent(userAddress),
        'TPP-Redirect-Preferred': 'true',
        'TPP-Redirect-URI': returnUrl,
      };
      const post = <T>(link: string, reply: z.ZodType<T>, data: object): Promise<T> =>
        bank.call(link, reply, { method: 'POST', headers, data });

      const { consentId, _links } = await post('v1/consents', replies.newConsent, CONSENT_TERMS);
      const start = _links.scaRedirect ? null : _links.startAuthorisation;
      const links = start ? (await post(start.href, replies.authorisation, {}))._links : _links;
      if (!links.scaRedirect || links.confirmation)
        throw bank.failure('it asks for another way of approval than a plain redirect');
      return { consentId, approvalUrl: bank.pageUrl(links.scaRedirect.href) };
    },

    async grantedUntil({ consentId, userAddress }) {
      const [path, request] = [consentPath(consentId), { headers: userPresent(userAddress) }];
      const { consentStatus } = await bank.call(`${path}/status`, replies.consentStatus, request);
      if (consentStatus !== 'valid') return null;
      return (await bank.call(path, replies.consentDetails, request)).validUntil;
    },

    async revokeConsent(consentId) {
      const signal = AbortSignal.timeout(REVOKE_TIMEOUT_MS);
      await bank.call(consentPath(consentId), z.unknown(), { method: 'DELETE', signal });
    },

    async listAccounts(access) {
      const { accounts } = await bank.call('v1/accounts', replies.accountList, {
        headers: readHeaders(access),
      });
      return accounts.flatMap(({ resourceId, displayName, name, product, iban, status }) =>
        resourceId && status !== 'deleted'
          ? { id: resourceId, name: displayName || name || product || null, iban: iban ?? null }
          : [],
      );
    },

    async listRows(access, query) {
      const bookings = await readReport(bank, access, query);
      const rows = bookings.flatMap((booking) => rowOf(booking, query.ownIbans) ?? []);
      return { rows, unreadable: bookings.length - rows.length };
    },
  };
}
