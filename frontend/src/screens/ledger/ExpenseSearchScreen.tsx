import type { ReactNode } from 'react';

export default function ExpenseSearchScreen(_props: { groupId: string }): ReactNode {
  return null;
}
