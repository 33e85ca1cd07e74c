import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasEntries, type Group } from '../../features/groups/queries';
import { Notice } from '../../shared/ui';
import { InviteSheet } from '../people/InviteSheet';

/** The next step in a new group. It gives its room to the first expense. */
export function InviteNudge({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const [inviting, setInviting] = useState(false);
  const hasEntries = useHasEntries(group.id);
  const alone = group.members.every(({ id, userId }) => !userId || id === group.me.id);
  return (
    <>
      {alone && !hasEntries && (
        <Notice
          icon="account-plus-outline"
          text={t('groups.inviteNudge')}
          actions={[{ label: t('people.invite.action'), onPress: () => setInviting(true) }]}
        />
      )}
      {inviting && <InviteSheet kind="group" root={group} onClose={() => setInviting(false)} />}
    </>
  );
}
