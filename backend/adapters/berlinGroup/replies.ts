import { z } from 'zod';

// The parts of NextGenPSD2 1.3 that are read. Banks send null as well as nothing for what they leave out.

const text = z.string().nullish();
const link = z.object({ href: z.string() }).nullish();
const accountReference = z.object({ iban: text }).nullish();

export const authorisation = z.object({
  _links: z.object({ scaRedirect: link, startAuthorisation: link, confirmation: link }),
});

export const newConsent = authorisation.extend({ consentId: z.string().min(1) });

export const consentStatus = z.object({ consentStatus: z.string() });

export const consentDetails = z.object({ validUntil: z.iso.date() });

export const accountList = z.object({
  accounts: z.array(
    z.object({ resourceId: text, iban: text, displayName: text, name: text, product: text, status: text }),
  ),
});

const booking = z.object({
  bookingDate: text,
  valueDate: text,
  transactionAmount: z.object({ currency: z.string(), amount: z.coerce.string() }),
  creditorName: text,
  creditorAccount: accountReference,
  debtorName: text,
  debtorAccount: accountReference,
  remittanceInformationUnstructured: text,
  remittanceInformationUnstructuredArray: z.array(z.string()).nullish(),
  additionalInformation: text,
});
export type Booking = z.infer<typeof booking>;

export const reportPage = z.object({
  transactions: z
    .object({ booked: z.array(booking).nullish(), _links: z.object({ next: link }).nullish() })
    .nullish(),
  _links: z.object({ download: link }).nullish(),
});
