export const referenceData = /* sql */ `
  create table service_centres (
    id text collate "C" primary key,
    municipality_id text collate "C" not null,
    name text not null,
    address text not null,
    lat double precision not null,
    lng double precision not null,
    hours jsonb not null
  );

  create table lighting_bodies (
    municipality_id text collate "C" primary key,
    kind text not null check (kind in ('city_hall', 'utility')),
    name text not null,
    phone text,
    website text,
    check (phone is not null or website is not null)
  );

  create table tariffs (
    valid_from date primary key,
    price_millicents integer not null
  );

  create table tariff_flags (
    month text collate "C" primary key,
    colour text not null,
    surcharge_millicents integer not null
  );

  create table boundaries (
    municipality_id text collate "C" primary key,
    rings json not null,
    credit text
  );
`;
