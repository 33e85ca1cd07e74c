import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../src/shared/api/tokenStorage';

const KEY = 'refreshToken';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  usesCookie: false,
  read: async () => (await SecureStore.getItemAsync(KEY, OPTIONS)) ?? undefined,
  write: (token) =>
    token ? SecureStore.setItemAsync(KEY, token, OPTIONS) : SecureStore.deleteItemAsync(KEY, OPTIONS),
};
