import { deleteAccount, exportData } from '@minha-luz/core/api/privacy';
import { HOUR_MS } from '@minha-luz/core/time/days';

import { createProcessorGate } from '../../access/gate';
import { type RateLimit, spendAttempt } from '../../access/rate-limit';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { requireRecentProof } from '../accounts/recent-proof';
import { readUser } from '../accounts/users';
import { collectData } from './collect-data';
import { eraseAccount, forgetAccountsWithoutProtocols } from './erase-account';

const EXPORTS: RateLimit = { name: 'export', max: 10, windowMs: HOUR_MS };

export function registerPrivacy(api: Api, ctx: Context): void {
  const exportGate = createProcessorGate();

  api.handle(exportData, async ({ caller }) => {
    await spendAttempt(ctx, EXPORTS, caller.userId);
    return exportGate(async () => {
      const data = await collectData(ctx.db, await readUser(ctx.db, caller));
      const file = { controller: ctx.profile.legalName, exportedAt: ctx.now(), ...data };
      return Buffer.from(JSON.stringify(file, null, 2));
    });
  });

  api.handle(deleteAccount, async ({ caller }) => {
    await requireRecentProof(ctx, caller);
    await eraseAccount(ctx, caller);
  });

  ctx.background.schedule('forget-deleted-accounts', '40 * * * *', () =>
    forgetAccountsWithoutProtocols(ctx),
  );
}
