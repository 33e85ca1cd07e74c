import type { TokenStorage } from '../src/shared/api/tokenStorage';

/** The browser holds the token, in an HttpOnly cookie, so the app has nothing to keep. */
export const tokenStorage: TokenStorage = {
  usesCookie: true,
  read: async () => undefined,
  write: async () => undefined,
};
