import type { ReactNode } from 'react';

export function FollowButton({ shutdownId }: { shutdownId: string }): ReactNode {
  // Not built yet.
  return shutdownId && null;
}
