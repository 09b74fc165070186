// These tables have no foreign keys. One statement writes all three, their rows are never deleted
// (art. 401), and each key would add a lookup and a row lock to every report in a storm.
export const requests = /* sql */ `
  create sequence protocol_numbers;

  create table protocols (
    number text collate "C" primary key,
    type text not null,
    unit_id text collate "C",
    contract_id text collate "C",
    status text not null default 'open',
    version bigint not null default -1,
    events jsonb not null default '[]',
    created_at timestamptz not null,
    deadline timestamptz
  );

  create table requests (
    user_id uuid not null,
    request_id uuid not null,
    fingerprint text not null,
    protocol_number text collate "C" not null,
    repeated boolean not null,
    details jsonb not null,
    attachment jsonb,
    state text not null,
    priority smallint not null,
    receipt_due boolean not null,
    created_at timestamptz not null,
    turned_away_at timestamptz,
    primary key (user_id, request_id)
  );
  create index on requests (protocol_number);
  create index requests_queued on requests (priority, created_at) where state = 'queued';
  create index requests_turned_away on requests (turned_away_at)
    where state = 'queued' and turned_away_at is not null;
  create index requests_pending on requests (created_at) where state = 'pending';
  create index requests_receipt_due on requests (created_at) where receipt_due;

  create table claims (
    key text collate "C" primary key,
    protocol_number text collate "C" not null,
    expires_at timestamptz,
    held_when_done boolean not null
  );
  create index on claims (protocol_number);
`;
