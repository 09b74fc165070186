import { listNotices, pollNotices, registerDevice } from '@minha-luz/core/api/notices';

import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { alertChannels } from './alerts/channels';
import { alertSender } from './alerts/send-alerts';
import { registerAlertSettings } from './alerts/settings';
import { clearAwayOldNotices } from './clear-away';
import { createDevices } from './devices';
import { registerFollows } from './follows';
import { readHistory } from './history';
import { serveSocket } from './live/serve-socket';
import { newestNoticeId, storeNotices } from './queries';
import { indexAffectedUnits } from './raise/affected-units';
import { debtDrafts, remindOfOverdueBills } from './raise/debt-notices';
import { protocolDrafts } from './raise/protocol-notices';
import { announceImminentShutdowns, shutdownDrafts } from './raise/shutdown-notices';

function declareBackgroundWork(ctx: Context): void {
  const { copy, background, now, today } = ctx;

  copy.onChanges(indexAffectedUnits);
  copy.onChanges(async (trx, changed) => {
    const drafts = [
      ...(await shutdownDrafts(trx, changed, now())),
      ...(await debtDrafts(trx, changed, today())),
      ...(await protocolDrafts(trx, changed, now())),
    ];
    await storeNotices(trx, drafts, now());
  });

  background.schedule('announce-shutdowns', '*/5 * * * *', () => announceImminentShutdowns(ctx));
  background.schedule('remind-of-overdue-bills', '2 * * * *', () => remindOfOverdueBills(ctx));
  background.schedule('clear-away-old-notices', '40 6 * * *', () => clearAwayOldNotices(ctx));
  for (const channel of alertChannels(ctx)) background.loop(alertSender(ctx, channel));
}

export function registerNotices(api: Api, ctx: Context): void {
  const devices = createDevices(ctx);

  declareBackgroundWork(ctx);
  serveSocket(api.fastify, ctx, devices);
  registerFollows(api, ctx);
  registerAlertSettings(api, ctx);

  api.handle(registerDevice, ({ caller, body }) => devices.register(caller, body));

  api.handleInOneStatement(pollNotices, async ({ claims, query: { cursor } }) => {
    const device = await devices.find(claims);
    if (device) return { ...(await devices.missedBy(device, cursor)), registered: true };
    await ctx.sessions.identify(claims);
    return { messages: [], cursor: cursor ?? `${await newestNoticeId(ctx.db)}`, registered: false };
  });

  api.handle(listNotices, ({ caller, query }) => readHistory(ctx, caller.userId, query));
}
