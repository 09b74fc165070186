import { useLingui } from '@lingui/react/macro';
import type { Municipality } from '@minha-luz/core/profile';
import { router } from 'expo-router';
import LampFloor from 'lucide-react-native/icons/lamp-floor';
import Landmark from 'lucide-react-native/icons/landmark';
import Signpost from 'lucide-react-native/icons/signpost';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useLightingBodies } from '../../api/reference-data';
import { useProfile } from '../../runtime/runtime';
import { Rows } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useChosenMunicipality } from '../municipalities/chosen-municipality';
import { MunicipalityPicker } from '../municipalities/municipality-picker';
import { LightingBodyCard } from './lighting-body-card';
import { CallButton } from '../../ui/call-button';

/** What holds with no contact to show: street lighting is a municipal service everywhere in Brazil. */
function AskCityHall({ name: municipality }: Municipality): ReactNode {
  const { t } = useLingui();
  const phone = useProfile().phones.service;
  return (
    <EmptyState
      icon={Landmark}
      title={t`Ask the city hall of ${municipality}`}
      detail={t`Street lighting is a municipal service. We do not have its contact here, but our agents can help you find it.`}
    >
      <CallButton variant="tinted" phone={phone} />
    </EmptyState>
  );
}

function Responsible({ municipality }: { municipality: Municipality }): ReactNode {
  const query = useLightingBodies();
  const unreachable = !query.data && (query.isPaused || query.failureCount > 0);
  return (
    <>
      {unreachable && <AskCityHall {...municipality} />}
      <Loaded query={query}>
        {({ bodies }) => {
          const body = bodies.find(({ municipalityId }) => municipalityId === municipality.id);
          return body ? <LightingBodyCard {...body} /> : <AskCityHall {...municipality} />;
        }}
      </Loaded>
    </>
  );
}

export function LightingScreen(): ReactNode {
  const { t } = useLingui();
  const [municipality, choose] = useChosenMunicipality();
  return (
    <Screen title={t`Public lighting`}>
      <MunicipalityPicker value={municipality} onChange={choose} />
      {municipality ? (
        <Responsible municipality={municipality} />
      ) : (
        <EmptyState
          icon={LampFloor}
          title={t`Is a street light out?`}
          detail={t`Choose the municipality to see who repairs it, and how to reach them.`}
        />
      )}
      <Rows>
        <Row
          icon={Signpost}
          title={t`Have the address at hand`}
          detail={t`The street, the nearest house and the number on the pole, if it has one.`}
        />
        <Row
          icon={TriangleAlert}
          tone="danger"
          title={t`Fallen wire or pole?`}
          detail={t`That is an emergency. Keep away and call us.`}
          onPress={() => router.push('/safety')}
        />
      </Rows>
    </Screen>
  );
}
