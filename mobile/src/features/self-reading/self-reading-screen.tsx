import { useLingui } from '@lingui/react/macro';
import type { ReadingTerms } from '@minha-luz/core/api/self-reading';
import { formatInteger } from '@minha-luz/core/formats/numbers';
import { screenOfProtocol } from '@minha-luz/core/rules/protocol-screen';
import { type ReadingWindow, readingWindows } from '@minha-luz/core/rules/self-reading';
import { formatDay } from '@minha-luz/core/time/days';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { useReadingTerms } from '../../api/self-reading';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Card, Rows } from '../../ui/card';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useTime } from '../../ui/use-time';
import { UnitScreen } from '../units/unit-screen';
import { ReadingForm } from './reading-form';

function NextWindow({ window }: { window: ReadingWindow }): ReactNode {
  const { t } = useLingui();
  const [start, end] = [formatDay(window.startDate), formatDay(window.endDate)];
  return (
    <>
      <Text colour="muted">{t`The next one opens on`}</Text>
      <Text variant="figure">{start}</Text>
      <Text>{t`Come back between ${start} and ${end} to send your reading.`}</Text>
    </>
  );
}

function SentReading({ sent }: { sent: NonNullable<ReadingTerms['sent']> }): ReactNode {
  const { t } = useLingui();
  const value = formatInteger(sent.value);
  return (
    <Banner
      tone="brand"
      icon={CircleCheck}
      title={t`You have sent the reading ${value}`}
      detail={t`If it was wrong, send another to replace it.`}
      onPress={() => router.push(screenOfProtocol(sent.protocolNumber))}
    />
  );
}

function ReadingOrWait({ unitId, terms }: { unitId: string; terms: ReadingTerms }): ReactNode {
  const { t } = useLingui();
  const { open, next } = readingWindows(terms.meter, useTime().today);
  const lastReading = formatInteger(terms.meter.lastReading);
  const day = formatDay(terms.meter.lastReadingDate);

  if (!open) {
    return (
      <>
        <Card>
          <Badge tone="muted" icon={Calendar} label={t`Outside the reading window`} />
          {next ? (
            <NextWindow window={next} />
          ) : (
            <Text>{t`The next window has no dates yet. They will appear here.`}</Text>
          )}
        </Card>
        <Rows>
          <Row title={t`Previous reading`} detail={day} value={lastReading} />
        </Rows>
      </>
    );
  }

  const end = formatDay(open.endDate);
  return (
    <>
      {terms.sent && <SentReading sent={terms.sent} />}
      <Card>
        <Badge tone="brand" icon={Calendar} label={t`Window open until ${end}`} />
        <Text colour="muted">{t`Previous reading, on ${day}`}</Text>
        <Text variant="figure">{lastReading}</Text>
      </Card>
      <ReadingForm unitId={unitId} terms={terms} />
    </>
  );
}

function SelfReading({ unitId }: { unitId: string }): ReactNode {
  return (
    <Loaded query={useReadingTerms(unitId)}>
      {(terms) => <ReadingOrWait unitId={unitId} terms={terms} />}
    </Loaded>
  );
}

export function SelfReadingScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <UnitScreen title={t`Self-reading`} holderOnly>
      {({ id }) => <SelfReading unitId={id} />}
    </UnitScreen>
  );
}
