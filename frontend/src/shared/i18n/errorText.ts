import { AppError, type ErrorBody } from '@fairpenny/core/errors';
import { exists, t } from 'i18next';

/** The sentence for a schema's message. */
export function validationText(message: string): string {
  const key = `validation.${message}`;
  return t(exists(key) ? (key as 'validation.invalid') : 'validation.invalid');
}

export function refusalText({ code, params, fields }: Omit<ErrorBody, 'message'>): string {
  const [message] = Object.values(fields ?? {});
  return message && exists(`validation.${message}`)
    ? validationText(message)
    : t(`errors.${code}`, { replace: params });
}

/** The one place where a failure becomes a sentence. Nothing raw reaches the screen. */
export function errorText(error: unknown): string {
  if (error instanceof AppError) return refusalText(error);
  console.error(error);
  return t('errors.unexpected');
}
