import JSZip from 'jszip';
import { AppError } from '../../errors';
import { inMegabytes, LIMITS } from '../../limits';

/** JSZip documents this method, but leaves it out of its types. */
interface StreamingEntry extends JSZip.JSZipObject {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// A leading dot marks the hidden twin that macOS adds for each file.
const TABLE_NAME = /(^|\/)[^./][^/]*\.[ct]sv$/i;
// YNAB packs its transactions, the register, beside a table of monthly plans.
const REGISTER_NAME = /register\.[ct]sv$/i;

const tooLarge = (): AppError => new AppError('import_too_large', { limit: inMegabytes(LIMITS.importBytes) });

function chooseTable(zip: JSZip): StreamingEntry {
  const tables = zip.file(TABLE_NAME);
  const registers = tables.filter((entry) => REGISTER_NAME.test(entry.name));
  const [table, another] = registers.length > 0 ? registers : tables;
  if (!table) throw new AppError('import_not_csv');
  if (another) throw new AppError('import_zip_several');
  return table as StreamingEntry;
}

/** Counts the bytes as they come, since a zip bomb can lie about its size. */
function inflate(entry: StreamingEntry): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    let size = 0;
    stream.on('data', (piece) => {
      size += piece.length;
      if (size <= LIMITS.importBytes) return;
      stream.pause();
      reject(tooLarge());
    });
    stream.accumulate().then(resolve, reject);
  });
}

/** The file itself, or the table inside it if it is a zip. */
export async function unpack(bytes: Uint8Array): Promise<Uint8Array> {
  if (bytes.length > LIMITS.importBytes) throw tooLarge();
  if (!ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) return bytes;
  try {
    return await inflate(chooseTable(await JSZip.loadAsync(bytes)));
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('import_zip_unreadable');
  }
}
