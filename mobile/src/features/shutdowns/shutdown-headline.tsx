import { useLingui } from '@lingui/react/macro';
import type { HomeUnit } from '@minha-luz/core/api/home';
import { expectedBackAt } from '@minha-luz/core/rules/shutdowns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { useTime } from '../../ui/use-time';
import { useShutdownWords } from './shutdown-words';

interface HeadlineProps {
  shutdown: HomeUnit['shutdowns'][number];
}

interface AnswerProps {
  lead: string;
  figure: string;
  note?: string | null;
  children?: ReactNode;
}

function Answer({ lead, figure, note, children }: AnswerProps): ReactNode {
  return (
    <View accessible style={styles.answer}>
      <Text colour="muted">{lead}</Text>
      <Text variant="figure" aria-live="polite" maxFontSizeMultiplier={1.4}>
        {figure}
      </Text>
      {note ? <Text variant="caption">{note}</Text> : null}
      {children}
    </View>
  );
}

function Estimate({ shutdown }: HeadlineProps): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  const { timeBeside } = useShutdownWords();
  const backAt = expectedBackAt(shutdown);
  if (!backAt) {
    const note = t`It will appear here as soon as the damage has been assessed.`;
    return <Answer lead={t`Expected back`} figure={t`No estimate yet`} note={note} />;
  }

  const { estimate } = shutdown;
  const age = estimate && time.age(estimate.updatedAt);
  const earlier = estimate?.previousRestoreAt && timeBeside(estimate.previousRestoreAt, backAt);
  const note = age && (earlier ? t`Estimated ${age} · was: ${earlier}` : t`Estimated ${age}`);
  return (
    <Answer lead={t`Expected back`} figure={time.moment(backAt)} note={note}>
      {new Date(backAt) < time.now && (
        <Text variant="label" colour="warning">
          {t`The work is taking longer than expected, and there is no new estimate yet.`}
        </Text>
      )}
    </Answer>
  );
}

/** When the power goes, returns or returned, in large type. */
export function ShutdownHeadline({ shutdown }: HeadlineProps): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  const { timeBeside } = useShutdownWords();
  const { status, start, end } = shutdown;

  if (status === 'active') return <Estimate shutdown={shutdown} />;
  if (status === 'planned') {
    const backAt = end && timeBeside(end, start);
    const note = backAt ? t`Expected back: ${backAt}` : t`No estimate yet`;
    return <Answer lead={t`Power goes off`} figure={time.moment(start)} note={note} />;
  }
  if (status === 'restored') {
    return <Answer lead={t`Power restored`} figure={end ? time.moment(end) : t`It is back`} />;
  }
  const plannedFor = time.moment(start).toLowerCase();
  const figure = t({ message: 'Cancelled', context: 'shutdown' });
  return <Answer lead={t`It was set for ${plannedFor}`} figure={figure} />;
}

const styles = StyleSheet.create({ answer: { gap: 4 } });
