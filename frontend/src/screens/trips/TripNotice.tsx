import { stageOn } from '@fairpenny/core/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Group } from '../../features/groups/queries';
import { usePermission } from '../../features/notifications/permission';
import { useFollowedTrips } from '../../features/trips/queries';
import { stageText } from '../../features/trips/wording';
import { useToday } from '../../shared/device/useToday';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useNotificationSwitches } from '../../shared/notifications/switches';
import { useSession } from '../../shared/session/session';
import { radius, space, TOUCH_TARGET, useColors } from '../../shared/theme';
import { Button, Icon, Line, notify, Text, useAction } from '../../shared/ui';
import { STAGE_ICONS } from './stageIcons';

/** Someone who was invited to a trip has never been asked whether the app may notify them. */
function RemindMe({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useSession();
  const permission = usePermission();
  const switchedOn = useNotificationSwitches((switches) => switches.trips);
  const followed = useFollowedTrips()?.some((trip) => trip.id === groupId);
  const ask = useAction(async () => {
    notify(t((await notifications.requestPermission()) ? 'trips.willRemind' : 'trips.inAppOnly'));
    permission.refetch();
  });
  if (permission.data !== 'undecided' || !switchedOn || !followed) return null;
  return <Button kind="text" label={t('trips.remindMe')} onPress={ask.run} />;
}

/** Where a trip stands, in one line. */
export function TripNotice({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const navigator = useNavigator();
  const stage = stageOn(useToday(), group);
  if (!stage || group.deleted) return null;
  const color = colors.onSecondaryContainer;
  return (
    <Line gap="sm" style={[styles.notice, { backgroundColor: colors.secondaryContainer }]}>
      <Icon name={STAGE_ICONS[stage.kind]} size={18} color={color} />
      <Text style={[styles.text, { color }]}>{stageText(stage)}</Text>
      {stage.kind === 'summary' && (
        <Button
          kind="text"
          label={t('trips.seeSummary')}
          onPress={() => navigator.navigate('TripSummary', { groupId: group.id })}
        />
      )}
      {(stage.kind === 'ahead' || stage.kind === 'underWay') && <RemindMe groupId={group.id} />}
    </Line>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: TOUCH_TARGET, borderRadius: radius.md, paddingLeft: space.lg, paddingRight: space.xs },
  text: { flex: 1, paddingVertical: space.xs },
});
