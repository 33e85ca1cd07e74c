import type { SessionResponse } from '@fairpenny/core/api/auth';
import type { TokenStorage } from '../../shared/api/tokenStorage';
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
