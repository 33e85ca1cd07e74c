import { eraseLeftoverFiles } from '../../shared/device/leftoverFiles';
import { navigationRef } from '../../shared/navigation/useNavigator';
import { databaseNameOf, useAccount } from '../../shared/session/account';
import type { Adapters } from '../../shared/session/dependencies';
import type { Session } from '../../shared/session/session';
import { finishSignOut } from './finishSignOut';

/** Wipes the device's copy of the user's data, unsent changes included. */
export async function signOut({ databases, tokens }: Adapters, session: Session): Promise<void> {
  if (navigationRef.isReady()) navigationRef.resetRoot({ routes: [{ name: 'Home' }] });
  session.sync.stop();
  try {
    // Closing comes first, so that no work under way schedules a reminder or stores a receipt afterwards.
    await session.store.close();
    await Promise.all([
      databases.erase(databaseNameOf(session.userId)),
      session.photoFiles.eraseAll(),
      session.notifications.cancelAll(),
    ]);
    eraseLeftoverFiles();
  } finally {
    useAccount.setState({ account: null, untoldServerUrl: session.api.serverUrl });
    await finishSignOut(tokens);
  }
}
