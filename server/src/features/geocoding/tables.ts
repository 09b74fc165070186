import type { Coordinates } from '@minha-luz/core/profile';

/** A stretch of street. `lat` and `lng` are its middle, and house numbers rise from start to end. */
export interface StreetBlock extends Coordinates {
  municipalityId: string;
  street: string;
  /** Tells apart the streets of one municipality that share a name. */
  streetCode: string | null;
  numberFrom: number | null;
  numberTo: number | null;
  neighbourhoodLeft: string | null;
  neighbourhoodRight: string | null;
  cepLeft: string | null;
  cepRight: string | null;
  startLat: number;
  startLng: number;
  endLat: number;
  endLng: number;
}

export interface NamedPlace {
  municipalityId: string;
  kind: 'street' | 'neighbourhood';
  name: string;
}

/** One word of a place's name, in the form that `wordKey` gives. */
export interface PlaceWord extends NamedPlace {
  word: string;
  /** How many of the name's words cannot be left out. */
  needed: number;
}

export interface Neighbourhood extends Coordinates {
  municipalityId: string;
  name: string;
}

declare module '../../db/tables' {
  interface Tables {
    streetBlocks: StreetBlock;
    neighbourhoods: Neighbourhood;
    placeWords: PlaceWord;
  }
}
