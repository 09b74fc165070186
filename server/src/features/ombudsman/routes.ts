import { writeToOmbudsman } from '@minha-luz/core/api/ombudsman';
import { ombudsmanDeadline } from '@minha-luz/core/rules/deadlines';
import { DAY_MS } from '@minha-luz/core/time/days';

import { type RateLimit, spendAttempt } from '../../access/rate-limit';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { tellUtility } from '../../requests/ask-utility';

const LETTERS: RateLimit = { name: 'ombudsman', max: 50, windowMs: DAY_MS };

export function registerOmbudsman(api: Api, ctx: Context): void {
  api.handle(writeToOmbudsman, ({ caller, body }) =>
    tellUtility(ctx, caller, { type: 'ombudsman', unitId: null, body }, async () => {
      await spendAttempt(ctx, LETTERS, caller.userId);
      const { kind, subject, text, priorProtocol } = body;
      return {
        details: { type: 'ombudsman', kind, subject, text, priorProtocol },
        deadline: ombudsmanDeadline(ctx.today(), ctx.profile),
      };
    }),
  );
}
