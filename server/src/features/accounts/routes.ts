import { signOut } from '@minha-luz/core/api/sessions';

import type { Context } from '../../context';
import type { Api } from '../../http/api';

export function registerAccounts(api: Api, { db }: Context): void {
  api.handle(signOut, async ({ caller }) => {
    await db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
  });
}
