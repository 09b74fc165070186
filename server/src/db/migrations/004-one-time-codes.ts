// Unlogged, which keeps codes out of backups. After a crash, a customer asks for another.
export const oneTimeCodes = /* sql */ `
  create unlogged table one_time_codes (
    key text collate "C" not null,
    digest text not null,
    payload jsonb not null,
    tries_left smallint,
    expires_at timestamptz not null
  );
  create index on one_time_codes (key);
`;
