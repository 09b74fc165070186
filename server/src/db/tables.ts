import type { Role } from '@minha-luz/core/api/access';
import type {
  Bill,
  ProtocolEvent,
  ProtocolStatus,
  Removal,
  Shutdown,
  Unit,
} from '@minha-luz/core/utility/records';
import type { Attachment, RequestDetails, RequestType } from '@minha-luz/core/utility/requests';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

interface Copied<Record> {
  id: string;
  version: number;
  record: Record;
}

interface UnitLink {
  userId: string;
  unitId: string;
  contractId: string;
  role: Role;
  confirmed: boolean;
  nickname: string | null;
  linkedAt: Date;
}

/**
 * `pending` waits for the utility's decision and `queued` for the forwarder. The other three are
 * the utility's verdict.
 */
export type RequestState = 'pending' | 'queued' | 'accepted' | 'refused' | 'withdrawn';

/** The tables that every feature shares. A feature adds its own in its `tables.ts`. */
export interface Tables {
  users: {
    id: Generated<string>;
    authId: Generated<string>;
    /** Null once the account is deleted, when only its protocols' records remain. */
    email: string | null;
    taxId: string;
    passwordHash: string | null;
    /** Confirmed by a code. */
    mobile: string | null;
    /** Given where there is no SMS gateway to confirm it. It proves nothing. */
    unconfirmedMobile: string | null;
    landline: string | null;
    createdAt: Date;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    deviceName: string | null;
    createdAt: Date;
    lastUsedAt: Date;
    /** When its owner last proved again who they are, if they have since signing in. */
    provedAt: Date | null;
  };
  rateLimits: { key: string; count: number; resetsAt: Date };

  feed: {
    cursor: string | null;
    resyncPhase: 'shutdowns' | 'units' | 'protocols' | null;
    resyncAfter: string;
    caughtUpAt: Date | null;
  };
  watchedUnits: { id: string; watchedAt: Date };
  units: Copied<Unit> & {
    contractId: GeneratedAlways<string>;
    municipalityId: GeneratedAlways<string>;
  };
  bills: Copied<Bill> & {
    unitId: GeneratedAlways<string>;
    contractId: GeneratedAlways<string>;
    dueDate: GeneratedAlways<string>;
    paid: GeneratedAlways<boolean>;
  };
  shutdowns: Copied<Shutdown> & {
    municipalityId: GeneratedAlways<string>;
    status: GeneratedAlways<Shutdown['status']>;
    /** An instant as text, or "never", which sorts after them all. */
    overAt: GeneratedAlways<string>;
  };
  removals: Removal & { removedAt: Date };
  setAsideChanges: { id: Generated<number>; change: string; fault: string; setAsideAt: Date };

  unitLinks: UnitLink & { invitedBy: string | null };
  /** A view: the links that hold today, each with its unit. All access to a unit goes through it. */
  unitAccess: UnitLink & { municipalityId: string; unit: Unit };

  protocols: {
    number: string;
    type: RequestType;
    unitId: string | null;
    contractId: string | null;
    status: Generated<ProtocolStatus>;
    version: Generated<number>;
    events: ColumnType<ProtocolEvent[], never, string>;
    createdAt: Date;
    deadline: Date | null;
  };
  requests: {
    userId: string;
    requestId: string;
    fingerprint: string;
    protocolNumber: string;
    repeated: boolean;
    details: RequestDetails;
    attachment: Attachment | null;
    state: RequestState;
    priority: number;
    receiptDue: boolean;
    createdAt: Date;
    /** When this request last lost its place, because a call for it alone had failed. */
    turnedAwayAt: Date | null;
  };
  claims: { key: string; protocolNumber: string; expiresAt: Date | null; heldWhenDone: boolean };
}
