import {
  getTariff,
  type LightingBody,
  listLightingBodies,
  type Tariff,
} from '@minha-luz/core/api/reference-data';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from './use-api-query';
import { useProfile } from '../runtime/runtime';

export function useLightingBodies(): UseQueryResult<{ bodies: LightingBody[] }> {
  return useApiQuery(listLightingBodies, {}, { offline: true });
}

/** The tariff last heard from the server, or else the one that the app was built with. */
export function useTariff(): Tariff {
  const { defaultTariffMillicents } = useProfile();
  const { data } = useApiQuery(getTariff, {}, { offline: true });
  return data ?? { priceMillicents: defaultTariffMillicents, validFrom: null, flag: null };
}
