import { getHome } from '@minha-luz/core/api/home';
import { listNotices, type NoticeData } from '@minha-luz/core/api/notices';
import type { Query, QueryClient } from '@tanstack/react-query';

/** Public lists of shutdowns are cached for this long, so asking sooner may get the old one. */
const CACHED_MS = 2000;

interface Reach {
  /** Whether it outdates the reads of this route. */
  outdates: (path: string) => boolean;
  delayMs: () => number;
}

const aboutShutdowns = (path: string): boolean =>
  path.includes('shutdown') || path === listNotices.path;

// The more phones get a notice at the same instant, the wider they spread their reads.
const ONE_CUSTOMER: Reach = { outdates: (path) => path.startsWith('/'), delayMs: () => 0 };
const ONE_SHUTDOWN: Reach = {
  outdates: (path) => aboutShutdowns(path) || path === getHome.path,
  delayMs: () => CACHED_MS + Math.random() * 6000,
};
const MUNICIPALITY: Reach = {
  outdates: aboutShutdowns,
  delayMs: () => CACHED_MS + Math.random() * 60_000,
};

function reachOf({ shutdownId, elsewhere }: NoticeData): Reach {
  if (!shutdownId) return ONE_CUSTOMER;
  return elsewhere ? MUNICIPALITY : ONE_SHUTDOWN;
}

interface Refresher {
  refreshFor: (notice: NoticeData) => void;
  stop: () => void;
}

/** A screen that is opened after a notice reads at once, and one that is open waits its turn. */
export function createRefresher(queryClient: QueryClient): Refresher {
  const waiting = new Map<Reach, ReturnType<typeof setTimeout>>();
  return {
    refreshFor(notice) {
      const reach = reachOf(notice);
      const predicate = ({ queryKey }: Query): boolean => reach.outdates(String(queryKey[0]));
      void queryClient.invalidateQueries({ predicate, refetchType: 'none' });
      if (waiting.has(reach)) return;
      const refresh = (): void => {
        waiting.delete(reach);
        void queryClient.invalidateQueries({ predicate });
      };
      waiting.set(reach, setTimeout(refresh, reach.delayMs()));
    },
    stop() {
      for (const timer of waiting.values()) clearTimeout(timer);
    },
  };
}
