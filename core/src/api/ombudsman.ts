import * as v from 'valibot';

import { ProtocolNumber } from '../formats/ids';
import { blankOr } from '../formats/text';
import { defineRoute } from '../http/route';
import { OmbudsmanLetter } from '../utility/requests';
import { Receipt, RequestId, requestIdReused } from './protocols';
import { rateLimited } from './refusals';

export const OmbudsmanRequest = v.object({
  ...OmbudsmanLetter.entries,
  /** It may have been given by phone or at a counter, so it need not be one of ours. */
  priorProtocol: v.optional(blankOr(ProtocolNumber), null),
});

export const writeToOmbudsman = defineRoute({
  method: 'POST',
  path: '/ombudsman-requests',
  summary: 'Write to the ombudsman. It needs no linked unit',
  body: v.object({ requestId: RequestId, ...OmbudsmanRequest.entries }),
  response: Receipt,
  refusals: [requestIdReused, rateLimited],
});
