import { AppError, type ErrorCode } from '@fairpenny/core/errors';
import { createStore } from 'zustand/vanilla';
import type { UploadState } from '../../shared/database/schema/photos';
import type { Device } from './files';
import type { Upload } from './unsent';
import { setUploadState } from './writes';

/** An upload may take any time, as long as it keeps moving. */
const STALL_MS = 120_000;

/** Sending the same file again would not change these. */
const FINAL: readonly ErrorCode[] = [
  'receipt_unreadable',
  'receipt_too_large',
  'storage_full',
  'author_only',
];

/** By file name, between 0 and 1, for the upload under way. */
export const uploadProgress = createStore<Partial<Record<string, number>>>(() => ({}));

async function transmit({ photoFiles }: Device, upload: Upload, request: AbortController): Promise<void> {
  const { fileName } = upload;
  if (!(await photoFiles.uriOf(fileName))) throw new AppError('receipt_unreadable');

  let stall: ReturnType<typeof setTimeout> | undefined;
  let ended = false;
  function onProgress(fraction: number): void {
    if (ended) return;
    clearTimeout(stall);
    stall = setTimeout(() => request.abort(), STALL_MS);
    uploadProgress.setState({ [fileName]: fraction }, true);
  }
  try {
    onProgress(0);
    await photoFiles.upload(fileName, upload, { onProgress, signal: request.signal });
  } finally {
    ended = true;
    clearTimeout(stall);
    uploadProgress.setState({}, true);
  }
}

/** Tries once, and notes how it went. */
export async function sendUpload(
  device: Device,
  upload: Upload,
  request: AbortController,
): Promise<UploadState> {
  const outcome = await transmit(device, upload, request).then(
    () => ({ uploadState: 'uploaded', error: null }) as const,
    (cause: unknown) => {
      const error = (cause instanceof AppError ? cause : new AppError('unreachable')).toBody();
      return { uploadState: FINAL.includes(error.code) ? 'refused' : 'failed', error } as const;
    },
  );
  await setUploadState(device.store, [upload], outcome);
  return outcome.uploadState;
}
