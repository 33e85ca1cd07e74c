import { AppError } from '@fairpenny/core/errors';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

export interface PickedFile {
  uri: string;
  name: string;
  size?: number;
}

export type Source = 'camera' | 'library' | 'files';

/** No files means that the user backed out. */
type Picked = PickedFile[] | 'denied';

const filesOf = ({ assets }: ImagePickerResult): PickedFile[] =>
  (assets ?? []).map(({ uri, fileName, fileSize }) => ({ uri, name: fileName ?? '', size: fileSize }));

/** `room` is how many more the expense can take. Not every picker holds the user to it. */
export const PICKERS: Record<Source, (room: number) => Promise<Picked>> = {
  async camera() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? filesOf(await launchCameraAsync()) : 'denied';
  },
  // The system's picker hands over only what the user chooses, so access to the whole library is never asked for.
  library: (room) =>
    launchImageLibraryAsync({
      allowsMultipleSelection: true,
      selectionLimit: room,
      orderedSelection: true,
    }).then(filesOf, ({ code }: { code?: string }) => {
      if (code?.includes('PERMISSION')) return 'denied' as const;
      throw new AppError('receipt_unreadable');
    }),
  files: async () =>
    (await getDocumentAsync({ type: ['application/pdf', 'image/*'], multiple: true, base64: false }))
      .assets ?? [],
};
