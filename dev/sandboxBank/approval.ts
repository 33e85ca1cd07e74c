import type { FastifyInstance } from 'fastify';
import { ACCOUNTS } from './ledger';
import { consentNamed, type BankState } from './state';

const page = (consentId: string): string => `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>Sandbox Bank</title>
  <style>
    body { max-width: 420px; margin: 10vh auto; padding: 0 24px; font: 16px/1.5 system-ui, sans-serif; }
    h1 { color: #17427a; }
    button { width: 100%; margin-top: 12px; padding: 12px; border: 1px solid #17427a; font: inherit; }
    button:first-child { background: #17427a; color: #fff; }
  </style>
  <h1>Sandbox Bank</h1>
  <p>Fairpenny asks to read the transactions of these made-up accounts:</p>
  <ul>${ACCOUNTS.map(({ name, iban }) => `<li>${name}<br><small>${iban}</small>`).join('')}</ul>
  <form method="post">
    <button formaction="/approval/${consentId}/approve">Approve</button>
    <button formaction="/approval/${consentId}/deny">Deny</button>
  </form>
</html>`;

/** The page where a real bank would ask its customer to sign in. Either answer leads to the same address. */
export function serveApproval(app: FastifyInstance, state: BankState): void {
  app.addContentTypeParser('application/x-www-form-urlencoded', async () => undefined);

  app.get<{ Params: { id: string } }>('/approval/:id', ({ params }, reply) => {
    consentNamed(state, params.id);
    return reply.type('text/html').send(page(params.id));
  });

  app.post<{ Params: { id: string; answer: string } }>('/approval/:id/:answer', ({ params }, reply) => {
    const consent = consentNamed(state, params.id);
    if (consent.consentStatus === 'received')
      consent.consentStatus = params.answer === 'approve' ? 'valid' : 'rejected';
    return reply.redirect(consent.returnUrl, 303);
  });
}
