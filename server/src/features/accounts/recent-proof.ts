import { proofRequired } from '@minha-luz/core/api/sessions';
import { addMs, MINUTE_MS } from '@minha-luz/core/time/days';

import type { Caller } from '../../access/sessions';
import type { Basics } from '../../context';

const RECENT_MS = 15 * MINUTE_MS;

/** Keeps whoever picks up an unlocked phone from taking the account over, or deleting it. */
export async function requireRecentProof({ db, now }: Basics, caller: Caller): Promise<void> {
  const session = await db
    .selectFrom('sessions')
    .select('provedAt')
    .where('id', '=', caller.sessionId)
    .executeTakeFirst();
  if (addMs(session?.provedAt ?? caller.signedInAt, RECENT_MS) <= now()) throw proofRequired();
}
