import { useLingui } from '@lingui/react/macro';
import type { Place } from '@minha-luz/core/api/geocoding';
import type { Coordinates } from '@minha-luz/core/profile';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { locateDevice } from '../../device/location';
import { useChosenMunicipality } from '../municipalities/chosen-municipality';

/** What the customer last asked distances to be measured from. */
type Source = 'device' | 'municipality' | Place;

export interface Origin {
  /** Undefined with no fix, no address and no municipality. */
  place?: Coordinates & { label: string };
  /** Why the device's position was wanted and is not being used. */
  hindrance?: 'locating' | 'denied' | 'unavailable';
  choose: (source: Source) => void;
}

/**
 * The chosen municipality stands in until the device answers, so nothing waits for a fix, and a fix
 * that comes late never undoes the customer's own choice.
 */
export function useOrigin(): Origin {
  const { t } = useLingui();
  const [municipality] = useChosenMunicipality();
  const [source, setSource] = useState<Source>('device');
  const { data: fix = 'locating', mutate: locate } = useMutation({
    mutationFn: locateDevice,
    gcTime: 0,
  });
  useEffect(() => locate(), [locate]);

  const choose = (chosen: Source): void => {
    setSource(chosen);
    if (chosen === 'device') locate();
  };
  if (typeof source === 'object') return { choose, place: source };

  const place = municipality && { ...municipality, label: municipality.name };
  if (source === 'municipality') return { choose, place };
  return typeof fix === 'object'
    ? { choose, place: { ...fix, label: t`you` } }
    : { choose, place, hindrance: fix };
}
