import type { ReactNode } from 'react';
import type { Group } from '../../features/groups/queries';

export function TripReminders(_props: { groups: Group[] }): ReactNode {
  return null;
}
