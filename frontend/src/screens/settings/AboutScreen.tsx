import type { ReactNode } from 'react';

export default function AboutScreen(): ReactNode {
  return null;
}
