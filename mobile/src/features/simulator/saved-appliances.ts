import { Appliance } from '@minha-luz/core/rules/appliances';
import * as v from 'valibot';

import type { Preference } from '../../runtime/preferences';
import { usePreference } from '../../runtime/runtime';

export const MAX_APPLIANCES = 100;

const SavedAppliance = v.object({
  id: v.string(),
  presetId: v.optional(v.string()),
  ...Appliance.entries,
});
export type SavedAppliance = v.InferOutput<typeof SavedAppliance>;

const APPLIANCES: Preference<SavedAppliance[]> = {
  name: 'appliances',
  schema: v.array(SavedAppliance),
  initial: [],
};

interface SavedAppliances {
  appliances: SavedAppliance[];
  /** Adds it, or replaces the one with its id. */
  save: (appliance: SavedAppliance) => void;
  remove: (id: string) => void;
}

export function useSavedAppliances(): SavedAppliances {
  const [appliances, store] = usePreference(APPLIANCES);
  const without = (id: string): SavedAppliance[] => appliances.filter((other) => other.id !== id);
  return {
    appliances,
    save: (appliance) => store([...without(appliance.id), appliance]),
    remove: (id) => store(without(id)),
  };
}
