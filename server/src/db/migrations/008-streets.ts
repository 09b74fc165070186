export const streets = /* sql */ `
  create table street_blocks (
    municipality_id text collate "C" not null,
    street text collate "C" not null,
    street_code text,
    number_from integer,
    number_to integer,
    neighbourhood_left text collate "C",
    neighbourhood_right text collate "C",
    cep_left text collate "C",
    cep_right text collate "C",
    lat double precision not null,
    lng double precision not null,
    start_lat double precision not null,
    start_lng double precision not null,
    end_lat double precision not null,
    end_lng double precision not null
  );
  create index on street_blocks (municipality_id, street);
  create index on street_blocks (cep_left) where cep_left is not null;
  create index on street_blocks (cep_right) where cep_right is not null;

  create table neighbourhoods (
    municipality_id text collate "C" not null,
    name text collate "C" not null,
    lat double precision not null,
    lng double precision not null,
    primary key (municipality_id, name)
  );

  create table place_words (
    word text collate "C" not null,
    municipality_id text collate "C" not null,
    kind text collate "C" not null check (kind in ('street', 'neighbourhood')),
    name text collate "C" not null,
    needed smallint not null
  );
  create index on place_words (word);
  create index on place_words (municipality_id);
`;
