import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { eraseLeftoverFiles, FOLDERS } from './leftoverFiles';
import { safeFileName, type OutgoingFile } from './outgoingFile';

/** Opens the share sheet, from which the file can be saved or sent. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  // The receiving app may read the file after the sheet has closed, so it stays until the next one is shared.
  eraseLeftoverFiles([FOLDERS.shared]);
  const folder = new Directory(Paths.cache, FOLDERS.shared);
  folder.create();
  const file = new File(folder, safeFileName(name));
  file.create();
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
