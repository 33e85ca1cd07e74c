import { AppError } from '@fairpenny/core/errors';
import { clear, createStore, delMany, get, set } from 'idb-keyval';
import type { Api } from '../src/shared/api/api';
import type { PhotoFiles } from '../src/shared/photos/photoFiles';
import { postReceipt } from '../src/shared/photos/transfer';

/** Keeps receipts in IndexedDB, as blobs that the browser reads from disk when they are needed. */
export function createPhotoFiles(api: Api): PhotoFiles {
  const blobs = createStore('receipts', 'files');
  const uris = new Map<string, string>();

  async function blobOf(fileName: string): Promise<Blob> {
    const blob = await get<Blob>(fileName, blobs);
    if (!blob) throw new AppError('not_found');
    return blob;
  }

  function revoke(fileNames: string[]): void {
    for (const fileName of fileNames) {
      URL.revokeObjectURL(uris.get(fileName) ?? '');
      uris.delete(fileName);
    }
  }

  return {
    write: (fileName, content) =>
      set(fileName, new Blob([content as BlobPart], { type: 'application/octet-stream' }), blobs).catch(
        (error: Error | null) => {
          throw error?.name === 'QuotaExceededError' ? new AppError('device_full') : error;
        },
      ),
    read: async (fileName) => new Uint8Array(await (await blobOf(fileName)).arrayBuffer()),
    async uriOf(fileName) {
      const blob = await get<Blob>(fileName, blobs);
      if (!blob) return undefined;
      if (!uris.has(fileName)) uris.set(fileName, URL.createObjectURL(blob));
      return uris.get(fileName);
    },
    remove(fileNames) {
      revoke(fileNames);
      return delMany(fileNames, blobs);
    },
    async upload(fileName, target, control) {
      await postReceipt(api, await blobOf(fileName), target, control);
    },
    eraseAll() {
      revoke([...uris.keys()]);
      return clear(blobs);
    },
  };
}
