import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { MunicipalityTotal } from '@minha-luz/core/api/shutdowns';
import { formatInteger } from '@minha-luz/core/formats/numbers';
import { encloses, nearestWithin, type Point } from '@minha-luz/core/map/projection';
import { municipalityName } from '@minha-luz/core/profile';
import { sumUnitsOut } from '@minha-luz/core/rules/shutdowns';
import { router } from 'expo-router';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactNode, useMemo } from 'react';

import { useShutdownTotals } from '../../api/shutdowns';
import { useProfile } from '../../runtime/runtime';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { ListScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { AreaMap } from '../map/area-map';
import { MapCredit } from '../map/map-credit';
import { type Area, useArea } from '../map/use-area';
import { Legend, shadeOf, useBands } from './outage-shades';
import { useCountUnits } from './shutdown-words';

const NO_TOTALS: MunicipalityTotal[] = [];

/** Opens the tab that explains the municipality's shade. */
function openList(municipalityId: string, total?: MunicipalityTotal): void {
  const tab = total?.emergencies === 0 ? 'scheduled' : 'emergency';
  router.push(`/shutdowns?tab=${tab}&municipality=${municipalityId}&from=map`);
}

function OutageMap({ area, totals }: { area: Area; totals: MunicipalityTotal[] }): ReactNode {
  const { t } = useLingui();
  const bands = useBands();
  const shades = useMemo(
    () => new Map(totals.map((total) => [total.municipalityId, shadeOf(bands, total.unitsOut)])),
    [totals, bands],
  );

  // A municipality is smaller than a fingertip, so a near miss goes to the shaded one.
  const open = (point: Point, reachKm: number): void => {
    const shaded = area.towns.filter(({ id }) => shades.has(id));
    const [town] = [shaded, area.towns].flatMap(
      (towns) =>
        towns.find(({ rings }) => encloses(rings, point)) ??
        nearestWithin(towns, point, reachKm) ??
        [],
    );
    if (!town) return;
    const total = totals.find(({ municipalityId }) => municipalityId === town.id);
    openList(town.id, total);
  };

  return (
    <AreaMap
      label={t`Map of the municipalities without power, which are also listed below`}
      area={area}
      shades={shades}
      namedIds={[...shades.keys()]}
      onTap={open}
    >
      <Legend />
    </AreaMap>
  );
}

function Summary({ totals }: { totals: MunicipalityTotal[] }): ReactNode {
  const { t } = useLingui();
  const count = totals.length;
  if (count === 0) {
    const detail = t`Tap a municipality to see what is scheduled there.`;
    return <EmptyState icon={Zap} title={t`No known outage`} detail={detail} />;
  }
  return (
    <Card accessible>
      <Text colour="muted">
        {t`Units without power now, in ${plural(count, { one: '# municipality', other: '# municipalities' })}`}
      </Text>
      <Text variant="figure">{formatInteger(sumUnitsOut(totals))}</Text>
    </Card>
  );
}

function TotalRow({ total }: { total: MunicipalityTotal }): ReactNode {
  const { t } = useLingui();
  const { municipalityId, shutdowns } = total;
  const units = useCountUnits()(total.unitsOut);
  return (
    <Row
      title={municipalityName(useProfile(), municipalityId)}
      detail={t`${units} · ${plural(shutdowns, { one: '# shutdown', other: '# shutdowns' })}`}
      onPress={() => openList(municipalityId, total)}
    />
  );
}

export function OutageMapScreen(): ReactNode {
  const { t } = useLingui();
  const area = useArea();
  const query = useShutdownTotals();
  const totals = query.data?.totals ?? NO_TOTALS;
  return (
    <ListScreen
      title={t`Outage map`}
      action={<MapCredit area={area} />}
      pinned={<OutageMap area={area} totals={totals} />}
      joined
      items={totals}
      keyOf={({ municipalityId }) => municipalityId}
      renderItem={(total) => <TotalRow total={total} />}
    >
      <Loaded query={query}>{() => <Summary totals={totals} />}</Loaded>
    </ListScreen>
  );
}
