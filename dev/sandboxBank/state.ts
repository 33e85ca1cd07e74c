import type { Day } from '@fairpenny/core/dates';

export interface Consent {
  consentStatus: 'received' | 'rejected' | 'valid' | 'revokedByPsu' | 'expired' | 'terminatedByTpp';
  validUntil: Day;
  returnUrl: string;
}

/** What the bank knows. Tests change it to play the bank's side. */
export interface BankState {
  consents: Map<string, Consent>;
  /** Gives a `startAuthorisation` link, as some banks do, in place of the approval page. */
  explicitAuthorisation: boolean;
  /** While set, the interface answers every request with it. */
  outage: { status: number; code: string } | null;
}

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(code);
  }
}

export function consentNamed({ consents }: BankState, consentId: unknown): Consent {
  const consent = consents.get(String(consentId));
  if (!consent) throw new Refusal(403, 'CONSENT_UNKNOWN');
  return consent;
}
