import type { ReactNode } from 'react';

export default function RepeatingExpensesScreen(_props: { groupId: string }): ReactNode {
  return null;
}
