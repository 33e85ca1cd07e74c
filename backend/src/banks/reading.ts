import { BANK_HISTORY_DAYS, type BankAccount, type BankRows } from '@fairpenny/core/api/banks';
import { plusDays, today } from '@fairpenny/core/dates';
import { AppError, hasCode } from '@fairpenny/core/errors';
import { spendAttempt, type Allowance } from '../accounts/attempts';
import type { Services } from '../services';
import type { Access, BankClient } from './client';
import type { Caller } from './linking';
import { offerTo } from './offer';

/** A bank that is flooded blocks the operator's certificate, and with it every user. */
const READS_PER_USER: Allowance = { name: 'bank-read', tries: 120, minutes: 60 };

/** Notes when the bank says that the access has ended, as it does once the user withdraws it there. */
async function readFromBank<T>(
  services: Services,
  { userId, ip }: Caller,
  bankId: string,
  read: (client: BankClient, access: Access) => Promise<T>,
): Promise<T> {
  const { client, access, consentId } = await offerTo(services, userId, bankId);
  if (!consentId) throw new AppError('bank_consent_pending');
  if (access === 'ended') throw new AppError('bank_consent_ended');
  await spendAttempt(services, READS_PER_USER, userId);
  try {
    return await read(client, { consentId, userAddress: ip });
  } catch (error) {
    if (hasCode(error, 'bank_consent_ended'))
      await services.db
        .updateTable('bankConsents')
        .set({ stage: 'ended' })
        .where((where) => where.and({ userId, bankId, consentId }))
        .execute();
    throw error;
  }
}

export const readAccounts = (services: Services, caller: Caller, bankId: string): Promise<BankAccount[]> =>
  readFromBank(services, caller, bankId, (client, access) => client.listAccounts(access));

export function readRows(
  services: Services,
  caller: Caller,
  bankId: string,
  accountId: string,
): Promise<BankRows> {
  return readFromBank(services, caller, bankId, async (client, access) => {
    const accounts = await client.listAccounts(access);
    if (!accounts.some(({ id }) => id === accountId)) throw new AppError('not_found');
    const ownIbans = accounts.flatMap(({ id, iban }) => (iban && id !== accountId ? iban : []));
    return client.listRows(access, { accountId, ownIbans, from: plusDays(today(), 1 - BANK_HISTORY_DAYS) });
  });
}
