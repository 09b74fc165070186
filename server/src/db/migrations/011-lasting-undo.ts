// An undo token outlives the account too, or deleting that would be a way around the holder's undo.
export const lastingUndo = /* sql */ `
  alter table undo_tokens
    alter user_id drop not null,
    drop constraint undo_tokens_user_id_fkey,
    add foreign key (user_id) references users on delete set null,
    add bar_digests text[] not null default '{}';
`;
