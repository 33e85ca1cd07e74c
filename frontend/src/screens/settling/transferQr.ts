import { epcPayload } from '@fairpenny/core/banking';
import type { Transfer } from '@fairpenny/core/settling';
import type { Profile } from '../../features/account/profile';
import type { Group } from '../../features/groups/queries';

export interface TransferQr {
  payload: string;
  name: string;
  iban: string;
}

/** Null unless the group is in euros and the creditor has a valid IBAN. */
export function transferQr(
  group: Group,
  { toMemberId, amountMinor }: Transfer,
  profile: Profile,
): TransferQr | null {
  // The server copies an IBAN on to member rows, which the user's own device need not wait for.
  const creditor =
    toMemberId === group.me.id
      ? { name: profile.displayName, iban: profile.iban }
      : group.members.find(({ id }) => id === toMemberId)?.bankAccount;
  if (!creditor?.iban) return null;
  const { name, iban } = creditor;
  const payload = epcPayload({ name, iban, amountMinor, currency: group.currency, text: group.name });
  return payload ? { payload, name, iban } : null;
}
