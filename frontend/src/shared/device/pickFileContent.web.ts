import type { DocumentPickerAsset } from 'expo-document-picker';
import type { PickedFile } from './pickFile';

export function contentOf(asset: DocumentPickerAsset): PickedFile {
  URL.revokeObjectURL(asset.uri);
  const file = asset.file as File;
  return {
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
    formPart: file,
  };
}
