import { detect } from 'chardet';
import iconv from 'iconv-lite';
import { AppError } from '../../errors';

// chardet takes seconds over a large file, so it gets a sample. Plain ASCII would tell it nothing.
const SAMPLE_BYTES = 4096;

export function decode(bytes: Uint8Array): string {
  const offset = Math.max(
    0,
    bytes.findIndex((byte) => byte > 0x7f),
  );
  const encoding = detect(bytes.subarray(0, offset + SAMPLE_BYTES).subarray(-2 * SAMPLE_BYTES));
  if (!encoding || !iconv.encodingExists(encoding)) throw new AppError('import_not_csv');
  return iconv.decode(bytes, encoding);
}
