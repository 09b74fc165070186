import type { Context } from '../../context';

/** What the database says of the whole deployment, so every copy reports the same. */
export const VITALS = {
  feed_lag_seconds: "Time since the copy was last level with the utility's feed",
  set_aside_changes: 'Records that broke the contract in the last 30 days',
  forwarding_backlog: 'Acknowledged requests that the utility does not have yet',
  forwarding_oldest_seconds: 'Age of the oldest request in the forwarding backlog',
  undecided_requests: "Requests that wait for the utility's decision",
  failing_jobs: 'Jobs, such as mail, whose last attempt failed',
  protocol_numbers_left: "Numbers that remain in the profile's protocol range",
};

export type Vital = keyof typeof VITALS;

const READ_VITALS = /* sql */ `
  select
    coalesce(date_part('epoch', $1 - caught_up_at), 'infinity') as feed_lag_seconds,
    (select count(*) from set_aside_changes) as set_aside_changes,
    backlog.count as forwarding_backlog,
    coalesce(date_part('epoch', $1 - backlog.oldest), 0) as forwarding_oldest_seconds,
    (select count(*) from requests where state = 'pending') as undecided_requests,
    (select count(last_error) from graphile_worker.jobs) as failing_jobs,
    max_value - coalesce(last_value, min_value - 1) as protocol_numbers_left
  from feed, pg_sequences,
    (select count(*), min(created_at) as oldest from requests where state = 'queued') backlog
  where sequencename = 'protocol_numbers' and schemaname = current_schema`;

export async function readVitals({
  pool,
  now,
}: Context): Promise<Record<Vital, number> | undefined> {
  return (await pool.query<Record<Vital, number>>(READ_VITALS, [now()])).rows[0];
}
