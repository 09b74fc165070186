import { ALL_TOGGLES_ON, type listNotices } from '@minha-luz/core/api/notices';
import type { ParsedInput, RouteOutput } from '@minha-luz/core/http/route';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { type Interests, interestsOf, messagesFor, subscriptionOf } from './audience';
import { type Notice, topicOf } from './notice';

const PAGE_SIZE = 30;

/** A page of a user's past notices. Of those about other streets, only the newest is listed. */
export async function readHistory(
  { db, pool, profile }: Context,
  userId: string,
  { cursor, language }: ParsedInput<typeof listNotices>['query'],
): Promise<RouteOutput<typeof listNotices>> {
  const found = await pool.query<Interests>(`select ${interestsOf('$1::uuid')}`, [userId]);
  const [interests] = found.rows as [Interests];
  const subscription = subscriptionOf(interests, { ...ALL_TOGGLES_ON, language });

  const { rows } = await sql<Notice>`
    select past.* from unnest(${[...subscription.topics.keys()]}::text[]) as wanted (topic)
    cross join lateral (
      select * from notices
      where topic = wanted.topic and id < ${cursor ?? Number.MAX_SAFE_INTEGER}
        and id >= case when starts_with(wanted.topic, ${topicOf.municipality('')})
          then (select max(id) from notices where topic = wanted.topic) else 0 end
      order by id desc limit ${PAGE_SIZE + 1}
    ) past
    order by id desc limit ${PAGE_SIZE + 1}`.execute(db);

  const page = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? page.at(-1) : undefined;
  return { messages: messagesFor(profile, subscription, page), cursor: last ? `${last.id}` : null };
}
