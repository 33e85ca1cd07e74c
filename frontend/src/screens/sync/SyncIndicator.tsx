import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSyncSummary } from '../../features/sync/summary';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { radius, space, TOUCH_TARGET } from '../../shared/theme';
import { Icon, Tappable, Text, useIsRoomy } from '../../shared/ui';

export const SYNC_ICONS = {
  synced: 'cloud-check-outline',
  syncing: 'cloud-sync-outline',
  offline: 'cloud-off-outline',
  notSynced: 'cloud-alert',
} as const;

/** Most syncs end sooner than this, and need no mention. */
const QUIET_MS = 800;

/** Shows nothing while all is well. `compact` leaves the word out, for a crowded header. */
export function SyncIndicator({ compact }: { compact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { state } = useSyncSummary();
  const worded = useIsRoomy() && !compact;
  const [lastingState, setLastingState] = useState<typeof state>();
  useEffect(() => {
    const timer = setTimeout(() => setLastingState(state), QUIET_MS);
    return () => clearTimeout(timer);
  }, [state]);
  if (state === 'synced' || (state === 'syncing' && lastingState !== state)) return null;

  const tone = state === 'notSynced' ? 'negative' : 'muted';
  const label = t(`sync.states.${state}`);
  return (
    <Tappable
      aria-label={label}
      onPress={() => navigator.navigate('Sync')}
      style={[styles.indicator, worded && styles.worded]}
    >
      <Icon name={SYNC_ICONS[state]} size={20} tone={tone} />
      {worded && (
        <Text variant="labelMedium" tone={tone}>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    borderRadius: radius.full,
  },
  worded: { paddingHorizontal: space.md },
});
