import { reportOutage, reportUnlinkedOutage } from '@minha-luz/core/api/outages';
import { addMs, HOUR_MS } from '@minha-luz/core/time/days';

import { type RateLimit, spendAttempt } from '../../access/rate-limit';
import { findAccess } from '../../access/units';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { Api } from '../../http/api';
import { SHED_LAST } from '../../http/shed-load';
import { OUTAGE_CLAIM } from '../../requests/claims';
import type { NewRequest } from '../../requests/commit-request';
import { claimByNumber } from './by-number';

const SAME_OUTAGE_MS = 4 * HOUR_MS;

const UNLINKED_REPORTS: RateLimit = { name: 'unlinked-report', max: 30, windowMs: 6 * HOUR_MS };

async function isRetry(db: Db, userId: string, requestId: string): Promise<boolean> {
  const earlier = await db
    .selectFrom('requests')
    .select('requestId')
    .where((where) => where.and({ userId, requestId }))
    .executeTakeFirst();
  return earlier !== undefined;
}

export function registerOutages(api: Api, ctx: Context): void {
  const joining = (name: string): Pick<NewRequest, 'type' | 'state' | 'joins' | 'claim'> => ({
    type: 'outage',
    state: 'queued',
    joins: true,
    claim: { name, expiresAt: addMs(ctx.now(), SAME_OUTAGE_MS) },
  });

  api.handleInOneStatement(
    reportOutage,
    ({ claims, params, body }) =>
      ctx.commitRequest({
        claims,
        body,
        unitId: params.id,
        details: { type: 'outage', kind: body.kind, note: body.note, shutdownId: body.shutdownId },
        ...joining(OUTAGE_CLAIM),
      }),
    SHED_LAST,
  );

  api.handle(
    reportUnlinkedOutage,
    async ({ caller, body }) => {
      const { kind, note, unitId: unitNumber, taxId } = body;
      if (!(await isRetry(ctx.db, caller.userId, body.requestId))) {
        await spendAttempt(ctx, UNLINKED_REPORTS, caller.userId);
      }
      const linked = await findAccess(ctx.db, caller.userId, unitNumber);
      return ctx.commitRequest({
        ...joining(linked ? OUTAGE_CLAIM : claimByNumber(body)),
        claims: caller.claims,
        body,
        unitId: null,
        recognisedUnitId: linked?.unitId,
        details: {
          type: 'outage',
          kind,
          note,
          unverified: linked ? undefined : { unitNumber, taxId },
        },
      });
    },
    SHED_LAST,
  );
}
