import { bankRow, type BankRow } from '@fairpenny/core/api/banks';
import { tidyText } from '@fairpenny/core/imports';
import { LIMITS } from '@fairpenny/core/limits';
import { isCurrency, toMinor } from '@fairpenny/core/money';
import type { Booking } from './replies';

const AMOUNT = /^-?\d{1,14}(\.\d{1,3})?$/;

/** Null for a booking without a usable date or amount. */
export function rowOf(booking: Booking, ownIbans: readonly string[]): BankRow | null {
  const { amount, currency } = booking.transactionAmount;
  if (!AMOUNT.test(amount) || !isCurrency(currency)) return null;

  const [otherName, otherAccount] = amount.startsWith('-')
    ? [booking.creditorName, booking.creditorAccount]
    : [booking.debtorName, booking.debtorAccount];
  const description = [
    otherName,
    booking.remittanceInformationUnstructured,
    booking.remittanceInformationUnstructuredArray?.join(' '),
    booking.additionalInformation,
  ].find((text) => text?.trim());

  const row = bankRow.safeParse({
    date: (booking.bookingDate || booking.valueDate)?.slice(0, 10),
    description: tidyText(description ?? '', LIMITS.descriptionLength),
    amountMinor: toMinor(amount, currency),
    currency,
    transfer: ownIbans.includes(otherAccount?.iban ?? ''),
  });
  return row.data ?? null;
}
