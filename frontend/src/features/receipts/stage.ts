import { AppError } from '@fairpenny/core/errors';
import { LIMITS } from '@fairpenny/core/limits';
import { formatOf, kindOfContent, pdfName, receiptTooLarge } from '@fairpenny/core/receipts';
import { randomUUID } from 'expo-crypto';
import type { PickedFile } from '../../shared/photos/pick';
import { readPicked, shrinkToJpeg } from '../../shared/photos/pickedContent';
import { keepFile, type Device, type StagedReceipt } from './files';

const JPEG_QUALITY = 0.8;

function refuse(): never {
  throw new AppError('receipt_unreadable');
}

/** Keeps a picked file on the device: a PDF as it is, and whatever else the device can draw as a JPEG. */
export async function stageReceipt(
  device: Device,
  { uri, name, size = 0 }: PickedFile,
): Promise<StagedReceipt> {
  if (size > LIMITS.receiptBytes) throw receiptTooLarge();
  const original = await readPicked(uri).catch(refuse);
  const kind = kindOfContent(original) ?? 'image';
  const content = kind === 'pdf' ? original : await shrinkToJpeg(uri, JPEG_QUALITY).catch(refuse);

  const fileName = `${randomUUID()}.${formatOf(kind).extension}`;
  await keepFile(device, { fileName, groupId: null, photoId: null, variant: 'full' }, content);
  return { fileName, kind, name: kind === 'pdf' ? pdfName(name) : '' };
}
