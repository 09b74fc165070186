import * as v from 'valibot';

import { ProtocolNumber, RecordId, Uuid } from '../formats/ids';
import { defineRefusal } from '../http/refusal';
import { defineRoute } from '../http/route';
import { Instant } from '../time/days';
import { ProtocolEvent, ProtocolStatus } from '../utility/records';
import { RequestDetails, RequestType } from '../utility/requests';
import { notFound, utilityUnavailable } from './refusals';

/** Chosen by the client, and kept for every retry of one submission. */
export const RequestId = Uuid;

/** The answer to every request that makes a protocol. */
export const Receipt = v.object({
  protocol: v.object({ number: ProtocolNumber, deadline: v.nullable(Instant) }),
  /** The request was added to a protocol that was open already. */
  repeated: v.boolean(),
});
export type Receipt = v.InferOutput<typeof Receipt>;

export const requestIdReused = defineRefusal(
  'request_id_reused',
  409,
  'This request id was used with different input',
);

export const requestInProgress = defineRefusal(
  'request_in_progress',
  409,
  'Another such request stands for this unit',
  { protocolNumber: v.string() },
);

export const refusedByUtility = defineRefusal('refused_by_utility', 422, 'The utility said no', {
  protocolNumber: v.string(),
  reason: v.nullable(v.string()),
});

export const requestLost = defineRefusal(
  'request_lost',
  410,
  'The request never reached the utility and was withdrawn; send it under a new id',
);

/** What any request that the utility decides may be refused with. */
export const decisionRefusals = [
  notFound,
  requestIdReused,
  requestInProgress,
  refusedByUtility,
  requestLost,
  utilityUnavailable,
] as const;

/** Whether the utility has taken a request yet. It may refuse a repeat and keep the protocol open. */
export const Delivery = v.picklist(['waiting', 'delivered', 'refused', 'lost']);
export type Delivery = v.InferOutput<typeof Delivery>;

export const Protocol = v.object({
  number: ProtocolNumber,
  type: RequestType,
  unitId: v.nullable(RecordId),
  status: ProtocolStatus,
  createdAt: Instant,
  deadline: v.nullable(Instant),
  /** The agent's changes, oldest first. A note holds the written answer or the reason. */
  events: v.array(ProtocolEvent),
  /** The caller's own requests, oldest first. An outage's protocol may hold other people's too. */
  requests: v.array(v.object({ createdAt: Instant, delivery: Delivery, details: RequestDetails })),
});
export type Protocol = v.InferOutput<typeof Protocol>;

export const listProtocols = defineRoute({
  method: 'GET',
  path: '/protocols',
  summary: "The caller's protocols, newest first",
  query: v.object({
    type: v.optional(RequestType),
    stage: v.optional(v.picklist(['open', 'closed'])),
    cursor: v.optional(ProtocolNumber),
  }),
  response: v.object({ protocols: v.array(Protocol), cursor: v.nullable(ProtocolNumber) }),
});

export const getProtocol = defineRoute({
  method: 'GET',
  path: '/protocols/:number',
  summary: "One of the caller's protocols",
  params: v.object({ number: ProtocolNumber }),
  response: Protocol,
  refusals: [notFound],
});
