import { z } from 'zod';
import { field } from '../tables';
import { digitCode, language, newPassword, password } from './auth';

export const DELETE_CONFIRMATION = 'DELETE';

export const languageRequest = z.object({ language });

/** A new code spoils the last one, which the user may be reading. `unlessSent` leaves that one alone. */
export const confirmationCodeRequest = z.object({ unlessSent: z.boolean().optional() });

export const confirmEmailRequest = z.object({ code: digitCode });

/** An open app alone must not be enough to take over or destroy the account. */
export const passwordRequest = z.object({ password });

export const changeEmailRequest = passwordRequest.extend({ email: field.email });

export const changePasswordRequest = passwordRequest.extend({ newPassword });

export const enableTwoFactorRequest = passwordRequest.extend({ code: digitCode });

export const deleteAccountRequest = passwordRequest.extend({
  confirmation: z.string().trim().pipe(z.literal(DELETE_CONFIRMATION, 'confirmation')),
});

/** `secret` is the key to type into an authenticator app, and `uri` the same for a QR code. */
export const twoFactorSetup = z.object({ secret: z.string(), uri: z.string() });

export const twoFactorStatus = z.object({ recoveryCodesLeft: z.int() });

export const recoveryCodesResponse = z.object({ recoveryCodes: z.array(z.string()) });

export type ConfirmationCodeRequest = z.infer<typeof confirmationCodeRequest>;
export type ChangeEmailRequest = z.infer<typeof changeEmailRequest>;
export type ChangePasswordRequest = z.infer<typeof changePasswordRequest>;
export type EnableTwoFactorRequest = z.infer<typeof enableTwoFactorRequest>;
export type DeleteAccountRequest = z.infer<typeof deleteAccountRequest>;
export type TwoFactorSetup = z.infer<typeof twoFactorSetup>;
export type TwoFactorStatus = z.infer<typeof twoFactorStatus>;
export type RecoveryCodesResponse = z.infer<typeof recoveryCodesResponse>;
