import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLostEdits } from '../../features/activity/queries';
import { useSyncStatus } from '../../features/sync/status';
import { Bar, Card, Text } from '../../shared/ui';
import { LostEditNotice } from '../activity/LostEditNotice';
import { ReceivedNotices } from '../notifications/ReceivedNotices';
import { SignInAgain } from './SignInAgain';

/** What the user must hear about syncing, for the top of the first screen. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation();
  const { progress } = useSyncStatus();
  const lostEdit = useLostEdits().at(-1);
  return (
    <>
      <SignInAgain />
      {progress !== undefined && (
        <Card padded>
          <Text>{t('sync.catchingUp')}</Text>
          <Bar fraction={progress} label={t('sync.states.syncing')} />
        </Card>
      )}
      <ReceivedNotices />
      {lostEdit && <LostEditNotice key={lostEdit.id} activity={lostEdit} />}
    </>
  );
}
