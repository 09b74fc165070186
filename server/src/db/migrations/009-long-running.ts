export const longRunning = /* sql */ `
  drop index requests_turned_away;
  create index requests_turned_away on requests (priority, turned_away_at)
    where state = 'queued' and turned_away_at is not null;

  -- A follow outlives its shutdown's row, which a resync may take away and bring back.
  alter table shutdown_follows drop constraint shutdown_follows_shutdown_id_fkey;

  create table spent_protocol_ranges (first bigint not null, last bigint not null);

  -- For an account's daily limit. An outage's first report, the bulk of a storm, adds no entry.
  create index requests_counted on requests (user_id, created_at)
    where repeated or details->>'type' <> 'outage';

  alter table removals add removed_at timestamptz not null default now();
  create index on removals (removed_at);
`;
