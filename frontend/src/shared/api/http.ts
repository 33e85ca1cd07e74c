import { AppError, isErrorCode, type ErrorBody } from '@fairpenny/core/errors';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

const TIMEOUT_MS = 40_000;

/** Anything but our own error body, such as a hotel's login page or a proxy's 502, counts as no connection. */
function toAppError(error: unknown): unknown {
  if (!isAxiosError<{ error?: ErrorBody }>(error)) return error;
  const body = error.response?.data?.error;
  return isErrorCode(body?.code)
    ? new AppError(body.code, body.params, body.fields)
    : new AppError('unreachable');
}

/** Calls a Fairpenny server for JSON, without a session. Rejects with an `AppError`. */
export async function callServer<T>(serverUrl: string, request: AxiosRequestConfig): Promise<T> {
  const { data, status } = await axios
    .request<T>({ baseURL: serverUrl, timeout: TIMEOUT_MS, data: request.method && {}, ...request })
    .catch((error: unknown) => {
      throw toAppError(error);
    });
  if (status !== 204 && typeof data !== 'object') throw new AppError('unreachable');
  return data;
}
