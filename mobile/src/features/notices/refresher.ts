import { getHome } from '@minha-luz/core/api/home';
import { listFollowed, listNotices, type NoticeData } from '@minha-luz/core/api/notices';
import {
  getShutdown,
  getShutdownTotals,
  listShutdowns,
  listUnitShutdowns,
} from '@minha-luz/core/api/shutdowns';
import type { QueryClient, QueryFilters } from '@tanstack/react-query';

import { readsOf } from '../../api/keys';

/** Public lists of shutdowns are cached for this long, so asking sooner may get the old one. */
const CACHED_MS = 2000;

interface Reach {
  outdated: QueryFilters;
  delayMs: () => number;
}

const ABOUT_SHUTDOWNS = [
  listShutdowns,
  getShutdown,
  getShutdownTotals,
  listUnitShutdowns,
  listFollowed,
  listNotices,
];
const EVERY_READ: QueryFilters = {};

// The more phones get a notice at the same instant, the wider they spread their reads.
const ONE_CUSTOMER: Reach = { outdated: EVERY_READ, delayMs: () => 0 };
const ONE_SHUTDOWN: Reach = {
  outdated: readsOf(...ABOUT_SHUTDOWNS, getHome),
  delayMs: () => CACHED_MS + Math.random() * 6000,
};
const MUNICIPALITY: Reach = {
  outdated: readsOf(...ABOUT_SHUTDOWNS),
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
      void queryClient.invalidateQueries({ ...reach.outdated, refetchType: 'none' });
      if (waiting.has(reach)) return;
      const refresh = (): void => {
        waiting.delete(reach);
        void queryClient.invalidateQueries(reach.outdated);
      };
      waiting.set(reach, setTimeout(refresh, reach.delayMs()));
    },
    stop() {
      for (const timer of waiting.values()) clearTimeout(timer);
    },
  };
}
