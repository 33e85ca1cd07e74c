import { reminderOn, stageOn } from '@fairpenny/core/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Group } from '../../features/groups/queries';
import { useTripDeviceState } from '../../features/trips/deviceState';
import { useFollowedTrips } from '../../features/trips/queries';
import { reminderText } from '../../features/trips/wording';
import { useToday } from '../../shared/device/useToday';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { radius, space, useColors } from '../../shared/theme';
import { Column, Icon, IconButton, Line, Tappable, Text } from '../../shared/ui';
import { STAGE_ICONS } from './stageIcons';

const dismiss = (group: Group, mark: string): void =>
  void useTripDeviceState.setState(({ dismissed }) => ({ dismissed: { ...dismissed, [group.me.id]: mark } }));

/** The reminders that are due. They show here too, since notifications may be off. */
export function TripReminders({ groups }: { groups: Group[] }): ReactNode {
  const { t } = useTranslation();
  const { secondaryContainer, onSecondaryContainer: color } = useColors();
  const navigator = useNavigator();
  const today = useToday();
  const followed = new Set(useFollowedTrips()?.map((trip) => trip.id));
  const dismissed = useTripDeviceState((state) => state.dismissed);

  const due = groups
    .filter((group) => followed.has(group.id))
    .flatMap((group) => {
      const [reminder, stage] = [reminderOn(today, group), stageOn(today, group)];
      if (!reminder || !stage) return [];
      const mark = `${reminder.kind} ${reminder.day}`;
      return dismissed[group.me.id] === mark ? [] : { group, stage, mark };
    });
  if (due.length === 0) return null;

  return (
    <Column gap="sm">
      {due.map(({ group, stage, mark }) => (
        <Line key={group.id} style={[styles.reminder, { backgroundColor: secondaryContainer }]}>
          <Tappable
            style={styles.message}
            onPress={() =>
              navigator.navigate(stage.kind === 'summary' ? 'TripSummary' : 'Group', { groupId: group.id })
            }
          >
            <Icon name={STAGE_ICONS[stage.kind]} color={color} />
            <Column grow>
              <Text variant="titleSmall" numberOfLines={1} style={{ color }}>
                {group.name}
              </Text>
              <Text variant="bodySmall" style={{ color }}>
                {reminderText(stage)}
              </Text>
            </Column>
          </Tappable>
          <IconButton
            icon="close"
            color={color}
            label={t('trips.dismiss')}
            onPress={() => dismiss(group, mark)}
          />
        </Line>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  reminder: { borderRadius: radius.md, overflow: 'hidden' },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
});
