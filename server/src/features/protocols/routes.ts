import { getProtocol, listProtocols } from '@minha-luz/core/api/protocols';

import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { receiptMailer } from './mail-receipts';
import { createReadProtocol, findProtocols } from './queries';

const PAGE_SIZE = 20;

export function registerProtocols(api: Api, ctx: Context): void {
  const readProtocol = createReadProtocol(ctx);

  ctx.background.loop(receiptMailer(ctx));

  api.handle(listProtocols, async ({ caller, query }) => {
    const found = await findProtocols(ctx.db, caller.userId, { ...query, limit: PAGE_SIZE + 1 });
    const protocols = found.slice(0, PAGE_SIZE);
    const last = found.length > PAGE_SIZE ? protocols.at(-1) : undefined;
    return { protocols, cursor: last?.number ?? null };
  });

  api.handleInOneStatement(getProtocol, ({ claims, params }) =>
    readProtocol(claims, params.number),
  );
}
