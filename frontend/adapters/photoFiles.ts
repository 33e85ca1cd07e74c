import { AppError, isErrorCode, type ErrorBody } from '@fairpenny/core/errors';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { Api } from '../src/shared/api/api';
import type { PhotoFiles } from '../src/shared/photos/photoFiles';

/** Keeps receipts among the app's documents. The system may empty its caches, unsent receipts and all. */
export function createPhotoFiles(api: Api): PhotoFiles {
  const folder = new Directory(Paths.document, 'receipts');
  const fileOf = (fileName: string): File => new File(folder, fileName);

  return {
    async write(fileName, content) {
      if (Paths.availableDiskSpace < content.length) throw new AppError('device_full');
      const unfinished = fileOf('unfinished');
      unfinished.create({ intermediates: true, overwrite: true });
      unfinished.write(content);
      unfinished.rename(fileName);
    },
    read: (fileName) => fileOf(fileName).bytes(),
    async uriOf(fileName) {
      const file = fileOf(fileName);
      return file.exists ? file.uri : undefined;
    },
    async remove(fileNames) {
      for (const file of fileNames.map(fileOf)) if (file.exists) file.delete();
    },
    upload: (fileName, { groupId, photoId }, { onProgress, signal }) =>
      api.authorized(async (headers) => {
        const answer: { storageKey?: string; error?: ErrorBody } | null = await fileOf(fileName)
          .upload(`${api.serverUrl}/photos?groupId=${groupId}&photoId=${photoId}`, {
            uploadType: UploadType.MULTIPART,
            fieldName: 'file',
            // iOS then carries on while the app is suspended.
            sessionType: 'background',
            headers,
            signal,
            onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
          })
          .then(({ body }) => JSON.parse(body))
          .catch(() => null);
        if (answer?.storageKey) return;
        const error = answer?.error;
        throw isErrorCode(error?.code) ? new AppError(error.code, error.params) : new AppError('unreachable');
      }),
    async eraseAll() {
      if (folder.exists) folder.delete();
    },
  };
}
