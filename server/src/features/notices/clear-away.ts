import { addMs, DAY_MS } from '@minha-luz/core/time/days';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { FOLLOWABLE } from './follows';

const NOTICE_DAYS = 30;
const UNSEEN_DEVICE_DAYS = 60;

export async function clearAwayOldNotices({ db, now }: Context): Promise<void> {
  const daysAgo = (days: number): Date => addMs(now(), -days * DAY_MS);
  const unfinished = db.selectFrom('shutdowns').select('id').where('status', 'in', FOLLOWABLE);

  await db.deleteFrom('notices').where('createdAt', '<', daysAgo(NOTICE_DAYS)).execute();
  await db.deleteFrom('deviceTokens').where('seenAt', '<', daysAgo(UNSEEN_DEVICE_DAYS)).execute();
  await db
    .deleteFrom('shutdownFollows')
    .where('followedAt', '<', daysAgo(NOTICE_DAYS))
    .where('shutdownId', 'not in', unfinished)
    .execute();
  await sql`
    delete from affected_units where not exists (select from units where id = unit_id)`.execute(db);
}
