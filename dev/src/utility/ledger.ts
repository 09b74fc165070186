import { randomUUID } from 'node:crypto';

import { cursorExpired, type Outcome } from '@minha-luz/core/utility/contract';
import type {
  Bill,
  Change,
  ProtocolProgress,
  Removal,
  Shutdown,
  Unit,
} from '@minha-luz/core/utility/records';
import type { ServiceRequest } from '@minha-luz/core/utility/requests';

const PAGE_SIZE = 1000;

interface Records {
  unit: Unit;
  bill: Bill;
  shutdown: Shutdown;
  protocol: ProtocolProgress;
}

type Kind = keyof Records;

export type Unversioned<Record> = Omit<Record, 'version'>;

export interface LedgerState {
  /** Cursors from another epoch have expired. */
  epoch: string;
  version: number;
  records: { [K in Kind]: Map<string, Records[K]> };
  feed: unknown[];
  /** The requests that were acted on, each once, in order of arrival. */
  requests: ServiceRequest[];
  outcomes: Map<string, Outcome>;
}

/** The stand-in utility's books. Every write gets the next version and goes on the feed. */
export class Ledger {
  constructor(
    readonly state: LedgerState = {
      epoch: randomUUID(),
      version: 0,
      records: { unit: new Map(), bill: new Map(), shutdown: new Map(), protocol: new Map() },
      feed: [],
      requests: [],
      outcomes: new Map(),
    },
  ) {}

  all<K extends Kind>(kind: K): Records[K][] {
    return [...this.state.records[kind].values()];
  }

  find<K extends Kind>(kind: K, id: string): Records[K] | undefined {
    return this.state.records[kind].get(id);
  }

  get<K extends Kind>(kind: K, id: string): Records[K] {
    const record = this.find(kind, id);
    if (!record) throw Object.assign(new Error(`No such ${kind}: ${id}`), { statusCode: 404 });
    return record;
  }

  put<K extends Kind>(kind: K, fields: Unversioned<Records[K]>): Records[K] {
    const record = { ...fields, version: ++this.state.version } as Records[K];
    this.state.records[kind].set(record.id, record);
    this.state.feed.push({ kind, record });
    return record;
  }

  update<K extends Kind>(kind: K, id: string, fields: Partial<Records[K]>): Records[K] {
    return this.put(kind, { ...this.get(kind, id), ...fields });
  }

  remove(of: Removal['of'], id: string): void {
    this.state.records[of].delete(id);
    const record = { of, id, version: ++this.state.version };
    this.state.feed.push({ kind: 'removal', record } satisfies Change);
  }

  billsOf(unitId: string): Bill[] {
    return this.all('bill').filter((bill) => bill.unitId === unitId);
  }

  requestsOf(protocolNumber: string): ServiceRequest[] {
    return this.state.requests.filter((request) => request.protocolNumber === protocolNumber);
  }

  changesAfter(cursor: string | undefined): { changes: unknown[]; cursor: string; more: boolean } {
    const { epoch, feed } = this.state;
    const [cursorEpoch, position] = (cursor ?? `${epoch}:${feed.length}`).split(':');
    const from = Number(position);
    if (cursorEpoch !== epoch || !(from <= feed.length)) throw cursorExpired();
    const to = Math.min(from + PAGE_SIZE, feed.length);
    return { changes: feed.slice(from, to), cursor: `${epoch}:${to}`, more: to < feed.length };
  }

  /** Forgets the feed, as a utility does that keeps only so much of it. */
  expireCursors(): void {
    Object.assign(this.state, { epoch: randomUUID(), feed: [] });
  }
}
