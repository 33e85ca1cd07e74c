import { AppError } from '@fairpenny/core/errors';
import type { ImportQuestion, Spelling, SplitwiseFile } from '@fairpenny/core/imports';
import { inMegabytes, LIMITS } from '@fairpenny/core/limits';
import { pickFile, type PickedFile } from '../../shared/device/pickFile';

// Android's file providers and mail apps give a CSV file any of these types.
const CSV_TYPES = [
  'text/csv',
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/zip',
  'application/octet-stream',
];

export type SpellingQuestion = Exclude<ImportQuestion, { kind: 'columns' }>;

/** A file as it was read with that spelling, or what must be asked before it can be. */
export type Reading = { picked: PickedFile; spelling: Spelling } & (
  { file: SplitwiseFile; question?: undefined } | { file?: undefined; question: SpellingQuestion }
);

export function pickExport(): Promise<PickedFile | null> {
  const tooLarge = new AppError('import_too_large', { limit: inMegabytes(LIMITS.importBytes) });
  return pickFile({ types: CSV_TYPES, maxBytes: LIMITS.importBytes, tooLarge });
}

export async function readExport(picked: PickedFile, spelling: Spelling): Promise<Reading> {
  const { AmbiguousFileError, readSplitwise } = await import('@fairpenny/core/imports');
  try {
    const file = await readSplitwise(await picked.bytes(), spelling);
    if (file.entries.length === 0) throw new AppError('import_empty');
    return { picked, spelling, file };
  } catch (error) {
    if (!(error instanceof AmbiguousFileError) || error.question.kind === 'columns') throw error;
    return { picked, spelling, question: error.question };
  }
}
