import type { ReactNode } from 'react';
import type { Group } from '../../features/groups/queries';

export function ShareRouteRow(_props: { group: Group }): ReactNode {
  return null;
}
