import type { HomeUnit } from '../api/home';
import type { Shutdown } from '../utility/records';

const AREAS_IN_BRIEF = 5;

export function isOver({ status }: Pick<Shutdown, 'status'>): boolean {
  return status === 'restored' || status === 'cancelled';
}

/** The shutdown that has this unit without power now. */
export function activeShutdown({ shutdowns }: HomeUnit): HomeUnit['shutdowns'][number] | undefined {
  return shutdowns.find(({ status }) => status === 'active');
}

/** When power should return: the utility's latest estimate, or else the planned end. */
export function expectedBackAt(shutdown: Pick<Shutdown, 'estimate' | 'end'>): string | null {
  return shutdown.estimate?.restoreAt ?? shutdown.end;
}

/** The first few areas, for a list, and how many that leaves out. A shutdown may name hundreds. */
export function briefAreas({ areas }: Pick<Shutdown, 'areas'>): { named: string; others: number } {
  return {
    named: areas.slice(0, AREAS_IN_BRIEF).join(', '),
    others: Math.max(0, areas.length - AREAS_IN_BRIEF),
  };
}

export function sumUnitsOut(parts: readonly { unitsOut: number }[]): number {
  return parts.reduce((total, { unitsOut }) => total + unitsOut, 0);
}

/**
 * Puts the customer's own shutdowns ahead of a list that may run to hundreds. Each comes once, in
 * its newest version: the two lists, and the pages of one, are read at different moments.
 */
export function leadWithOwn(own: readonly Shutdown[], listed: readonly Shutdown[]): Shutdown[] {
  const newest = new Map<string, Shutdown>();
  for (const shutdown of [...own, ...listed]) {
    const known = newest.get(shutdown.id);
    if (!known || known.version < shutdown.version) newest.set(shutdown.id, shutdown);
  }
  return [...newest.values()];
}
