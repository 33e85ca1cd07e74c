import type { Api } from '../src/shared/api/api';
import type { PhotoFiles } from '../src/shared/photos/photoFiles';

export function createPhotoFiles(_api: Api): PhotoFiles {
  return { eraseAll: async () => undefined };
}
