import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { usePermission } from '../../features/notifications/permission';
import type { Permission } from '../../shared/notifications/service';
import { useSession } from '../../shared/session/session';
import { Loaded, Notice, useAction, type Action } from '../../shared/ui';

const DEVICE = Platform.OS === 'web' ? 'browser' : 'phone';

/** Whether notifications may show on this device, and the way to let them. */
export function PermissionNotice(): ReactElement {
  const { t } = useTranslation();
  const { notifications } = useSession();
  const read = usePermission();
  const allow = useAction(() => notifications.requestPermission().then(() => read.refetch()));
  const openSettings = useAction(() => Linking.openSettings());

  const remedies: Partial<Record<Permission, Action[]>> = {
    undecided: [{ label: t('notifications.allow'), onPress: allow.run }],
    denied: [
      DEVICE === 'phone'
        ? { label: t('notifications.openSettings'), onPress: openSettings.run }
        : { label: t('notifications.checkAgain'), onPress: allow.run },
    ],
  };
  return (
    <Loaded read={read}>
      {(permission) => (
        <Notice
          kind={permission === 'granted' ? 'good' : 'info'}
          icon={permission === 'granted' ? 'bell-check-outline' : 'bell-off-outline'}
          text={t(permission === 'denied' ? `notifications.denied.${DEVICE}` : `notifications.${permission}`)}
          actions={remedies[permission]}
        />
      )}
    </Loaded>
  );
}
