import { resetPassword, setPassword } from '@minha-luz/core/api/accounts';

import { forgetAttempts, spendAttempt } from '../../access/rate-limit';
import type { Api } from '../../http/api';
import { type Entrance, openSession } from './entrance';
import { ownPasswordCounters, PASSWORD_CHANGES } from './limits';
import { networkOf } from '../../access/network';
import { requireRecentProof } from './recent-proof';
import { securityMail } from './security-mail';
import { endSessionsExcept } from './session-routes';
import { redeemSignInCode } from './sign-in';
import { lockUser } from './users';

/** Whoever else knew the old password is signed out with it. */
async function replacePassword(
  { db, profile, queueMail }: Entrance,
  owner: { userId: string; sessionId: string | null },
  passwordHash: string,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const { id, email } = await lockUser(trx, owner);
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', id).execute();
    await endSessionsExcept(trx, owner);
    const text = `Sua senha do ${profile.app.name} foi alterada, e os outros aparelhos foram desconectados.`;
    await queueMail(
      trx,
      securityMail(profile, { to: email, subject: 'Sua senha foi alterada', text }),
    );
  });
}

export function registerPasswords(api: Api, ctx: Entrance): void {
  api.handle(setPassword, async ({ caller, body }) => {
    await requireRecentProof(ctx, caller);
    await spendAttempt(ctx, PASSWORD_CHANGES, caller.sessionId);
    await replacePassword(ctx, caller, await ctx.passwords.hash(body.password));
  });

  api.handle(resetPassword, async ({ body: { email, code, password, deviceName }, request }) => {
    // First, so that a server too busy to hash leaves the code unused.
    const passwordHash = await ctx.passwords.hash(password);
    const user = await redeemSignInCode(ctx, { email }, code);
    await replacePassword(ctx, { userId: user.id, sessionId: null }, passwordHash);
    await forgetAttempts(ctx, ownPasswordCounters(email, networkOf(request)));
    return openSession(ctx, { user: { ...user, passwordHash }, newAccount: false }, deviceName);
  });
}
