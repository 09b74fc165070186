import type { Basics } from '../../context';
import { coalesce } from '../../db/coalesce';
import type { Notice } from './notice';
import { stillMatters } from './queries';

/** Older ones are left to the app's list. */
const MAX_MISSED_PER_TOPIC = 20;

const MISSED = /* sql */ `
  select missed.* from unnest((select $2::text[]), (select $3::bigint[])) as wanted (topic, after)
  cross join lateral (
    select id, topic, key, facts, created_at as "createdAt" from notices
    where topic = wanted.topic and id > wanted.after and ${stillMatters('$1::timestamptz')}
    order by id desc limit ${MAX_MISSED_PER_TOPIC}
  ) missed`;

/** The notices on these topics whose ids are above `after`, and no higher than `through`. */
interface Gap {
  topics: string[];
  after: number;
  through: number;
}

/**
 * Gives the reader of what still matters in a gap, oldest first. In a storm a whole city has missed
 * the same notices, so a topic is read once for all who are asking.
 */
export function createReadMissed({ pool, now }: Basics): (gap: Gap) => Promise<Notice[]> {
  const read = coalesce(async (gaps: Gap[]) => {
    const earliest = new Map<string, number>();
    for (const { topics, after } of gaps.toSorted((a, b) => b.after - a.after)) {
      for (const topic of topics) earliest.set(topic, after);
    }
    const values = [now(), [...earliest.keys()], [...earliest.values()]];
    const { rows } = await pool.query<Notice>({ name: 'missed-notices', text: MISSED, values });

    const onTopic = new Map<string, Notice[]>(rows.map(({ topic }) => [topic, []]));
    for (const notice of rows) onTopic.get(notice.topic)?.push(notice);
    return gaps.map(({ topics, after, through }) =>
      topics
        .flatMap((topic) => onTopic.get(topic) ?? [])
        .filter(({ id }) => id > after && id <= through)
        .sort((a, b) => a.id - b.id),
    );
  });

  return async (gap) => (gap.after < gap.through && (await read(gap))) || [];
}
