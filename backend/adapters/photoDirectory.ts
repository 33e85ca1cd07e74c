import type { PhotoStore } from '../src/photos/store';

export async function openPhotoDirectory(_directory: string): Promise<PhotoStore> {
  return {};
}
