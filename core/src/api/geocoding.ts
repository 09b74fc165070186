import * as v from 'valibot';

import { MunicipalityId } from '../formats/ids';
import { requiredText } from '../formats/text';
import { defineRefusal } from '../http/refusal';
import { defineRoute } from '../http/route';
import { Coordinates } from '../profile';
import { overloaded, rateLimited } from './refusals';

export const TypedAddress = requiredText(200);

export const Place = v.object({
  ...Coordinates.entries,
  /** What was understood, to show back: "R. XV de Novembro, 700 - Centro, Curitiba". */
  label: v.string(),
  municipalityId: MunicipalityId,
  precision: v.picklist(['number', 'street', 'cep', 'neighbourhood', 'municipality']),
});
export type Place = v.InferOutput<typeof Place>;

export const addressNotFound = defineRefusal(
  'address_not_found',
  404,
  'No one place has this address',
  {
    /** Up to five places that fit equally well, for the customer to choose from. */
    candidates: v.array(Place),
  },
);

export const geocode = defineRoute({
  method: 'GET',
  path: '/geocode',
  summary: 'Where a typed address, CEP, neighbourhood or municipality is',
  public: true,
  query: v.object({
    q: TypedAddress,
    /** Decides between places that fit equally well. A municipality named in `q` overrules it. */
    municipalityId: v.optional(MunicipalityId),
  }),
  response: Place,
  refusals: [addressNotFound, rateLimited, overloaded],
});
