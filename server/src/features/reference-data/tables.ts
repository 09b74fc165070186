import type {
  Boundary,
  LightingBody,
  MonthlyFlag,
  ServiceCentre,
} from '@minha-luz/core/api/reference-data';

declare module '../../db/tables' {
  interface Tables {
    serviceCentres: ServiceCentre;
    lightingBodies: LightingBody;
    /** A tariff holds until the next one starts. */
    tariffs: { validFrom: string; priceMillicents: number };
    tariffFlags: MonthlyFlag;
    boundaries: Boundary & { credit: string | null };
  }
}
