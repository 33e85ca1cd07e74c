import type { TripStage } from '@fairpenny/core/trips';
import { t } from 'i18next';

/** "Starts in 3 days" or "Day 2 of 14". */
export function stageText(stage: TripStage): string {
  if (stage.kind === 'ahead') return t('trips.stage.ahead', { count: stage.daysLeft });
  if (stage.kind === 'underWay') return t('trips.stage.underWay', { day: stage.day, days: stage.length });
  return t(`trips.stage.${stage.kind}`);
}

/** The stage, and what to do about it. */
export function reminderText(stage: TripStage): string {
  return stage.kind === 'underWay'
    ? stageText(stage)
    : `${stageText(stage)}. ${t(`trips.advice.${stage.kind}`)}`;
}
