import { z } from 'zod';
import { field } from '../tables';

/** How far back a bank must show transactions without asking the user to sign in again. */
export const BANK_HISTORY_DAYS = 90;

export const PHONE_APP_URL = 'fairpenny://';

/** The screen that the user comes back to from their bank. */
export const bankScreenPath = (budgetId: string): string => `budget/${budgetId}/import/bank`;

/** What that screen gets in its query: a code to confirm, or why there is none. */
export interface BankReturn {
  bankId?: string;
  code?: string;
  failure?: 'declined' | 'failed';
}

export const bankRef = z.object({
  bankId: z.string().regex(/^[\w-]{1,40}$/, 'must be up to 40 letters, digits or dashes'),
});

export const bankLinkRequest = bankRef.extend({ budgetId: field.id, app: z.enum(['web', 'phone']) });
export const bankLinkResponse = z.object({ approvalUrl: z.string() });
export const bankConfirmRequest = z.object({ code: z.string().max(100) });

export const bankListResponse = z.object({
  banks: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      access: z.enum(['none', 'valid', 'ended']),
      validUntil: z.string().nullable(),
    }),
  ),
});

export const bankAccountsResponse = z.object({
  accounts: z.array(z.object({ id: z.string(), name: z.string().nullable(), iban: z.string().nullable() })),
});

export const bankRow = z.object({
  date: field.day,
  description: field.description,
  /** Money out is negative. */
  amountMinor: field.amountMinor,
  currency: field.currency,
  /** To or from another of the user's accounts at this bank. */
  transfer: z.boolean(),
});

export const bankRowsResponse = z.object({
  rows: z.array(bankRow),
  /** How many bookings came without a usable date or amount. */
  unreadable: z.int(),
});

export type BankLinkRequest = z.infer<typeof bankLinkRequest>;
export type BankLinkResponse = z.infer<typeof bankLinkResponse>;
export type OfferedBank = z.infer<typeof bankListResponse>['banks'][number];
export type BankAccount = z.infer<typeof bankAccountsResponse>['accounts'][number];
export type BankRow = z.infer<typeof bankRow>;
export type BankRows = z.infer<typeof bankRowsResponse>;
