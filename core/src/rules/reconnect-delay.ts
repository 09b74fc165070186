const SHORTEST_MS = 500;
const FIRST_SPREAD_MS = 5000;
const WIDEST_SPREAD_MS = 60_000;

/** Sockets that dropped together come back spread out. `chance` is a random number from 0 to 1. */
export function reconnectDelayMs(failures: number, chance: number): number {
  return SHORTEST_MS + chance * Math.min(WIDEST_SPREAD_MS, FIRST_SPREAD_MS * 2 ** failures);
}
