// The entry of the process that reads one statement and ends.
import { serveIsolated } from '../isolation/isolated';
import { parseStatement } from './parse';
import type { ReadOptions } from '@fairpenny/core/api/statements';
import { readPdfText } from './text/pdfText';

serveIsolated(async ({ bytes, options }: { bytes: Uint8Array; options: ReadOptions }) =>
  parseStatement(await readPdfText(bytes), options),
);
