import type { OfferedBank } from '@fairpenny/core/api/banks';
import { isEuCountry } from '@fairpenny/core/banking';
import { today } from '@fairpenny/core/dates';
import { AppError } from '@fairpenny/core/errors';
import type { Services } from '../services';
import { findRow } from '../sync/queries';
import type { BankClient } from './client';
import { CONFIRMED } from './consents';

type Offer = OfferedBank & { client: BankClient; consentId: string | undefined };

/** The banks of the user's country, and any that they linked before moving. Refuses a user outside the EU. */
export async function offersTo({ db, banks }: Services, userId: string): Promise<Offer[]> {
  const country = (await findRow(db, 'profiles', userId, userId))?.country ?? '';
  if (!isEuCountry(country)) throw new AppError('bank_not_offered');
  const consents = await db
    .selectFrom('bankConsents')
    .selectAll()
    .where('userId', '=', userId)
    .where('stage', 'in', CONFIRMED)
    .execute();

  return [...banks.values()].flatMap(({ countries, ...bank }): Offer[] => {
    const consent = consents.find(({ bankId }) => bankId === bank.id);
    if (!consent)
      return countries.includes(country)
        ? [{ ...bank, access: 'none', validUntil: null, consentId: undefined }]
        : [];
    const { stage, validUntil, consentId } = consent;
    const holds = stage === 'linked' && validUntil !== null && validUntil >= today();
    return [{ ...bank, access: holds ? 'valid' : 'ended', validUntil, consentId }];
  });
}

export async function offerTo(services: Services, userId: string, bankId: string): Promise<Offer> {
  const offer = (await offersTo(services, userId)).find(({ id }) => id === bankId);
  if (!offer) throw new AppError('not_found');
  return offer;
}
