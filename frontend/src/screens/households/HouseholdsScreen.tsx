import type { ReactNode } from 'react';

export default function HouseholdsScreen(): ReactNode {
  return null;
}
