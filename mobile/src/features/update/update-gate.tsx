import type { ReactNode } from 'react';

export function UpdateGate({ children }: { children: ReactNode }): ReactNode {
  // Not built yet.
  return children;
}
