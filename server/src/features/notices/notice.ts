import type { ProtocolStatus } from '@minha-luz/core/utility/records';

export interface ShutdownFacts {
  /** `outage` is for the units that it affects, and `nearby` for the rest of the municipality. */
  kind: 'nearby' | 'outage' | 'cause' | 'estimate' | 'restored' | 'scheduled' | 'cancelled';
  shutdownId: string;
  municipalityId: string;
  /** The first few. */
  areas: string[];
  otherAreas: number;
  cause: string | null;
  start: string;
  end: string | null;
  restoreAt: string | null;
}

export interface OverdueFacts {
  kind: 'overdue';
  billId: string;
  amountCents: number;
  dueDate: string;
}

export interface CutFacts {
  kind: 'cutNotice';
  unitId: string;
  cutDate: string;
}

export interface ProtocolFacts {
  kind: 'protocol';
  protocolNumber: string;
  status: ProtocolStatus;
}

/** What happened, as it stood then. It is put into words for each language and channel. */
export type Facts = ShutdownFacts | OverdueFacts | CutFacts | ProtocolFacts;

export interface Draft {
  topic: string;
  /** Names the event. A topic is told of each event once. */
  key: string;
  facts: Facts;
}

export interface Notice extends Draft {
  id: number;
  createdAt: Date;
}

/** The migration's triggers and the alerts' query spell these too. */
export const topicOf = {
  municipality: (id: string): string => `municipality/${id}`,
  shutdown: (id: string): string => `shutdown/${id}`,
  /** With the contract, so that neither holder of a unit hears the other's notices. */
  unit: (id: string, contractId: string): string => `unit/${id}/${contractId}`,
  user: (id: string): string => `user/${id}`,
};
