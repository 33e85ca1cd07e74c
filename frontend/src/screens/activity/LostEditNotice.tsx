import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeActivity } from '../../features/activity/describe';
import { useDirectory } from '../../features/activity/directory';
import { markLostEditSeen } from '../../features/activity/queries';
import type { Activity } from '../../features/activity/wording';
import { Notice } from '../../shared/ui';
import { ChangeSheet } from './ChangeSheet';

export function LostEditNotice({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const directory = useDirectory();
  const [open, setOpen] = useState(false);
  if (!directory) return null;

  const description = describeActivity(activity, directory.contextFor(activity.scopeId));
  const dismiss = (): void => markLostEditSeen(activity);
  return (
    <>
      <Notice
        icon="source-merge"
        text={description.sentence}
        actions={[
          { label: t('sync.dismiss'), onPress: dismiss },
          { label: t('sync.review'), onPress: () => setOpen(true) },
        ]}
      />
      {open && <ChangeSheet activity={activity} description={description} onClose={dismiss} />}
    </>
  );
}
