import { addMs } from '@minha-luz/core/time/days';
import type { Shutdown, Unit } from '@minha-luz/core/utility/records';

import type { Ledger } from './ledger';

export type NewShutdown = Pick<Shutdown, 'kind' | 'municipalityId' | 'areas'> & Partial<Shutdown>;

/** What the utility's operations centre does to shutdowns, and through them to units' supply. */
export class Grid {
  constructor(
    private readonly ledger: Ledger,
    private readonly now: () => Date,
  ) {}

  /** An emergency is active at once. A scheduled shutdown is planned until it is begun. */
  open(fields: NewShutdown, affectedUnitIds: readonly string[] = []): Shutdown {
    const shutdown = this.ledger.put('shutdown', {
      id: `SD-${9000 + this.ledger.state.version}`,
      status: fields.kind === 'emergency' ? 'active' : 'planned',
      start: this.now().toISOString(),
      end: null,
      cause: null,
      unitsOut: affectedUnitIds.length,
      estimate: null,
      crewDispatchedAt: null,
      crewArrivedAt: null,
      ...fields,
    });
    for (const unitId of affectedUnitIds) {
      const unit = this.ledger.get('unit', unitId);
      this.putWithSupply({ ...unit, shutdownIds: [...unit.shutdownIds, shutdown.id].slice(-50) });
    }
    return shutdown;
  }

  estimate(id: string, restoreAt: Date): Shutdown {
    const estimate = {
      restoreAt: restoreAt.toISOString(),
      updatedAt: this.now().toISOString(),
      previousRestoreAt: this.ledger.get('shutdown', id).estimate?.restoreAt ?? null,
    };
    return this.ledger.update('shutdown', id, { estimate });
  }

  advanceCrew(id: string): Shutdown {
    const stage = this.ledger.get('shutdown', id).crewDispatchedAt
      ? 'crewArrivedAt'
      : 'crewDispatchedAt';
    return this.ledger.update('shutdown', id, { [stage]: this.now().toISOString() });
  }

  /** Starts a planned shutdown now, for as long as it was planned to last. */
  begin(id: string): Shutdown {
    const { start, end } = this.ledger.get('shutdown', id);
    const now = this.now();
    return this.change(id, {
      status: 'active',
      start: now.toISOString(),
      end: end && addMs(now, Date.parse(end) - Date.parse(start)).toISOString(),
    });
  }

  move(id: string, status: Shutdown['status']): Shutdown {
    const ending = status === 'restored' ? { end: this.now().toISOString() } : {};
    return this.change(id, { status, ...ending });
  }

  private change(id: string, fields: Partial<Shutdown>): Shutdown {
    const shutdown = this.ledger.update('shutdown', id, fields);
    for (const unit of this.ledger.all('unit')) {
      if (unit.shutdownIds.includes(id)) this.putWithSupply(unit);
    }
    return shutdown;
  }

  private putWithSupply(unit: Unit): void {
    const out = unit.shutdownIds.some(
      (id) => this.ledger.find('shutdown', id)?.status === 'active',
    );
    this.ledger.put('unit', {
      ...unit,
      supplyStatus: unit.cut ? 'cut' : out ? 'outage' : 'normal',
    });
  }
}
