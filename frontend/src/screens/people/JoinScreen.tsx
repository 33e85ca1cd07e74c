import type { ReactNode } from 'react';

export default function JoinScreen(_props: { token: string }): ReactNode {
  return null;
}
