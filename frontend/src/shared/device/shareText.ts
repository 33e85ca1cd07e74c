import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { Platform, Share } from 'react-native';
import { notify } from '../ui/feedback';

export async function copyText(text: string): Promise<void> {
  notify(t((await setStringAsync(text)) ? 'common.copied' : 'common.copyFailed'));
}

/** Opens the share sheet. A browser that has none copies the text. */
export async function shareText(text: string): Promise<void> {
  if (Platform.OS === 'web' && !navigator.share) return copyText(text);
  // A browser reports a sheet that was merely closed as an error.
  await Share.share({ message: text }).catch(
    async (error: Error) => error.name === 'AbortError' || copyText(text),
  );
}
