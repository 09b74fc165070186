import type { ReactNode } from 'react';

export function NotificationOffer(): ReactNode {
  // Not built yet.
  return null;
}
