import { formatOf } from '@fairpenny/core/receipts';
import { shareFile } from '../../shared/device/shareFile';
import type { Device, StagedReceipt } from './files';

/** File systems take 255 bytes for a name, and a character can need four. */
const NAME_CHARACTERS = 60;

export async function shareReceipt(
  { photoFiles }: Device,
  { fileName, kind, name }: StagedReceipt,
): Promise<void> {
  const { mimeType, extension } = formatOf(kind);
  const stem = [...name].slice(0, NAME_CHARACTERS).join('').trim();
  await shareFile({ name: `${stem}.${extension}`, mimeType, content: await photoFiles.read(fileName) });
}
