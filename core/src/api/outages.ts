import * as v from 'valibot';

import { RecordId, UnitNumber } from '../formats/ids';
import { TaxId } from '../formats/tax-id';
import { defineRoute } from '../http/route';
import { OutageKind, OutageNote } from '../utility/requests';
import { UnitParams } from './access';
import { Receipt, RequestId, requestIdReused } from './protocols';
import { notFound, rateLimited } from './refusals';

export const OutageReport = v.object({ kind: OutageKind, note: v.optional(OutageNote, '') });

export const UnlinkedOutageReport = v.object({
  ...OutageReport.entries,
  unitId: UnitNumber,
  taxId: TaxId,
});

export const reportOutage = defineRoute({
  method: 'POST',
  path: '/units/:id/outage-reports',
  summary: 'Report an outage. A repeat within four hours joins the open protocol',
  params: UnitParams,
  body: v.object({
    requestId: RequestId,
    ...OutageReport.entries,
    shutdownId: v.optional(RecordId),
  }),
  response: Receipt,
  refusals: [notFound, requestIdReused, rateLimited],
});

export const reportUnlinkedOutage = defineRoute({
  method: 'POST',
  path: '/outage-reports',
  summary: 'Report an outage at a unit that is not linked. The utility checks the numbers later',
  body: v.object({ requestId: RequestId, ...UnlinkedOutageReport.entries }),
  response: Receipt,
  refusals: [requestIdReused, rateLimited],
});
