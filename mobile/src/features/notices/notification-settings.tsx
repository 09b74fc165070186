import type { ReactNode } from 'react';

export function NotificationSettings(): ReactNode {
  // Not built yet.
  return null;
}
