export const unsentCodes = /* sql */ `
  alter table one_time_codes add unsent boolean not null default false;
`;
