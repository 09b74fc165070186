import type { Municipality } from '@minha-luz/core/profile';
import * as v from 'valibot';

import type { Preference } from '../../runtime/preferences';
import { usePreference, useProfile } from '../../runtime/runtime';
import { useCurrentUnit } from '../units/current-unit';

export const CHOSEN_MUNICIPALITY: Preference<string | null> = {
  name: 'municipality',
  schema: v.nullable(v.string()),
  initial: null,
};

/** The municipality last picked on any screen, or else the current unit's. Picking none undoes it. */
export function useChosenMunicipality(): [
  Municipality | undefined,
  (municipality: Municipality | undefined) => void,
] {
  const { municipalities } = useProfile();
  const [pickedId, setPickedId] = usePreference(CHOSEN_MUNICIPALITY);
  const unit = useCurrentUnit();
  const chosenId = pickedId ?? unit?.municipalityId;
  return [
    municipalities.find(({ id }) => id === chosenId),
    (picked) => setPickedId(picked?.id ?? null),
  ];
}
