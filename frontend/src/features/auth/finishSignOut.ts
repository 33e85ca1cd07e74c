import { callAuth } from '../../shared/api/api';
import type { TokenStorage } from '../../shared/api/tokenStorage';
import { useAccount } from '../../shared/session/account';

/** Ends the session on the server. If that cannot be reached, the next launch tries again. */
export async function finishSignOut(tokens: TokenStorage): Promise<void> {
  const { untoldServerUrl } = useAccount.getState();
  if (!untoldServerUrl) return;
  const told = await callAuth(untoldServerUrl, tokens, '/auth/logout', {
    refreshToken: await tokens.read(),
  }).then(
    () => true,
    () => false,
  );
  if (!told || useAccount.getState().account) return;
  await tokens.write(undefined);
  useAccount.setState({ untoldServerUrl: null });
}
