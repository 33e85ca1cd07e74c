import { clearInitialURL } from 'expo-linking';
import { callAuth } from '../../shared/api/api';
import type { TokenStorage } from '../../shared/api/tokenStorage';
import { navigationRef } from '../../shared/navigation/useNavigator';
import { useAccount } from '../../shared/session/account';
import type { Adapters } from '../../shared/session/dependencies';
import { databaseNameOf, type Session } from '../../shared/session/session';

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

/** Wipes the device's copy of the user's data, unsent changes included. */
export async function signOut({ databases, tokens }: Adapters, session: Session): Promise<void> {
  if (navigationRef.isReady()) navigationRef.resetRoot({ routes: [{ name: 'Home' }] });
  // The link that last opened the app would otherwise open again for whoever signs in next.
  clearInitialURL();
  session.sync.stop();
  try {
    // Closing comes first, so that no work under way schedules a reminder or stores a receipt afterwards.
    await session.store.close();
    await Promise.all([
      databases.erase(databaseNameOf(session.userId)),
      session.photoFiles.eraseAll(),
      session.notifications.cancelAll(),
    ]);
  } finally {
    useAccount.setState({ account: null, untoldServerUrl: session.api.serverUrl });
    await finishSignOut(tokens);
  }
}
