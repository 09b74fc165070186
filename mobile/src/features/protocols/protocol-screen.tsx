import { useLingui } from '@lingui/react/macro';
import type { Protocol } from '@minha-luz/core/api/protocols';
import { formatProtocolNumber } from '@minha-luz/core/formats/ids';
import { hasUndeliveredHazard, isLate, isOpen } from '@minha-luz/core/rules/protocol-status';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';

import { useProtocol } from '../../api/protocols';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, Rows, Section } from '../../ui/card';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useCopy } from '../../ui/toast';
import { useTime } from '../../ui/use-time';
import { NotificationOffer } from '../notices/notification-offer';
import { EmergencyCallButton } from '../outages/emergency-call-button';
import { ReportAgain } from '../outages/report-again';
import { AneelRow } from './aneel-row';
import { Outlook } from './outlook';
import { ProtocolBadges } from './protocol-badges';
import { ProtocolHistory } from './protocol-history';
import { nameOf } from './protocol-words';
import { RequestFacts } from './request-facts';

/** The next level to turn to: the ombudsman, and after it the regulator. */
function Recourse({ protocol }: { protocol: Protocol }): ReactNode {
  const { t } = useLingui();
  const { now } = useTime();
  if (protocol.type === 'ombudsman') {
    return (
      <Rows>
        <AneelRow />
      </Rows>
    );
  }
  if (protocol.status !== 'rejected' && !isLate(protocol, now)) return null;
  return (
    <Rows>
      <Row
        icon={Megaphone}
        title={t`Take it to the ombudsman`}
        onPress={() => router.push(`/ombudsman?protocol=${protocol.number}`)}
      />
    </Rows>
  );
}

function Progress({ protocol }: { protocol: Protocol }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Outlook protocol={protocol} />
      {protocol.status === 'rejected' && <ReportAgain protocol={protocol} />}
      {isOpen(protocol) && <NotificationOffer />}
      <ProtocolHistory protocol={protocol} />
      <Section title={t`What you sent`}>
        {protocol.requests.map(({ details }, index) => (
          <RequestFacts key={index} details={details} />
        ))}
      </Section>
      <Recourse protocol={protocol} />
    </>
  );
}

export function ProtocolScreen(): ReactNode {
  const { t } = useLingui();
  const copy = useCopy();
  const { number, sent } = useLocalSearchParams<{ number: string; sent?: 'now' | 'again' }>();
  const query = useProtocol(number);
  const protocol = query.data;
  const id = protocol?.unitId;

  return (
    <Screen
      title={protocol ? t(nameOf(protocol)) : t`Protocol`}
      subtitle={id ? t`Unit ${id}` : undefined}
    >
      {sent && protocol?.status !== 'rejected' && (
        <Banner
          announced
          tone="brand"
          icon={CircleCheck}
          title={sent === 'now' ? t`We have your request` : t`This was already reported`}
          detail={sent === 'again' ? t`We added your report to the same protocol.` : undefined}
        />
      )}
      {protocol && hasUndeliveredHazard(protocol) && (
        <>
          <Banner
            announced
            tone="danger"
            title={t`Please phone us as well`}
            detail={t`Your hazard report has not reached the operations centre yet.`}
          />
          <EmergencyCallButton />
        </>
      )}
      {/* A number just issued is shown even if the connection drops before the rest arrives. */}
      {(protocol ?? sent) && (
        <Card>
          {protocol && <ProtocolBadges protocol={protocol} />}
          <Text colour="muted">{t`Protocol number`}</Text>
          <Text variant="figure" selectable>
            {formatProtocolNumber(number)}
          </Text>
          <Button
            variant="tinted"
            icon={Copy}
            label={t`Copy number`}
            onPress={() => copy(number, t`Number copied`)}
          />
        </Card>
      )}
      <Loaded query={query}>{(loaded) => <Progress protocol={loaded} />}</Loaded>
    </Screen>
  );
}
