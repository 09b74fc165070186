import { useLingui } from '@lingui/react/macro';
import { internalError } from '@minha-luz/core/api/refusals';
import { inAppPath } from '@minha-luz/core/rules/in-app-path';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { NoAnswer } from '../../api/client';
import { useSession } from '../../runtime/runtime';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import type { WordFailure } from '../../ui/failure';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { EmergencyCallButton } from '../outages/emergency-call-button';
import { useSendingFailure } from './code-form';

/** Where the visitor was going when asked to sign in. */
export function useNext(): string | undefined {
  return useLocalSearchParams<{ next?: string }>().next;
}

export function useEntranceFailure(): WordFailure {
  const { t } = useLingui();
  const sendingFailure = useSendingFailure();
  return (error) => {
    const unreachable = error instanceof NoAnswer || internalError.matches(error);
    return sendingFailure(error) ?? (unreachable ? t`Sign-in unavailable, try later` : undefined);
  };
}

/** Leaves only Home behind the destination, so that going back never returns to the entrance. */
function Onward({ path }: { path: string }): ReactNode {
  useFocusEffect(
    useCallback(() => {
      if (router.canDismiss()) router.dismissAll();
      router.replace('/');
      if (path !== '/') router.push(path);
    }, [path]),
  );
  return null;
}

interface EntranceScreenProps {
  title: string;
  /** The other way in. */
  otherwise: { question: string; label: string; pathname: string; onLeave?: () => void };
  children: ReactNode;
}

export function EntranceScreen({ title, otherwise, children }: EntranceScreenProps): ReactNode {
  const next = useNext();
  if (useSession().token) return <Onward path={inAppPath(next)} />;

  const { question, label, pathname, onLeave } = otherwise;
  function leave(): void {
    onLeave?.();
    router.replace({ pathname, params: { next } });
  }
  return (
    <Screen title={title}>
      {children}
      <Card>
        <Text colour="muted" centred>
          {question}
        </Text>
        <Button variant="tinted" label={label} onPress={leave} />
      </Card>
      {next === '/report-outage' && <EmergencyCallButton />}
    </Screen>
  );
}
