import { useLingui } from '@lingui/react/macro';
import { MINUTE_MS } from '@minha-luz/core/time/days';
import type { UseQueryResult } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isTransient } from '../api/client';
import { isStuck, type ReadProgress } from '../api/setbacks';
import { Banner } from './banner';
import { Button } from './button';
import { Card } from './card';
import { EmptyState } from './empty-state';
import { useFailureText } from './failure';
import { useColours } from './theme';
import { useLasting } from './use-lasting';
import { useTime } from './use-time';

type Read<Data> = ReadProgress &
  Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & {
    refetch: () => unknown;
  };

const STALE_AFTER_MS = 5 * MINUTE_MS;

/** A good connection replaces old data sooner than this, and its age would only jolt the screen. */
const REFRESH_MS = 1000;

function Loading(): ReactNode {
  const { t } = useLingui();
  const backgroundColor = useColours().mutedTint;
  return (
    <Card role="progressbar" aria-label={t`Loading`} style={styles.loading}>
      <View style={[styles.bar, { backgroundColor, width: '40%' }]} />
      <View style={[styles.bar, { backgroundColor, width: '65%', height: 36 }]} />
      <View style={[styles.bar, { backgroundColor }]} />
    </Card>
  );
}

/** Says how old the data is, when it is our cache or the server's copy that has fallen behind. */
function Age({ query }: { query: Read<unknown> }): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  const { outdatedSince } = query.data as { outdatedSince?: string | null };
  const old = useLasting(time.now.getTime() - query.dataUpdatedAt > STALE_AFTER_MS, REFRESH_MS);
  if (!outdatedSince && !isStuck(query) && !old) return null;
  const age = time.age(outdatedSince ?? query.dataUpdatedAt);
  return <Banner tone="muted" icon={Clock} title={t`Updated ${age}`} />;
}

/** A read with no data forgets its error at each new attempt. The screen should not. */
function useLastError(query: Read<unknown>): Error | null {
  const [last, setLast] = useState(query.error);
  const error = query.error ?? (isStuck(query) ? last : null);
  if (error !== last) setLast(error);
  return error;
}

/** What stands in for a read that has nothing to show: its loading, offline or error state. */
export function Unloaded({ query }: { query: Read<unknown> }): ReactNode {
  const { t } = useLingui();
  const failureText = useFailureText();
  const error = useLastError(query);
  if (query.isPaused) {
    const detail = t`This is not saved on this device yet. It will appear when the connection returns.`;
    return (
      <EmptyState
        icon={CloudOff}
        tone="muted"
        title={t`Waiting for a connection`}
        detail={detail}
      />
    );
  }
  if (!error) return <Loading />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="danger"
      title={t`We could not load this`}
      detail={failureText(error)}
    >
      <Button
        label={t`Try again`}
        variant="tinted"
        busy={query.isFetching}
        onPress={query.refetch}
      />
    </EmptyState>
  );
}

interface LoadedProps<Data> {
  query: Read<Data>;
  children: (data: Data) => ReactNode;
}

/** A read in all its states. Cached data outlives a failure to reach the server, not a refusal. */
export function Loaded<Data extends object>({ query, children }: LoadedProps<Data>): ReactNode {
  if (query.data === undefined || (query.error && !isTransient(query.error)))
    return <Unloaded query={query} />;
  return (
    <>
      <Age query={query} />
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  loading: { gap: 12 },
  bar: { height: 16, borderRadius: 8 },
});
