import type { ReactNode } from 'react';

export default function ImportScreen(_props: { budgetId: string }): ReactNode {
  return null;
}
