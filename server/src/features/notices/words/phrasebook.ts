import type { CutFacts, OverdueFacts, ProtocolFacts, ShutdownFacts } from '../notice';

export interface Words {
  title: string;
  body: string;
}

/** A shutdown's facts, with its places and times written out. */
export interface ShutdownTerms {
  /** Null for someone who only follows the shutdown. */
  unitId: string | null;
  city: string;
  areas: string;
  cause: string | null;
  start: string;
  end: string | null;
  restoreAt: string | null;
}

/** Every notice in one language. */
export interface Phrasebook {
  andOthers: (count: number) => string;
  shutdown: Record<ShutdownFacts['kind'], (terms: ShutdownTerms) => Words>;
  overdue: (facts: OverdueFacts, unitId: string) => Words;
  cutNotice: (facts: CutFacts) => Words;
  protocol: (facts: ProtocolFacts) => Words;
}

/** Leaves out the sentences that have nothing to say. */
export function sentences(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' ');
}
