import { storedSize } from '@fairpenny/core/receipts';

export const readPicked = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const releasePicked = (uri: string): void => URL.revokeObjectURL(uri);

/** Uses the browser's own scaling, since expo-image-manipulator's runs pixel by pixel on the page's thread. */
export async function shrinkToJpeg(uri: string, quality: number): Promise<Uint8Array> {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = storedSize(upright);
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('The browser has no canvas to spare');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, 0, 0, width, height);
  upright.close();
  const jpeg = await context.canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await jpeg.arrayBuffer());
}
