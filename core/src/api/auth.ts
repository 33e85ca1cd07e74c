import { z } from 'zod';
import { field, profileFields } from '../tables';

export const PASSWORD_MIN_LENGTH = 8;

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A browser sends this header to get its refresh token as an HttpOnly cookie and not in the body. */
export const COOKIE_SESSION_HEADER = 'x-cookie-session';

export const password = z.string().min(1, 'required').max(256, 'tooLong');
export const newPassword = password.min(PASSWORD_MIN_LENGTH, 'passwordShort');

export const signInRequest = z.object({ email: field.email, password });

export const signUpRequest = z.object({
  displayName: field.name,
  email: field.email,
  password: newPassword,
  baseCurrency: field.currency.default('EUR'),
  country: profileFields.shape.country.default(null),
  language: z.enum(LANGUAGES).default('en'),
});

export const refreshRequest = z.object({ refreshToken: z.string().max(200).optional() }).nullish();

export const sessionResponse = z.object({
  userId: field.id,
  accessToken: z.string(),
  refreshToken: z.string().optional(),
});

export type SignInRequest = z.infer<typeof signInRequest>;
export type SignUpRequest = z.infer<typeof signUpRequest>;
export type SessionResponse = z.infer<typeof sessionResponse>;
