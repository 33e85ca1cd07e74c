import type { AxiosResponseHeaders } from 'axios';
import type { Api } from '../../shared/api/api';

export const EXPORT_TYPE = 'application/zip';

const EXPORT_TIMEOUT_MS = 10 * 60_000;

/** A refusal comes as JSON even when bytes were asked for. Anything else is not from our server. */
function zipOrRefusal(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const type = String(headers['content-type']);
  if (type === EXPORT_TYPE) return new Uint8Array(body);
  return type.startsWith('application/json') ? JSON.parse(new TextDecoder().decode(body)) : undefined;
}

export function fetchExport(api: Api): Promise<Uint8Array> {
  return api.call({
    url: '/account/export',
    responseType: 'arraybuffer',
    transformResponse: zipOrRefusal,
    timeout: EXPORT_TIMEOUT_MS,
  });
}
