import { addMs, MINUTE_MS } from '@minha-luz/core/time/days';

import type { Caller } from '../../access/sessions';
import type { Context } from '../../context';
import { securityMail } from '../accounts/security-mail';
import { lockUser } from '../accounts/users';
import { topicOf } from '../notices/notice';

/**
 * Deleting the row takes along all that hangs on it. What is put back is only the tax number,
 * which the protocols' records need (art. 401), as do the requests still on their way.
 */
export async function eraseAccount(
  { db, now, profile, queueMail }: Context,
  caller: Caller,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const { id, taxId, email } = await lockUser(trx, caller);
    await trx.deleteFrom('invitations').where('email', '=', email).execute();
    await trx.deleteFrom('notices').where('topic', '=', topicOf.user(id)).execute();
    await trx.deleteFrom('users').where('id', '=', id).execute();
    await trx.insertInto('users').values({ id, taxId, createdAt: now() }).execute();

    const text = `Seu cadastro no ${profile.app.name} foi excluído. Guardamos apenas os protocolos de atendimento, como exige a ANEEL. O fornecimento de energia e as contas continuam como antes.`;
    await queueMail(
      trx,
      securityMail(profile, { to: email, subject: 'Seu cadastro foi excluído', text }),
    );
  });
}

/** Not done with the deletion itself, when a first report may be just about to commit. */
export async function forgetAccountsWithoutProtocols({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('users')
    .where('email', 'is', null)
    .where('createdAt', '<=', addMs(now(), -MINUTE_MS))
    .where((where) =>
      where.not(
        where.exists(
          where.selectFrom('requests').select('userId').whereRef('userId', '=', 'users.id'),
        ),
      ),
    )
    .execute();
}
