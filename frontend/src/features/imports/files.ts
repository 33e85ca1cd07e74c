import type { Statement } from '@fairpenny/core/api/statements';
import { AppError } from '@fairpenny/core/errors';
import type { AmbiguousFileError, ImportQuestion } from '@fairpenny/core/imports';
import { inMegabytes, LIMITS } from '@fairpenny/core/limits';
import type { Api } from '../../shared/api/api';
import { pickFile } from '../../shared/device/pickFile';
import { contentOf, type Reading } from './source';

/** Enough for the largest statement on a slow connection. */
const UPLOAD_TIMEOUT_MS = 180_000;

type FileReader = Reading['read'];

/** Null if the user picks nothing. The server reads the statement. */
export async function pickStatement(api: Api): Promise<FileReader | null> {
  const file = await pickFile({
    types: ['application/pdf'],
    maxBytes: LIMITS.statementBytes,
    tooLarge: new AppError('statement_too_large', { limit: inMegabytes(LIMITS.statementBytes) }),
  });
  if (!file) return null;

  return async (options) => {
    const data = new FormData();
    data.append('file', file.formPart);
    const statement = await api.call<Statement>({
      method: 'POST',
      url: '/import/pdf',
      params: { currency: options.currency },
      headers: { 'content-type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      data,
    });
    const currency = statement.currency ?? options.currency;
    const rows = statement.rows.map((row) => ({ ...row, currency: row.currency ?? currency }));
    const balanceCheck = statement.balanceCheck && { ...statement.balanceCheck, currency };
    return { name: file.name, origin: 'import', balanceCheck, ...contentOf(rows, []) };
  };
}

/** Null if the user picks nothing. The file is read on the device. */
export async function pickBudgetFile(): Promise<FileReader | null> {
  const file = await pickFile({
    // Systems disagree on the type of a CSV file, and the reader goes by the content anyway.
    types: ['*/*'],
    maxBytes: LIMITS.importBytes,
    tooLarge: new AppError('import_too_large', { limit: inMegabytes(LIMITS.importBytes) }),
  });
  if (!file) return null;

  return async (options) => {
    const { readBudgetFile } = await import('@fairpenny/core/imports');
    const { rows, skipped, assumedDateOrder } = await readBudgetFile(await file.bytes(), options);
    const dateOrder = assumedDateOrder ?? options.dateOrder;
    return { name: file.name, origin: 'import', dateOrder, ...contentOf(rows, skipped) };
  };
}

/** Goes by shape, because importing the error's class would load all the readers with the screen. */
export const questionIn = (error: unknown): ImportQuestion | undefined =>
  error instanceof AppError ? (error as Partial<AmbiguousFileError>).question : undefined;
