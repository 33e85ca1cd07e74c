import type { ReactNode } from 'react';

export default function TripSummaryScreen(_props: { groupId: string }): ReactNode {
  return null;
}
