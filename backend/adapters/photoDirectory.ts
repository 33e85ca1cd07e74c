import { access, constants, mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { VARIANTS, type Variant } from '@fairpenny/core/receipts';
import type { PhotoStore } from '../src/photos/store';

/** Keeps receipts in a directory, which several processes may share. */
export async function openPhotoDirectory(directory: string): Promise<PhotoStore> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (cause) {
    throw new Error('PHOTO_DIR must be a directory that the server can write to', { cause });
  }

  // 256 subfolders keep each one quick to list and to back up.
  const folderOf = (key: string): string => path.join(directory, key.slice(0, 2));
  const fileOf = (key: string, variant: Variant): string => path.join(folderOf(key), `${key}.${variant}`);

  return {
    async write(key, variant, content) {
      await mkdir(folderOf(key), { recursive: true });
      await writeFile(fileOf(key, variant), content, { flush: true, mode: 0o640 });
    },
    async read(key, variant) {
      const file = await open(fileOf(key, variant)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
      });
      return file ? { byteCount: (await file.stat()).size, stream: file.createReadStream() } : undefined;
    },
    async remove(key) {
      for (const variant of VARIANTS) await rm(fileOf(key, variant), { force: true });
    },
  };
}
