import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { Call } from '@minha-luz/core/http/client';
import type { Profile } from '@minha-luz/core/profile';
import {
  cursorExpired,
  noOfficialPdf,
  unitNotMatched,
  utilityContract,
} from '@minha-luz/core/utility/contract';
import { fetch } from 'undici';

import { recordsOf } from '../../copy/store-changes';
import type { UtilityAddress } from '../../gateways/utility';
import { type Checks, insist, insistOnRefusal, validChanges } from './check';

const { matchUnit, readBillPdf, readChanges, readProtocols, readShutdowns, readUnits } =
  utilityContract;

export const UNKNOWN_NUMBER = '999999999999999';
/** Valid in form. Its root of letters is far beyond any that has been issued. */
export const UNKNOWN_TAX_ID = 'ZZZZZZZZZZZZ62';

async function checkWrongKey({ url, timeoutMs = 10_000 }: UtilityAddress): Promise<void> {
  const response = await fetch(url + readChanges.path, {
    headers: { authorization: `Bearer ${randomUUID()}` },
    redirect: 'manual',
    signal: AbortSignal.timeout(timeoutMs),
  });
  await response.body?.cancel();
  insist([401, 403].includes(response.status), `It answered ${response.status}, not 401 or 403`);
}

async function checkFeed(call: Call, from: string | undefined): Promise<void> {
  const query = { cursor: from ?? (await call(readChanges, { query: {} })).cursor };
  const page = await call(readChanges, { query });
  const { length } = validChanges(page.changes);
  insist(length <= 1000, `A page has ${length} changes`);
  insist(page.cursor !== query.cursor || !(page.more || length), 'The cursor did not advance');

  const again = await call(readChanges, { query });
  insist(
    isDeepStrictEqual(again.changes.slice(0, length), page.changes),
    'Reading from the same cursor again gave other changes',
  );
}

async function checkShutdowns(call: Call, { municipalities }: Profile): Promise<void> {
  const served = new Set(municipalities.map(({ id }) => id));
  const cursors = new Set<string | undefined>();
  let cursor: string | undefined;
  do {
    insist(!cursors.has(cursor), 'The pages never end: a cursor came twice');
    cursors.add(cursor);
    const page = await call(readShutdowns, { query: { cursor } });
    const shutdowns = recordsOf(validChanges(page.changes, 'shutdown'), 'shutdown');
    for (const { id, municipalityId } of shutdowns) {
      insist(served.has(municipalityId), `${id} is in ${municipalityId}, which the profile lacks`);
    }
    cursor = page.cursor ?? undefined;
  } while (cursor);
}

async function insistOnNothing(answer: Promise<{ changes: unknown[] }>): Promise<void> {
  const { length } = (await answer).changes;
  insist(length === 0, `It gave ${length} changes, where there should be none`);
}

/** What can be tried without knowing any customer, and changes nothing. */
export function readChecks(
  call: Call,
  address: UtilityAddress,
  profile: Profile,
  feedCursor: string | undefined,
): Checks {
  const query = { ids: UNKNOWN_NUMBER };
  const body = { unitNumber: UNKNOWN_NUMBER, taxId: UNKNOWN_TAX_ID };
  return {
    'A wrong API key is refused': () => checkWrongKey(address),
    'GET /changes with no cursor gives only the newest cursor': () =>
      insistOnNothing(call(readChanges, { query: {} })),
    'GET /changes gives valid changes, and the same ones twice': () => checkFeed(call, feedCursor),
    'GET /changes refuses a cursor that it cannot follow': () =>
      insistOnRefusal(call(readChanges, { query: { cursor: randomUUID() } }), cursorExpired),
    'GET /shutdowns gives valid shutdowns, to the last page': () => checkShutdowns(call, profile),
    'GET /units leaves out an unknown unit': () => insistOnNothing(call(readUnits, { query })),
    'GET /protocols leaves out an unknown protocol': () =>
      insistOnNothing(call(readProtocols, { query })),
    'GET /bills/{id}/pdf refuses an unknown bill': () =>
      insistOnRefusal(call(readBillPdf, { params: { id: UNKNOWN_NUMBER } }), noOfficialPdf),
    'POST /unit-matches refuses an unknown unit': () =>
      insistOnRefusal(call(matchUnit, { body }), unitNotMatched),
  };
}
