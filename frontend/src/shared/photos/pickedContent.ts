import { storedSize } from '@fairpenny/core/receipts';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export const readPicked = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

/** Removes the copy that a picker made for the app, which still holds the photo's position. */
export function releasePicked(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}

/** Loading turns a photo upright, and saving writes nothing but its pixels. */
export async function shrinkToJpeg(uri: string, quality: number): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const shrunk = await context.resize(storedSize(original)).renderAsync();
  const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  // Ten photos' bitmaps would not fit in memory until the garbage collector comes by.
  for (const held of [context, original, shrunk]) held.release();
  return readPicked(saved.uri).finally(() => releasePicked(saved.uri));
}
