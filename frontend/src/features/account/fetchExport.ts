import { AppError } from '@fairpenny/core/errors';
import type { Api } from '../../shared/api/api';

export const EXPORT_TYPE = 'application/zip';

const EXPORT_TIMEOUT_MS = 10 * 60_000;

const ZIP_SIGNATURE = 'PK';

export async function fetchExport(api: Api): Promise<Uint8Array> {
  const bytes = new Uint8Array(
    await api.call<ArrayBuffer>({
      url: '/account/export',
      responseType: 'arraybuffer',
      timeout: EXPORT_TIMEOUT_MS,
    }),
  );
  // A hotel's login page must not be saved as the user's data.
  if (String.fromCharCode(...bytes.subarray(0, 2)) !== ZIP_SIGNATURE) throw new AppError('unreachable');
  return bytes;
}
