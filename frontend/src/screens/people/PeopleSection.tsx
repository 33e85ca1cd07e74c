import type { ReactNode } from 'react';

export function PeopleSection(_props: { scopeId: string }): ReactNode {
  return null;
}
