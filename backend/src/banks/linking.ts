// Anyone can start a link and pass the bank's approval page on to a victim. So an approved consent opens
// nothing yet: the browser that comes back from the bank gets a code, and only the user who started the link
// can confirm it. The return address works once, so that its starter cannot wait on it for that code.
import {
  bankScreenPath,
  PHONE_APP_URL,
  type BankLinkRequest,
  type BankLinkResponse,
  type BankReturn,
} from '@fairpenny/core/api/banks';
import { AppError } from '@fairpenny/core/errors';
import { spendAttempt, type Allowance } from '../accounts/attempts';
import { hashToken, newToken } from '../accounts/tokens';
import type { Services } from '../services';
import { approvalCutoff, logBankFailure, revokeConsents } from './consents';
import { offerTo } from './offer';

const LINKS_PER_USER: Allowance = { name: 'bank-link', tries: 20, minutes: 60 };

export interface Caller {
  userId: string;
  ip: string;
}

export async function startLink(
  services: Services,
  { userId, ip }: Caller,
  { bankId, budgetId, app }: BankLinkRequest,
): Promise<BankLinkResponse> {
  const { publicUrl } = services.settings;
  const { client } = await offerTo(services, userId, bankId);
  await spendAttempt(services, LINKS_PER_USER, userId);

  const token = newToken();
  const { consentId, approvalUrl } = await client.requestConsent(`${publicUrl}/bank/return/${token}`, ip);
  const returnUrl = (app === 'phone' ? PHONE_APP_URL : `${publicUrl}/`) + bankScreenPath(budgetId);
  await services.db
    .insertInto('bankConsents')
    .values({ userId, bankId, consentId, returnUrl, stage: 'requested', tokenHash: hashToken(token) })
    .execute();
  return { approvalUrl };
}

/** Gives the address in the app to go on to, or null if the token is used up or too old. */
export async function returnFromBank(
  services: Services,
  token: string,
  userAddress: string,
): Promise<string | null> {
  const { db, banks } = services;
  const code = newToken();
  const consent = await db
    .updateTable('bankConsents')
    .set({ stage: 'returned', tokenHash: hashToken(code) })
    .where((where) => where.and({ stage: 'requested', tokenHash: hashToken(token) }))
    .where('createdAt', '>=', approvalCutoff())
    .returningAll()
    .executeTakeFirst();
  if (!consent) return null;
  const { id, bankId, consentId, returnUrl } = consent;

  let outcome: BankReturn = { failure: 'declined' };
  try {
    const validUntil = await banks.get(bankId)?.client.grantedUntil({ consentId, userAddress });
    if (validUntil) {
      await db.updateTable('bankConsents').set({ validUntil }).where('id', '=', id).execute();
      outcome = { code };
    }
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    logBankFailure(services, error);
    outcome = { failure: 'failed' };
  }
  if (outcome.failure) await revokeConsents(services, (where) => where.and({ id }));
  return `${returnUrl}?${new URLSearchParams({ ...outcome, bankId })}`;
}

/** Safe to repeat. The new consent replaces the user's earlier ones at that bank. */
export async function confirmLink(services: Services, userId: string, code: string): Promise<void> {
  const tokenHash = hashToken(code);
  const linked = await services.db
    .updateTable('bankConsents')
    .set({ stage: 'linked' })
    .where((where) => where.and({ userId, tokenHash }))
    .where('stage', 'in', ['returned', 'linked'])
    .returningAll()
    .executeTakeFirst();

  if (!linked) {
    // If the code is another user's, this one was tricked into approving it.
    await revokeConsents(services, (where) => where.and({ tokenHash, stage: 'returned' }));
    throw new AppError('bank_consent_ended');
  }
  await revokeConsents(services, (where) =>
    where.and({ userId, bankId: linked.bankId }).and('id', '!=', linked.id),
  );
}
