import { summaryDayOf } from '@fairpenny/core/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup } from '../../features/groups/queries';
import { useToday } from '../../shared/device/useToday';
import { useFormat } from '../../shared/i18n/format';
import { LoadedScreen, Screen } from '../../shared/navigation/Screen';
import { EmptyState } from '../../shared/ui';
import { TripSummary } from './TripSummary';

export function TripSummaryScreen({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  return (
    <LoadedScreen read={useGroup(groupId)}>
      {(group) => {
        const readyOn = summaryDayOf(group);
        return (
          <Screen title={t('trips.title')} subtitle={group.name}>
            {readyOn && readyOn <= today ? (
              <TripSummary group={group} />
            ) : (
              <EmptyState
                scene="calendar"
                title={readyOn ? t('trips.readyOn', { day: format.day(readyOn) }) : t('trips.noEndTitle')}
                text={t(readyOn ? 'trips.notYet' : 'trips.noEndText')}
              />
            )}
          </Screen>
        );
      }}
    </LoadedScreen>
  );
}
