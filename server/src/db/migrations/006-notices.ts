export const notices = /* sql */ `
  create table notices (
    id bigint generated always as identity primary key,
    topic text collate "C" not null,
    key text collate "C" not null,
    facts jsonb not null,
    created_at timestamptz not null,
    unique (topic, key)
  );
  create index on notices (topic, id);
  create index on notices using brin (created_at);

  create table device_tokens (
    session_id uuid primary key references sessions on delete cascade,
    user_id uuid not null,
    token text not null,
    platform text not null,
    language text not null,
    regional_outage boolean not null,
    overdue_reminder boolean not null,
    protocol_updates boolean not null,
    first_cursor bigint not null,
    seen_at timestamptz not null
  );
  create index on device_tokens (seen_at);

  create table shutdown_follows (
    user_id uuid not null references users on delete cascade,
    shutdown_id text collate "C" not null references shutdowns on delete cascade,
    followed_at timestamptz not null,
    primary key (user_id, shutdown_id)
  );
  create index on shutdown_follows (shutdown_id);

  -- Apart from the notices, since a bill may stay unpaid for longer than they are kept.
  create table reminded_bills (
    bill_id text collate "C" primary key references bills on delete cascade
  );
  create index bills_unpaid_by_due_date on bills (due_date, id) where not paid;

  create table affected_units (
    shutdown_id text collate "C" not null,
    unit_id text collate "C" not null,
    primary key (shutdown_id, unit_id)
  );

  create table alert_opt_outs (
    user_id uuid not null references users on delete cascade,
    lane text not null,
    primary key (user_id, lane)
  );

  create table alert_lanes (
    name text primary key,
    notice_id bigint not null default 1,
    unit_id text not null default '',
    busy_until timestamptz not null default 'epoch'
  );
  insert into alert_lanes (name)
    values ('outageSms'), ('outageEmail'), ('overdueSms'), ('overdueEmail');

  -- Whatever changes who may hear a topic tells every server copy, whichever code made the change.
  create function tell_user_changed() returns trigger language plpgsql as $$ begin
    perform pg_notify('audience_changed', 'user/' || coalesce(new.user_id, old.user_id));
    return null;
  end $$;
  create trigger audience_changed after insert or update or delete on unit_links
    for each row execute function tell_user_changed();
  create trigger audience_changed after insert or delete on shutdown_follows
    for each row execute function tell_user_changed();
  create trigger device_removed after delete on device_tokens
    for each row execute function tell_user_changed();
  create trigger device_changed after update on device_tokens
    for each row when (
      (old.language, old.regional_outage, old.overdue_reminder, old.protocol_updates) <>
      (new.language, new.regional_outage, new.overdue_reminder, new.protocol_updates))
    execute function tell_user_changed();

  create function tell_unit_changed() returns trigger language plpgsql as $$ begin
    perform pg_notify('audience_changed', 'unit/' || old.id || '/' || old.contract_id);
    return null;
  end $$;
  create trigger audience_changed after update on units
    for each row when (
      (old.contract_id, old.municipality_id, old.record->'shutdownIds') <>
      (new.contract_id, new.municipality_id, new.record->'shutdownIds'))
    execute function tell_unit_changed();
`;
