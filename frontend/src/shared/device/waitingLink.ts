// The link that is still to be opened, such as an invite tapped while signed out. Left to themselves, iOS
// remembers the first link and not the latest, and Android replays its last one whenever it recreates the app.
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

let latest: string | null = null;

export function watchLinks(): void {
  if (Platform.OS !== 'web') addEventListener('url', ({ url }) => (latest = url));
}

export const waitingLink = (): string | null => latest ?? getLinkingURL();

export function forgetLink(): void {
  latest = null;
  clearInitialURL();
}
