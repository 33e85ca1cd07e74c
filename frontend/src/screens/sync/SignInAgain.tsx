import type { SessionResponse } from '@fairpenny/core/api/auth';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../features/account/profile';
import { useSyncStatus } from '../../features/sync/status';
import { useSession } from '../../shared/session/session';
import { Notice, Sheet } from '../../shared/ui';
import { SignInForm } from '../auth/SignInForm';

/** Shows once the session has ended. Signing in here keeps everything that is still unsent. */
export function SignInAgain(): ReactNode {
  const { t } = useTranslation();
  const { api, sync } = useSession();
  const { email } = useProfile();
  const [open, setOpen] = useState(false);
  if (useSyncStatus().phase !== 'signInNeeded') return null;

  async function resume(session: SessionResponse): Promise<void> {
    await api.adopt(session);
    await sync.syncNow();
    setOpen(false);
  }

  return (
    <>
      <Notice
        icon="lock-outline"
        text={t('sync.signInNeeded')}
        actions={[{ label: t('sync.signInAgain'), onPress: () => setOpen(true) }]}
      />
      {open && (
        <Sheet title={t('sync.signInAgain')} onClose={() => setOpen(false)}>
          <SignInForm serverUrl={api.serverUrl} email={email} onSession={resume} />
        </Sheet>
      )}
    </>
  );
}
