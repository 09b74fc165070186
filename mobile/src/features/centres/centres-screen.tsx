import { useLingui } from '@lingui/react/macro';
import { boxAround } from '@minha-luz/core/map/camera';
import { nearestWithin } from '@minha-luz/core/map/projection';
import type { Coordinates } from '@minha-luz/core/profile';
import { nearestFirst } from '@minha-luz/core/rules/distance';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';

import { useServiceCentres } from '../../api/centres';
import { useProfile } from '../../runtime/runtime';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { ListScreen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { AreaMap } from '../map/area-map';
import { MapCredit } from '../map/map-credit';
import { type Area, useArea } from '../map/use-area';
import { CentreCard, type NumberedCentre } from './centre-card';
import { OriginChooser } from './origin-chooser';
import { useOrigin } from './use-origin';
import { CallButton } from '../../ui/call-button';

const NEAREST_IN_VIEW = 2;

interface CentresMapProps {
  area: Area;
  centres: NumberedCentre[];
  from: Coordinates | undefined;
}

function CentresMap({ area, centres, from }: CentresMapProps): ReactNode {
  const { t } = useLingui();
  const [tapped, setTapped] = useState<NumberedCentre>();
  const pins = centres.map((centre) => ({ ...centre, point: area.project(centre) }));
  const here = from && { id: 'here', point: area.project(from) };
  const inView = here && [here, ...pins.slice(0, NEAREST_IN_VIEW)];
  return (
    <>
      <AreaMap
        label={t`Map of the service centres, which are also listed below`}
        area={area}
        focus={inView && boxAround(inView.map(({ point }) => point))}
        pins={here ? [...pins, here] : pins}
        namedIds={centres.map(({ municipalityId }) => municipalityId)}
        onTap={(point, reachKm) => setTapped(nearestWithin(pins, point, reachKm))}
      />
      {tapped && (
        <Sheet title={t`Service centre`} onClose={() => setTapped(undefined)}>
          <CentreCard centre={tapped} from={from} />
        </Sheet>
      )}
    </>
  );
}

function NoCentres(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={MapPin}
      title={t`No service centres are listed`}
      detail={t`Phone us, and we will tell you where to go.`}
    >
      <CallButton variant="tinted" phone={useProfile().phones.service} />
    </EmptyState>
  );
}

export function CentresScreen(): ReactNode {
  const { t } = useLingui();
  const area = useArea();
  const origin = useOrigin();
  const query = useServiceCentres();
  const from = origin.place;
  const byName = query.data?.centres ?? [];
  const sorted = from ? nearestFirst(byName, from) : byName;
  const centres = sorted.map((centre, index) => ({ ...centre, number: index + 1 }));

  return (
    <ListScreen
      title={t`Service centres`}
      action={<MapCredit area={area} />}
      pinned={<CentresMap area={area} centres={centres} from={from} />}
      items={centres}
      keyOf={({ id }) => id}
      renderItem={(centre) => <CentreCard centre={centre} from={from} />}
    >
      <OriginChooser origin={origin} />
      <Loaded query={query}>{() => centres.length === 0 && <NoCentres />}</Loaded>
    </ListScreen>
  );
}
