export const unitSharing = /* sql */ `
  -- A relative's link hangs on the link of whoever invited them, and so cannot outlive it.
  alter table unit_links
    add invited_by uuid check (invited_by is null or role = 'relative'),
    add foreign key (invited_by, unit_id) references unit_links on delete cascade;

  create table invitations (
    id uuid primary key default gen_random_uuid(),
    unit_id text collate "C" not null,
    invited_by uuid not null,
    email text not null,
    expires_at timestamptz not null,
    unique (unit_id, email),
    foreign key (invited_by, unit_id) references unit_links on delete cascade
  );
  create index on invitations (email, expires_at);
  create index on invitations (expires_at);

  -- These two outlive the link, or unlinking in time would be a way around the holder's undo.
  create table undo_tokens (
    digest text collate "C" primary key,
    user_id uuid not null references users on delete cascade,
    unit_id text collate "C" not null,
    contract_id text collate "C" not null,
    expires_at timestamptz not null
  );
  create index on undo_tokens (user_id);
  create index on undo_tokens (expires_at);

  create table undone_links (digest text collate "C" primary key);
`;
