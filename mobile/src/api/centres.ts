import { geocode, type Place } from '@minha-luz/core/api/geocoding';
import { listServiceCentres } from '@minha-luz/core/api/reference-data';
import type { RouteInput, RouteOutput } from '@minha-luz/core/http/route';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../runtime/runtime';
import { useApiQuery } from './use-api-query';

export function useServiceCentres(): UseQueryResult<RouteOutput<typeof listServiceCentres>> {
  return useApiQuery(listServiceCentres, {}, { offline: true });
}

export function useGeocode(): UseMutationResult<Place, Error, RouteInput<typeof geocode>['query']> {
  const { call } = useSession();
  return useMutation({ mutationFn: (query) => call(geocode, { query }) });
}
