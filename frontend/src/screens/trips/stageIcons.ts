import type { TripStage } from '@fairpenny/core/trips';
import type { IconName } from '../../shared/ui';

export const STAGE_ICONS: Record<TripStage['kind'], IconName> = {
  ahead: 'airplane-takeoff',
  underWay: 'map-marker-outline',
  lastCall: 'bell-ring-outline',
  summary: 'flag-checkered',
};
