import type { BankAccount, BankRows } from '@fairpenny/core/api/banks';
import type { Day } from '@fairpenny/core/dates';

/** A bank limits the reads made without its user present, so every read names the user's address. */
export interface Access {
  consentId: string;
  userAddress: string;
}

export interface RowQuery {
  accountId: string;
  from: Day;
  /** Bookings to or from these are transfers. */
  ownIbans: readonly string[];
}

/** Each call rejects with `bank_consent_ended`, `bank_limit_reached` or `bank_failed`. */
export interface BankClient {
  requestConsent(returnUrl: string, userAddress: string): Promise<{ consentId: string; approvalUrl: string }>;
  /** The last day of the access. Null unless the user has approved it and it still holds. */
  grantedUntil(access: Access): Promise<Day | null>;
  revokeConsent(consentId: string): Promise<void>;
  listAccounts(access: Access): Promise<BankAccount[]>;
  listRows(access: Access, query: RowQuery): Promise<BankRows>;
}

export interface Bank {
  id: string;
  name: string;
  /** Where it is offered. */
  countries: readonly string[];
  client: BankClient;
}

/** The operator's banks, by id. */
export type Banks = ReadonlyMap<string, Bank>;
