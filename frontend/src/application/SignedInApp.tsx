import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ProfileContext, useStoredProfile } from '../features/account/profile';
import { useNotificationDelivery } from '../features/notifications/useNotificationDelivery';
import { FirstSync } from '../screens/sync/FirstSync';
import type { SqlConnection } from '../shared/database/connection';
import type { Account } from '../shared/session/account';
import type { Adapters } from '../shared/session/dependencies';
import { openSession, SessionContext } from '../shared/session/session';
import { Loaded } from '../shared/ui';
import { DERIVERS } from './derivers';
import { Navigation } from './Navigation';
import { useSyncTriggers } from './useSyncTriggers';

function WithProfile(): ReactElement {
  useSyncTriggers();
  useNotificationDelivery();
  return (
    <Loaded read={useStoredProfile()}>
      {(profile) =>
        profile ? (
          <ProfileContext value={profile}>
            <Navigation />
          </ProfileContext>
        ) : (
          <FirstSync />
        )
      }
    </Loaded>
  );
}

export async function startSignedInApp(
  adapters: Adapters,
  account: Account,
  sqlite: SqlConnection,
): Promise<ReactElement> {
  const session = await openSession(adapters, account, sqlite, DERIVERS);
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <WithProfile />
      </QueryClientProvider>
    </SessionContext>
  );
}
