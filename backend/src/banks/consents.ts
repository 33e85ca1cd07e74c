import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Tables } from '../database/tables';
import type { Services } from '../services';

/** How long the user has to approve at the bank and come back. */
const APPROVAL_MS = 30 * 60_000;

/** The stages of a consent that its user has confirmed. */
export const CONFIRMED = ['linked', 'ended'] as const;

/** A consent that was requested before this, and is not confirmed, has been abandoned. */
export const approvalCutoff = (): Date => new Date(Date.now() - APPROVAL_MS);

/** Tells the operator what the bank said, of which the user sees only that it failed. */
export function logBankFailure({ log }: Services, error: unknown): void {
  if (error instanceof Error && error.cause) log.warn({ reason: error.cause }, 'A bank request failed');
}

/** Forgets consents, and withdraws them at their banks. A bank that does not answer holds nothing up. */
export async function revokeConsents(
  services: Services,
  which: ExpressionOrFactory<Tables, 'bankConsents', SqlBool>,
): Promise<void> {
  const forgotten = await services.db.deleteFrom('bankConsents').where(which).returningAll().execute();
  await Promise.all(
    forgotten.map(({ bankId, consentId }) =>
      services.banks
        .get(bankId)
        ?.client.revokeConsent(consentId)
        .catch((error: unknown) => logBankFailure(services, error)),
    ),
  );
}

/** Call it before the user is deleted, which takes their consents out of the table. */
export const revokeConsentsOf = (services: Services, userId: string): Promise<void> =>
  revokeConsents(services, (where) => where.and({ userId }));

export const unlinkBank = (services: Services, userId: string, bankId: string): Promise<void> =>
  revokeConsents(services, (where) => where.and({ userId, bankId }));

export const revokeAbandonedConsents = (services: Services): Promise<void> =>
  revokeConsents(services, (where) =>
    where('stage', 'not in', CONFIRMED).and('createdAt', '<', approvalCutoff()),
  );
