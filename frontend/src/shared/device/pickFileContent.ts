import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from './pickFile';

export function contentOf({ uri, name, mimeType }: DocumentPickerAsset): PickedFile {
  const file = new File(uri);
  // React Native uploads a part straight from its address, though its types know only the browser's Blob.
  const formPart = { uri, name, type: mimeType ?? 'application/octet-stream' } as unknown as Blob;
  return { name, size: file.size, bytes: () => file.bytes(), formPart };
}
