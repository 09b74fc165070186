import { changeDueDay, getDueDayTerms } from '@minha-luz/core/api/due-day';
import { dueDayRefusal, nextChangeDateAfter } from '@minha-luz/core/rules/due-day';
import { instantOf } from '@minha-luz/core/time/wall-clock';

import { requireUnit } from '../../access/units';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { askUtility } from '../../requests/ask-utility';
import { claimHolder } from '../../requests/claims';

const DUE_DAY_CLAIM = 'due-day';

export function registerDueDay(api: Api, ctx: Context): void {
  const { db, profile } = ctx;

  api.handle(getDueDayTerms, async ({ caller, params }) => {
    const { unit } = await requireUnit(db, caller, params.id, 'holder');
    return {
      dueDay: unit.dueDay,
      dueDayChangeDate: unit.dueDayChangeDate,
      dueDays: profile.dueDays,
      protocolNumber: await claimHolder(db, unit, DUE_DAY_CLAIM, ctx.now()),
      outdatedSince: await ctx.copy.outdatedSince(),
    };
  });

  api.handle(changeDueDay, async ({ caller, params, body }) => {
    const { unit } = await requireUnit(db, caller, params.id, 'holder');
    return askUtility(ctx, caller, { type: 'dueDate', unitId: unit.id, body }, () => {
      const today = ctx.today();
      const refusal = dueDayRefusal(unit, body.dueDay, profile.dueDays, today);
      if (refusal) throw refusal;

      const day = nextChangeDateAfter(today);
      const expiresAt = instantOf({ day, time: '00:00' }, profile.timeZone);
      return {
        details: { type: 'dueDate', dueDay: body.dueDay },
        claim: { name: DUE_DAY_CLAIM, expiresAt, heldWhenDone: true },
      };
    });
  });
}
