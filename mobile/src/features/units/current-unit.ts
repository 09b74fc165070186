import { useLingui } from '@lingui/react/macro';
import type { HomeUnit } from '@minha-luz/core/api/home';
import { municipalityName } from '@minha-luz/core/profile';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useHome } from '../../api/home';
import { CURRENT_UNIT } from '../../api/keys';
import { useProfile } from '../../runtime/runtime';

// Kept in the session's cache, so that the choice survives a restart and ends with the session.
const CHOICE = { queryKey: [CURRENT_UNIT], gcTime: Infinity, meta: { offline: true } };

/** The unit that the screens are about: the one last chosen, or else the first. */
export function useCurrentUnit(): HomeUnit | undefined {
  const units = useHome().data?.units;
  const chosenId = useQuery<string>({ ...CHOICE, queryFn: skipToken }).data;
  return units?.find(({ id }) => id === chosenId) ?? units?.[0];
}

export function useChooseUnit(): (unitId: string) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (unitId) => {
      queryClient.setQueryDefaults(CHOICE.queryKey, CHOICE);
      queryClient.setQueryData(CHOICE.queryKey, unitId);
    },
    [queryClient],
  );
}

interface UnitWords {
  /** "Casa", or "Unidade 123456". */
  name: string;
  /** "Casa · unidade 123456". */
  nameAndNumber: string;
  /** "R. XV de Novembro, 700 · Curitiba". */
  place: string;
}

export function useUnitWords(): (unit: HomeUnit) => UnitWords {
  const { t } = useLingui();
  const profile = useProfile();
  return ({ id, nickname, address, municipalityId }) => ({
    name: nickname ?? t`Unit ${id}`,
    nameAndNumber: nickname ? t`${nickname} · unit ${id}` : t`Unit ${id}`,
    place: `${address} · ${municipalityName(profile, municipalityId)}`,
  });
}
