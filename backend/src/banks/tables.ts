import type { Day } from '@fairpenny/core/dates';
import type { Generated } from 'kysely';

export interface BankTables {
  /** All that is kept of a bank link. Accounts and transactions only pass through the server. */
  bankConsents: {
    id: Generated<string>;
    userId: string;
    bankId: string;
    /** The bank's own name for the consent. */
    consentId: string;
    stage: 'requested' | 'returned' | 'linked' | 'ended';
    /** Of the token that leads to the next stage. */
    tokenHash: string;
    returnUrl: string;
    validUntil: Day | null;
    createdAt: Generated<Date>;
  };
}
