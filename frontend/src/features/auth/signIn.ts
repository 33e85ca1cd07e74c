import type { SessionResponse } from '@fairpenny/core/api/auth';
import { callServer } from '../../shared/api/http';
import type { TokenStorage } from '../../shared/api/tokenStorage';
import { currentLanguage } from '../../shared/i18n/language';
import { useAccount } from '../../shared/session/account';

/** Makes this the account of the device, which opens the app. */
export async function beginSession(
  tokens: TokenStorage,
  serverUrl: string,
  { userId, refreshToken }: SessionResponse,
): Promise<void> {
  await tokens.write(refreshToken);
  useAccount.setState({ account: { serverUrl, userId }, untoldServerUrl: null });
}

export function mailResetCode(serverUrl: string, email: string): Promise<void> {
  return callServer(serverUrl, {
    method: 'POST',
    url: '/auth/reset/code',
    data: { email, language: currentLanguage() },
  });
}
