import type { ReactNode } from 'react';

export default function NewGroupScreen(): ReactNode {
  return null;
}
