import { confirmAccount, createAccount, getAccount } from '@minha-luz/core/api/accounts';
import { requestSignInCode, signIn } from '@minha-luz/core/api/sessions';

import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { scheduleClearing } from './clear-expired';
import { createEntrance, openSession } from './entrance';
import { networkOf } from '../../access/network';
import { registerPasswords } from './password-routes';
import { registerProofs } from './proof-routes';
import { registerSessions } from './session-routes';
import { admit, sendSignInCode } from './sign-in';
import { finishSignUp, prepareAccount, startSignUp } from './sign-up';
import { readUser } from './users';

export async function registerAccounts(api: Api, context: Context): Promise<void> {
  const ctx = await createEntrance(context);

  api.handle(createAccount, ({ body, request }) => startSignUp(ctx, body, networkOf(request)));

  api.handle(confirmAccount, async ({ body }) => {
    const admitted = await finishSignUp(ctx, body, await prepareAccount(ctx, body));
    return openSession(ctx, admitted, body.deviceName);
  });

  api.handle(requestSignInCode, ({ body, request }) =>
    sendSignInCode(ctx, body, networkOf(request)),
  );

  api.handle(signIn, async ({ body, request }) =>
    openSession(ctx, await admit(ctx, body, networkOf(request)), body.deviceName),
  );

  api.handle(getAccount, async ({ caller }) => {
    const { email, taxId, mobile, passwordHash } = await readUser(ctx.db, caller);
    return { email, taxId, mobile, hasPassword: passwordHash !== null };
  });

  registerPasswords(api, ctx);
  registerProofs(api, ctx);
  registerSessions(api, ctx);
  scheduleClearing(ctx);
}
