import type { UploadResponse, UploadTarget } from '@fairpenny/core/api/photos';
import { AppError } from '@fairpenny/core/errors';
import { kindOfContent, type Variant } from '@fairpenny/core/receipts';
import type { Api } from '../api/api';

/** The largest PDF over a poor mobile signal. */
const DOWNLOAD_TIMEOUT_MS = 300_000;

export interface UploadControl {
  onProgress?(fraction: number): void;
  /** An upload has no time limit of its own. */
  signal?: AbortSignal;
}

/** Sends a file from memory. Phones send theirs from disk. */
export function postReceipt(
  api: Api,
  content: Blob,
  { groupId, photoId }: UploadTarget,
  { onProgress, signal }: UploadControl = {},
): Promise<UploadResponse> {
  const data = new FormData();
  data.append('file', content);
  return api.call({
    method: 'POST',
    url: '/photos',
    params: { groupId, photoId },
    data,
    signal,
    timeout: 0,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}

export async function fetchReceipt(api: Api, storageKey: string, variant: Variant): Promise<Uint8Array> {
  const content = await api.call<ArrayBuffer>({
    url: variant === 'full' ? `/photos/${storageKey}` : `/photos/${storageKey}/${variant}`,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  const bytes = new Uint8Array(content);
  // A hotel's login page must not be kept as the receipt.
  if (!kindOfContent(bytes)) throw new AppError('unreachable');
  return bytes;
}
