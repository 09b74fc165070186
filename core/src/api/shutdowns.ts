import * as v from 'valibot';

import { MunicipalityId, ProtocolNumber, RecordId } from '../formats/ids';
import { Count } from '../formats/numbers';
import { defineRoute } from '../http/route';
import { Shutdown } from '../utility/records';
import { OutdatedSince } from './home';
import { notFound } from './refusals';

export const MAX_MUNICIPALITIES_LISTED = 100;

/** One code, or several with commas. */
const MunicipalityIds = v.pipe(
  v.string(),
  v.transform((codes) => codes.split(',')),
  v.maxLength(MAX_MUNICIPALITIES_LISTED),
  v.array(MunicipalityId),
);

/** A place in the list: the status's rank, the position within it, and the id. */
export const ShutdownCursor = v.pipe(v.string(), v.regex(/^\d~-?\d{1,15}~[\w.-]{1,64}$/));

export const listShutdowns = defineRoute({
  method: 'GET',
  path: '/shutdowns',
  summary: 'Active shutdowns, newest first; then planned ones; then those over in the last day',
  public: true,
  query: v.object({
    municipalityId: v.optional(MunicipalityIds),
    kind: v.optional(Shutdown.entries.kind),
    cursor: v.optional(ShutdownCursor),
  }),
  response: v.object({
    shutdowns: v.array(Shutdown),
    cursor: v.nullable(ShutdownCursor),
    outdatedSince: OutdatedSince,
  }),
});
export type ShutdownPage = v.InferOutput<typeof listShutdowns.response>;

export const getShutdown = defineRoute({
  method: 'GET',
  path: '/shutdowns/:id',
  summary: 'One shutdown',
  public: true,
  params: v.object({ id: RecordId }),
  response: v.object({ shutdown: Shutdown, outdatedSince: OutdatedSince }),
  refusals: [notFound],
});

const MunicipalityTotal = v.object({
  municipalityId: MunicipalityId,
  shutdowns: Count,
  /** How many of those are emergencies. */
  emergencies: Count,
  unitsOut: Count,
});
export type MunicipalityTotal = v.InferOutput<typeof MunicipalityTotal>;

export const getShutdownTotals = defineRoute({
  method: 'GET',
  path: '/shutdown-totals',
  summary: 'Each municipality that has active shutdowns, from the most units without power',
  public: true,
  response: v.object({ totals: v.array(MunicipalityTotal), outdatedSince: OutdatedSince }),
});

const UnitShutdown = v.object({
  shutdown: Shutdown,
  /** Which of the caller's units it affects. */
  unitIds: v.array(RecordId),
  /** The caller's latest report of it. */
  protocolNumber: v.nullable(ProtocolNumber),
});
export type UnitShutdown = v.InferOutput<typeof UnitShutdown>;

export const listUnitShutdowns = defineRoute({
  method: 'GET',
  path: '/unit-shutdowns',
  summary: "The first 100 shutdowns, in the list's order, that affect the caller's units",
  response: v.object({ shutdowns: v.array(UnitShutdown) }),
});
