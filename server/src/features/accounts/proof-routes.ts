import { notFound } from '@minha-luz/core/api/refusals';
import { proveIdentity, requestProofCode } from '@minha-luz/core/api/sessions';

import { type CodeScope, redeemCode } from '../../access/one-time-codes';
import { sendCode } from '../../access/send-code';
import type { Caller } from '../../access/sessions';
import type { Api } from '../../http/api';
import type { Entrance } from './entrance';
import { WRONG_PROOFS } from './limits';
import { readUser } from './users';

function scopeOf({ sessionId }: Caller): CodeScope {
  return { purpose: 'proof', subject: sessionId };
}

export function registerProofs(api: Api, ctx: Entrance): void {
  const { db, passwords } = ctx;

  api.handle(requestProofCode, async ({ caller, body }) => {
    const { email, mobile } = await readUser(db, caller);
    const to = body.by === 'email' ? { email } : mobile && { mobile };
    if (!to) throw notFound();
    await sendCode(ctx, { ...scopeOf(caller), to, action: 'confirmar sua identidade' });
  });

  api.handle(proveIdentity, async ({ caller, body }) => {
    const { sessionId } = caller;
    if ('code' in body) await redeemCode(ctx, scopeOf(caller), body.code);
    else
      await passwords.check(() => readUser(db, caller), body.password, [[WRONG_PROOFS, sessionId]]);
    await db
      .updateTable('sessions')
      .set({ provedAt: ctx.now() })
      .where('id', '=', sessionId)
      .execute();
  });
}
