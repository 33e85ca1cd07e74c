import { AppError, isErrorCode, type ErrorBody } from '@fairpenny/core/errors';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';

const TIMEOUT_MS = 40_000;

/** A refusal is JSON even when bytes were asked for. */
function refusalIn({ data, headers }: AxiosResponse): ErrorBody | undefined {
  if (!String(headers['content-type']).includes('json')) return undefined;
  return (data?.byteLength ? JSON.parse(new TextDecoder().decode(data)) : data)?.error;
}

/** The client is loaded with the first call, since no screen needs it in order to draw. */
async function send(request: AxiosRequestConfig): Promise<AxiosResponse> {
  const { default: axios } = await import('axios');
  return axios.request({ timeout: TIMEOUT_MS, data: request.method && {}, validateStatus: null, ...request });
}

/**
 * Calls a Fairpenny server, without a session, and rejects with an `AppError`. Anything that is not our own
 * answer, such as a hotel's login page or a proxy's 502, counts as no connection.
 */
export async function callServer<T>(serverUrl: string, request: AxiosRequestConfig): Promise<T> {
  const response = await send({ baseURL: serverUrl, ...request }).catch(() => undefined);
  if (response?.status === 204 || (response?.status === 200 && typeof response.data === 'object'))
    return response.data;
  const refusal = response && refusalIn(response);
  throw isErrorCode(refusal?.code)
    ? new AppError(refusal.code, refusal.params, refusal.fields)
    : new AppError('unreachable');
}
