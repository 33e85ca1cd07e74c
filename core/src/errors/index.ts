import { ERRORS } from './codes';
import { IMPORT_ERRORS } from './importCodes';

const ALL_ERRORS = { ...ERRORS, ...IMPORT_ERRORS };

export type ErrorCode = keyof typeof ALL_ERRORS;
export type ErrorParams = Record<string, string | number>;

/** The `error` member of every failed API answer, and the reason given for a rejected change. */
export interface ErrorBody {
  code: ErrorCode;
  message: string;
  params?: ErrorParams;
  fields?: Record<string, string>;
}

/** A failure that has a code, and so a sentence for the user in each language. */
export class AppError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly params?: ErrorParams,
    readonly fields?: Record<string, string>,
  ) {
    const [status, template] = ALL_ERRORS[code];
    super(template.replace(/{{(\w+)}}/g, (_, name: string) => String(params?.[name] ?? '')));
    this.status = status;
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, params: this.params, fields: this.fields };
  }
}

export const isErrorCode = (code: unknown): code is ErrorCode =>
  typeof code === 'string' && Object.hasOwn(ALL_ERRORS, code);

export const hasCode = (error: unknown, code: ErrorCode): boolean =>
  error instanceof AppError && error.code === code;
