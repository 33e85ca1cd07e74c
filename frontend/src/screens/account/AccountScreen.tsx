import type { ReactNode } from 'react';

export default function AccountScreen(): ReactNode {
  return null;
}
