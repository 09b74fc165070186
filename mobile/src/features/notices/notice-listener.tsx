import type { ReactNode } from 'react';

export function NoticeListener(): ReactNode {
  // Not built yet.
  return null;
}
