export const accounts = /* sql */ `
  create table users (
    id uuid primary key default gen_random_uuid(),
    auth_id uuid not null unique default gen_random_uuid(),
    email text unique,
    tax_id text not null,
    password_hash text,
    mobile text unique,
    unconfirmed_mobile text,
    landline text,
    created_at timestamptz not null
  );

  -- The spare room lets last_used_at change in place, without touching an index.
  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    device_name text,
    created_at timestamptz not null,
    last_used_at timestamptz not null,
    proved_at timestamptz
  ) with (fillfactor = 85);
  create index on sessions (user_id);

  create unlogged table rate_limits (
    key text collate "C" primary key,
    count integer not null,
    resets_at timestamptz not null
  );
`;
