import { reportOutage, reportUnlinkedOutage } from '@minha-luz/core/api/outages';
import { addMs, HOUR_MS } from '@minha-luz/core/time/days';

import { type RateLimit, spendAttempt } from '../../access/rate-limit';
import type { Context } from '../../context';
import type { Reaction } from '../../copy/reactions';
import { anyOf } from '../../db/database';
import type { Api } from '../../http/api';
import { claimKey } from '../../requests/claims';
import type { NewRequest } from '../../requests/commit-request';

const OUTAGE_CLAIM = 'outage';
const SAME_OUTAGE_MS = 4 * HOUR_MS;

const UNLINKED_REPORTS: RateLimit = { name: 'unlinked-report', max: 30, windowMs: 6 * HOUR_MS };

/** Once power is back, the next report is a new outage. */
const endRestoredOutages: Reaction = async (trx, { units }) => {
  const keys = units.flatMap(({ before, after }) =>
    before?.supplyStatus === 'outage' && after?.supplyStatus !== 'outage'
      ? claimKey(before, OUTAGE_CLAIM)
      : [],
  );
  if (keys.length === 0) return;
  // Locked in the order in which reports lock them, so that the two cannot deadlock.
  const held = trx.selectFrom('claims').select('key').where('key', '=', anyOf(keys));
  await trx.deleteFrom('claims').where('key', 'in', held.orderBy('key').forUpdate()).execute();
};

export function registerOutages(api: Api, ctx: Context): void {
  const joining = (name: string): Pick<NewRequest, 'type' | 'state' | 'joins' | 'claim'> => ({
    type: 'outage',
    state: 'queued',
    joins: true,
    claim: { name, expiresAt: addMs(ctx.now(), SAME_OUTAGE_MS) },
  });

  ctx.copy.onChanges(endRestoredOutages);

  api.handleInOneStatement(reportOutage, ({ claims, params, body }) =>
    ctx.commitRequest({
      claims,
      body,
      unitId: params.id,
      details: { type: 'outage', kind: body.kind, note: body.note, shutdownId: body.shutdownId },
      ...joining(OUTAGE_CLAIM),
    }),
  );

  api.handle(reportUnlinkedOutage, async ({ caller, body }) => {
    const { kind, note, unitId: unitNumber, taxId } = body;
    await spendAttempt(ctx, UNLINKED_REPORTS, caller.userId);
    return ctx.commitRequest({
      ...joining(`${OUTAGE_CLAIM}/${unitNumber}/${taxId}`),
      claims: caller.claims,
      body,
      unitId: null,
      details: { type: 'outage', kind, note, unverified: { unitNumber, taxId } },
    });
  });
}
