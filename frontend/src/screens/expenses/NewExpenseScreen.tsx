import type { ReactNode } from 'react';

export default function NewExpenseScreen(_props: { groupId: string }): ReactNode {
  return null;
}
