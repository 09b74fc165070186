import { useLingui } from '@lingui/react/macro';
import { type Municipality, municipalityName } from '@minha-luz/core/profile';
import { router, useLocalSearchParams } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';

import { useHome } from '../../api/home';
import { useProfile } from '../../runtime/runtime';
import { Row } from '../../ui/row';
import { useChosenMunicipality } from '../municipalities/chosen-municipality';
import { MunicipalitySheet } from '../municipalities/municipality-picker';

interface Scope {
  /** The one being looked at, unless the list follows the linked units. */
  municipality: Municipality | undefined;
  /** Where the linked units are. */
  linkedIds: string[];
}

/** The address's municipality; or else the linked units; or else the municipality last chosen. */
export function useScope(): Scope {
  const params = useLocalSearchParams<{ municipality?: string }>();
  const named = useProfile().municipalities.find(({ id }) => id === params.municipality);
  const [chosen] = useChosenMunicipality();
  const units = useHome().data?.units ?? [];
  return {
    municipality: named ?? (units.length === 0 ? chosen : undefined),
    linkedIds: [...new Set(units.map(({ municipalityId }) => municipalityId))],
  };
}

export function ScopeRow({ municipality, linkedIds }: Scope): ReactNode {
  const { t } = useLingui();
  const profile = useProfile();
  const [, choose] = useChosenMunicipality();
  const [open, setOpen] = useState(false);

  const pick = (picked?: Municipality): void => {
    choose(picked);
    router.setParams({ municipality: picked?.id });
    setOpen(false);
  };
  const count = linkedIds.length;
  const linked = {
    icon: House,
    title: t`My units`,
    detail:
      count > 2
        ? t`${count} municipalities`
        : linkedIds.map((id) => municipalityName(profile, id)).join(', '),
  };
  const everywhere = { icon: MapIcon, title: t`The whole service area` };
  const other = {
    icon: MapPin,
    title: municipality?.name ?? t`Choose a municipality`,
    detail: municipality ? t`Change municipality` : t`Showing the whole service area`,
  };

  return (
    <>
      <Row {...(count > 0 && !municipality ? linked : other)} onPress={() => setOpen(true)} />
      {open && (
        <MunicipalitySheet onPick={pick} onClose={() => setOpen(false)}>
          <Row {...(count > 0 ? linked : everywhere)} onPress={() => pick()} />
        </MunicipalitySheet>
      )}
    </>
  );
}
