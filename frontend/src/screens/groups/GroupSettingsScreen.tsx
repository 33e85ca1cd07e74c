import type { ReactNode } from 'react';

export default function GroupSettingsScreen(_props: { groupId: string }): ReactNode {
  return null;
}
