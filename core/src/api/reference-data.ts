import * as v from 'valibot';

import { MunicipalityId } from '../formats/ids';
import { Millicents } from '../formats/numbers';
import { defineRoute } from '../http/route';
import { Coordinates } from '../profile';
import { OpeningHours } from '../rules/opening-hours';
import { Day, Month } from '../time/days';
import { TariffFlag } from '../utility/records';

// Each list comes whole, so that one stored answer serves every municipality offline.

export const ServiceCentre = v.object({
  id: v.string(),
  name: v.string(),
  address: v.string(),
  municipalityId: MunicipalityId,
  ...Coordinates.entries,
  hours: OpeningHours,
});
export type ServiceCentre = v.InferOutput<typeof ServiceCentre>;

export const listServiceCentres = defineRoute({
  method: 'GET',
  path: '/service-centres',
  summary: 'Every service centre, by name',
  public: true,
  response: v.object({ centres: v.array(ServiceCentre) }),
});

export const Boundary = v.object({
  municipalityId: MunicipalityId,
  /** Closed rings of [lng, lat], islands and holes alike: fill them by the even-odd rule. */
  rings: v.array(v.array(v.tuple([v.number(), v.number()]))),
});
export type Boundary = v.InferOutput<typeof Boundary>;

export const listBoundaries = defineRoute({
  method: 'GET',
  path: '/boundaries',
  summary: "The municipalities' outlines, simplified for a phone's map, and whom to credit",
  public: true,
  response: v.object({ boundaries: v.array(Boundary), credits: v.array(v.string()) }),
});

export const LightingBody = v.object({
  municipalityId: MunicipalityId,
  kind: v.picklist(['city_hall', 'utility']),
  name: v.string(),
  /** As it is shown. A body has this, a website or both. */
  phone: v.nullable(v.string()),
  website: v.nullable(v.string()),
});
export type LightingBody = v.InferOutput<typeof LightingBody>;

export const listLightingBodies = defineRoute({
  method: 'GET',
  path: '/lighting-bodies',
  summary: 'Who looks after the street lights in each municipality',
  public: true,
  response: v.object({ bodies: v.array(LightingBody) }),
});

export const MonthlyFlag = v.object({
  month: Month,
  colour: TariffFlag,
  surchargeMillicents: Millicents,
});
export type MonthlyFlag = v.InferOutput<typeof MonthlyFlag>;

export const getTariff = defineRoute({
  method: 'GET',
  path: '/tariff',
  summary: "The household price of a kWh today, before taxes, and this month's flag",
  public: true,
  response: v.object({
    priceMillicents: Millicents,
    /** Null for the profile's default tariff, which holds until one is imported. */
    validFrom: v.nullable(Day),
    flag: v.nullable(MonthlyFlag),
  }),
});
export type Tariff = v.InferOutput<typeof getTariff.response>;
