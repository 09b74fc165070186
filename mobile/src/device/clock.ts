import { useSyncExternalStore } from 'react';

const TICK_MS = 30_000;

const listeners = new Set<() => void>();
let ticking: ReturnType<typeof setInterval> | undefined;
let now = new Date(0);

function tick(): void {
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) ticking = setInterval(tick, TICK_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(ticking);
  };
}

/** It does not wait for a tick, since timers stand still while the app sleeps. */
function read(): Date {
  if (Math.abs(Date.now() - now.getTime()) > TICK_MS / 2) now = new Date();
  return now;
}

/** The present, to within a minute. One timer serves every screen. */
export function useNow(): Date {
  return useSyncExternalStore(subscribe, read);
}
