import { useLingui } from '@lingui/react/macro';
import { leadWithOwn, sumUnitsOut } from '@minha-luz/core/rules/shutdowns';
import type { Shutdown } from '@minha-luz/core/utility/records';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapIcon from 'lucide-react-native/icons/map';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactNode, useState } from 'react';

import { useShutdowns, useShutdownTotals, useUnitShutdowns } from '../../api/shutdowns';
import { loadMore } from '../../api/use-paged-query';
import { Button } from '../../ui/button';
import { Rows } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { TextBox } from '../../ui/form/text-box';
import { Loaded, Unloaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { ListScreen } from '../../ui/screen';
import { Tabs } from '../../ui/tabs';
import { ShutdownRow } from './shutdown-row';
import { ScopeRow, useScope } from './shutdown-scope';
import { useCountUnits } from './shutdown-words';
import { useAreaSearch } from './use-area-search';

/** Fewer streets and districts than this are read at a glance. */
const SEARCH_FROM = 6;

function MapRow(): ReactNode {
  const { t } = useLingui();
  const unitsOut = sumUnitsOut(useShutdownTotals().data?.totals ?? []);
  const units = useCountUnits()(unitsOut);
  return (
    <Row
      icon={MapIcon}
      title={t`Outage map`}
      detail={unitsOut > 0 ? t`${units} without power` : t`The whole service area`}
      onPress={() => router.push('/shutdowns/map')}
    />
  );
}

function NoShutdowns({ kind, typed }: Pick<Shutdown, 'kind'> & { typed: string }): ReactNode {
  const { t } = useLingui();
  const notFound = typed === '' ? undefined : t`Nothing listed for “${typed}”`;
  if (kind === 'scheduled') {
    const detail = t`Planned work appears here at least 72 hours ahead.`;
    return (
      <EmptyState icon={CalendarCheck} title={notFound ?? t`Nothing scheduled`} detail={detail} />
    );
  }
  return (
    <EmptyState
      icon={Zap}
      title={notFound ?? t`No known outage`}
      detail={t`If you have no power, tell us.`}
    >
      <Button
        variant="tinted"
        label={t`Report outage`}
        onPress={() => router.push('/report-outage')}
      />
    </EmptyState>
  );
}

export function ShutdownsScreen(): ReactNode {
  const { t } = useLingui();
  // The tab lives in the address, so that a tapped notice also turns a screen that is already open.
  const params = useLocalSearchParams<{ tab?: string; from?: string }>();
  const kind = params.tab === 'scheduled' ? 'scheduled' : 'emergency';
  const scope = useScope();
  const { municipality } = scope;
  const list = useShutdowns(kind, municipality ? [municipality.id] : scope.linkedIds);
  const own = (useUnitShutdowns().data?.shutdowns ?? []).filter(
    ({ shutdown }) =>
      shutdown.kind === kind && (!municipality || shutdown.municipalityId === municipality.id),
  );
  const affected = new Map(own.map(({ shutdown, unitIds }) => [shutdown.id, unitIds.length]));
  const shutdowns = leadWithOwn(
    own.map(({ shutdown }) => shutdown),
    list.data?.shutdowns ?? [],
  );
  const [typed, setTyped] = useState('');
  const found = useAreaSearch(shutdowns, typed, list);
  // The whole service area has too many pages to search through.
  const local = municipality !== undefined || scope.linkedIds.length > 0;
  const searchable = local && shutdowns.flatMap(({ areas }) => areas).length >= SEARCH_FROM;
  const kinds = [
    { value: 'emergency', label: t({ message: 'Emergency', context: 'shutdowns' }) },
    { value: 'scheduled', label: t({ message: 'Scheduled', context: 'shutdowns' }) },
  ];

  return (
    <ListScreen
      topLevel={params.from !== 'map'}
      title={t`Shutdowns`}
      items={found}
      keyOf={({ id }) => id}
      renderItem={(shutdown) => (
        <ShutdownRow shutdown={shutdown} affected={affected.get(shutdown.id)} />
      )}
      onEndReached={() => loadMore(list)}
    >
      <Tabs
        label={t`Kind of shutdown`}
        options={kinds}
        value={kind}
        onChange={(tab) => router.setParams({ tab })}
      />
      <Rows>
        <ScopeRow {...scope} />
        {params.from !== 'map' && <MapRow />}
      </Rows>
      {(searchable || typed !== '') && (
        <TextBox
          kind="search"
          label={t`Search by street or district`}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      <Loaded query={list}>
        {() =>
          found.length === 0 &&
          (list.hasNextPage ? <Unloaded query={list} /> : <NoShutdowns kind={kind} typed={typed} />)
        }
      </Loaded>
    </ListScreen>
  );
}
