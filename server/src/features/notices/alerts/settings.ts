import {
  type AlertSettings,
  type AlertSwitches,
  changeAlertSettings,
  getAlertSettings,
} from '@minha-luz/core/api/notices';

import type { Context } from '../../../context';
import type { Api } from '../../../http/api';

async function readAlertSettings({ db, sms }: Context, userId: string): Promise<AlertSettings> {
  const rows = await db
    .selectFrom('users')
    .leftJoin('alertOptOuts', 'userId', 'id')
    .select(['mobile', 'lane'])
    .where('id', '=', userId)
    .execute();
  const switches = { outageSms: true, outageEmail: true, overdueSms: true, overdueEmail: true };
  for (const { lane } of rows) if (lane) switches[lane] = false;

  if (!sms) return { switches, sms: 'not_offered' };
  return { switches, sms: rows[0]?.mobile ? 'ready' : 'no_mobile' };
}

export function registerAlertSettings(api: Api, ctx: Context): void {
  const { db } = ctx;

  api.handle(getAlertSettings, ({ caller }) => readAlertSettings(ctx, caller.userId));

  api.handle(changeAlertSettings, async ({ caller: { userId }, body }) => {
    for (const [lane, on] of Object.entries(body) as [keyof AlertSwitches, boolean][]) {
      const change = on
        ? db.deleteFrom('alertOptOuts').where('userId', '=', userId).where('lane', '=', lane)
        : db
            .insertInto('alertOptOuts')
            .values({ userId, lane })
            .onConflict((conflict) => conflict.doNothing());
      await change.execute();
    }
    return readAlertSettings(ctx, userId);
  });
}
