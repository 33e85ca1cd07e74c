import type { AppError } from '@fairpenny/core/errors';
import { getDocumentAsync } from 'expo-document-picker';
import { contentOf } from './pickFileContent';

export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
  /** For `formData.append(field, formPart)`. On a phone it is good for nothing else. */
  formPart: Blob;
}

interface Wanted {
  /** MIME types. */
  types: readonly string[];
  maxBytes: number;
  tooLarge: AppError;
}

/** Opens the system's file picker. Call it from a tap. Null if the user picks nothing. */
export async function pickFile({ types, maxBytes, tooLarge }: Wanted): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: [...types], copyToCacheDirectory: true, base64: false });
  if (!assets?.[0]) return null;
  const file = contentOf(assets[0]);
  if (file.size > maxBytes) throw tooLarge;
  return file;
}
