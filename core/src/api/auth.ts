import { z } from 'zod';
import { LANGUAGES } from '../languages';
import { field, profileFields } from '../tables';

const PASSWORD_MIN_LENGTH = 8;

/** A browser sends this header to get its refresh token as an HttpOnly cookie and not in the body. */
export const COOKIE_SESSION_HEADER = 'x-cookie-session';

export const password = z.string().min(1, 'required').max(256, 'tooLong');
export const newPassword = password.min(PASSWORD_MIN_LENGTH, 'passwordShort');

export const language = z.enum(LANGUAGES);

/** How long a mailed code works, by what it is for. */
export const CODE_MINUTES = { confirm: 24 * 60, reset: 15 } as const;
export type CodePurpose = keyof typeof CODE_MINUTES;

export const CODE_DIGITS = 6;
export const RECOVERY_CODE_LENGTH = 12;

/** Codes are shown in groups, and get typed or pasted with the gaps. */
const typedCode = z
  .string()
  .max(64, 'tooLong')
  .toLowerCase()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''));

export const digitCode = typedCode.regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), 'code');
export const recoveryCode = typedCode.min(1, 'required').length(RECOVERY_CODE_LENGTH, 'invalid');

export const signInRequest = z.object({ email: field.email, password });

export const signUpRequest = z.object({
  displayName: field.name,
  email: field.email,
  password: newPassword,
  baseCurrency: field.currency.default('EUR'),
  country: profileFields.shape.country.default(null),
  language: language.default('en'),
});

export const resetCodeRequest = z.object({ email: field.email, language: language.optional() });

export const resetRequest = z.object({ email: field.email, code: digitCode, newPassword });

export const secondFactorRequest = z.object({
  challenge: z.string().max(200),
  code: z.union([digitCode, recoveryCode], 'code'),
});

export const refreshRequest = z.object({ refreshToken: z.string().max(200).optional() }).nullish();

export const sessionResponse = z.object({
  userId: field.id,
  accessToken: z.string(),
  refreshToken: z.string().optional(),
});

/** With two-factor on, the answer is a challenge to send to `/auth/totp/verify` together with a code. */
const challengeResponse = z.object({ totpRequired: z.literal(true), challenge: z.string() });

export const signInResponse = z.union([sessionResponse, challengeResponse]);

export type SignInRequest = z.infer<typeof signInRequest>;
export type SignUpRequest = z.infer<typeof signUpRequest>;
export type SessionResponse = z.infer<typeof sessionResponse>;
export type ResetCodeRequest = z.infer<typeof resetCodeRequest>;
export type ResetRequest = z.infer<typeof resetRequest>;
export type SecondFactorRequest = z.infer<typeof secondFactorRequest>;
export type ChallengeResponse = z.infer<typeof challengeResponse>;
export type SignInResponse = z.infer<typeof signInResponse>;
