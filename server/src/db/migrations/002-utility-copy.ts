export const utilityCopy = /* sql */ `
  create table feed (
    only_row boolean primary key default true check (only_row),
    cursor text,
    resync_phase text,
    resync_after text not null default '',
    caught_up_at timestamptz
  );
  insert into feed default values;

  create table watched_units (
    id text collate "C" primary key,
    watched_at timestamptz not null
  );

  create table units (
    id text collate "C" primary key,
    version bigint not null,
    record jsonb not null,
    contract_id text collate "C" not null generated always as (record->>'contractId') stored,
    municipality_id text collate "C" not null generated always as (record->>'municipalityId') stored
  );

  create table bills (
    id text collate "C" primary key,
    version bigint not null,
    record jsonb not null,
    unit_id text collate "C" not null generated always as (record->>'unitId') stored,
    contract_id text collate "C" not null generated always as (record->>'contractId') stored,
    due_date text collate "C" not null generated always as (record->>'dueDate') stored,
    paid boolean not null generated always as (record->>'payment' is not null) stored
  );
  create index on bills (unit_id, due_date);
  create index bills_unpaid on bills (unit_id) where not paid;

  create table shutdowns (
    id text collate "C" primary key,
    version bigint not null,
    record jsonb not null,
    municipality_id text collate "C" not null generated always as (record->>'municipalityId') stored,
    status text not null generated always as (record->>'status') stored,
    -- An active shutdown is not over at any time, whatever end was planned for it.
    over_at text collate "C" not null generated always as (
      case when record->>'status' = 'active' then 'never'
      else coalesce(record->>'end', record->>'start') end
    ) stored
  );
  create index on shutdowns (municipality_id, over_at);
  create index on shutdowns (over_at);
  create index shutdowns_open on shutdowns (status, municipality_id)
    where status in ('active', 'planned');

  create table removals (
    "of" text not null,
    id text collate "C" not null,
    version bigint not null,
    primary key ("of", id)
  );

  create table set_aside_changes (
    id bigint generated always as identity primary key,
    change text not null,
    fault text not null,
    set_aside_at timestamptz not null
  );

  create table unit_links (
    user_id uuid not null references users on delete cascade,
    unit_id text collate "C" not null references units on delete cascade,
    contract_id text collate "C" not null,
    role text not null check (role in ('holder', 'relative')),
    confirmed boolean not null,
    nickname text,
    linked_at timestamptz not null,
    primary key (user_id, unit_id)
  );
  create index on unit_links (unit_id);

  -- A link is to a contract, so it stops holding the moment the unit changes holder.
  create view unit_access as
    select unit_links.*, units.municipality_id, units.record as unit
    from unit_links
    join units on units.id = unit_links.unit_id and units.contract_id = unit_links.contract_id;
`;
