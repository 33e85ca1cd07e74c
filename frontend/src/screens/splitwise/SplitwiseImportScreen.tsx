import type { ReactNode } from 'react';

export default function SplitwiseImportScreen(): ReactNode {
  return null;
}
