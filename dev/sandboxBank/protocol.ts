import { randomUUID } from 'node:crypto';
import { plusDays, today } from '@fairpenny/core/dates';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ACCOUNTS, bookingsOf } from './ledger';
import { consentNamed, Refusal, type BankState } from './state';

const PAGE_SIZE = 25;
const CONSENT_DAYS = 180;
const HISTORY_DAYS = 90;

type ById = { Params: { id: string } };

const consentHeaders = z.object({ 'psu-ip-address': z.ipv4().or(z.ipv6()), 'tpp-redirect-uri': z.url() });
const consentTerms = z.object({
  access: z.object({}),
  recurringIndicator: z.boolean(),
  validUntil: z.iso.date(),
  frequencyPerDay: z.int().min(1).max(4),
  combinedServiceIndicator: z.boolean(),
});
const reportQuery = z.object({
  bookingStatus: z.literal('booked'),
  dateFrom: z.iso.date(),
  page: z.coerce.number().default(0),
});

function serveConsents(api: FastifyInstance, state: BankState): void {
  const approval = (id: string): object => ({
    scaRedirect: { href: `${api.listeningOrigin}/approval/${id}` },
  });

  api.post('/consents', (request, reply) => {
    consentTerms.parse(request.body);
    const returnUrl = consentHeaders.parse(request.headers)['tpp-redirect-uri'];
    const [consentId, consentStatus] = [randomUUID(), 'received'] as const;
    state.consents.set(consentId, { consentStatus, returnUrl, validUntil: plusDays(today(), CONSENT_DAYS) });
    const _links = state.explicitAuthorisation
      ? { startAuthorisation: { href: `${api.prefix}/consents/${consentId}/authorisations` } }
      : approval(consentId);
    return reply
      .code(201)
      .header('ASPSP-SCA-Approach', 'REDIRECT')
      .send({ consentId, consentStatus, _links });
  });

  api.post<ById>('/consents/:id/authorisations', ({ params }, reply) => {
    consentNamed(state, params.id);
    const _links = approval(params.id);
    return reply.code(201).send({ scaStatus: 'received', authorisationId: randomUUID(), _links });
  });

  api.get<ById>('/consents/:id/status', ({ params }) => ({
    consentStatus: consentNamed(state, params.id).consentStatus,
  }));

  api.get<ById>('/consents/:id', ({ params }) => {
    const { returnUrl, ...consent } = consentNamed(state, params.id);
    const access = { transactions: ACCOUNTS.map(({ iban }) => ({ iban })) };
    return { ...consent, access, recurringIndicator: true, frequencyPerDay: 4, lastActionDate: today() };
  });

  api.delete<ById>('/consents/:id', ({ params }, reply) => {
    consentNamed(state, params.id).consentStatus = 'terminatedByTpp';
    return reply.code(204).send();
  });
}

function serveAccounts(api: FastifyInstance, state: BankState): void {
  async function preHandler({ headers }: FastifyRequest): Promise<void> {
    const { consentStatus } = consentNamed(state, headers['consent-id']);
    if (consentStatus !== 'valid')
      throw new Refusal(401, consentStatus === 'expired' ? 'CONSENT_EXPIRED' : 'CONSENT_INVALID');
  }

  api.get('/accounts', { preHandler }, () => ({ accounts: ACCOUNTS }));

  api.get<ById>('/accounts/:id/transactions', { preHandler }, ({ params, query }) => {
    const { dateFrom, page } = reportQuery.parse(query);
    const account = ACCOUNTS.find(({ resourceId }) => resourceId === params.id);
    if (!account) throw new Refusal(404, 'RESOURCE_UNKNOWN');
    if (dateFrom < plusDays(today(), -HISTORY_DAYS)) throw new Refusal(400, 'PERIOD_INVALID');

    const remaining = bookingsOf(params.id, dateFrom).slice(page * PAGE_SIZE);
    const href = `${api.prefix}/accounts/${params.id}`;
    const next = { href: `${href}/transactions?bookingStatus=booked&dateFrom=${dateFrom}&page=${page + 1}` };
    const _links = { account: { href }, ...(remaining.length > PAGE_SIZE && { next }) };
    return {
      account: { iban: account.iban },
      transactions: { booked: remaining.slice(0, PAGE_SIZE), _links },
    };
  });
}

/** The account-information part of NextGenPSD2. */
export function serveProtocol(api: FastifyInstance, state: BankState): void {
  api.addHook('onRequest', async ({ headers }, reply) => {
    if (state.outage) throw new Refusal(state.outage.status, state.outage.code);
    reply.header('X-Request-ID', z.uuid().parse(headers['x-request-id']));
  });
  serveConsents(api, state);
  serveAccounts(api, state);
}
