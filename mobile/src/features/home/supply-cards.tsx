import { useLingui } from '@lingui/react/macro';
import type { HomeUnit } from '@minha-luz/core/api/home';
import { formatProtocolNumber } from '@minha-luz/core/formats/ids';
import { screenOfProtocol } from '@minha-luz/core/rules/protocol-screen';
import { activeShutdown } from '@minha-luz/core/rules/shutdowns';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Unplug from 'lucide-react-native/icons/unplug';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';

import { useRequestUnderWay } from '../../api/reconnection';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, Rows } from '../../ui/card';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useTime } from '../../ui/use-time';
import { UnderWay } from '../reconnection/under-way';
import { ShutdownHeadline } from '../shutdowns/shutdown-headline';

function OutageCard({ unit }: { unit: HomeUnit }): ReactNode {
  const { t } = useLingui();
  const shutdown = activeShutdown(unit);
  return (
    <Card>
      <Badge tone="warning" icon={ZapOff} label={t`Your unit has no power`} />
      {shutdown ? (
        <>
          <ShutdownHeadline shutdown={shutdown} />
          <Button
            label={t`Follow the repair`}
            onPress={() => router.push(`/shutdowns/${shutdown.id}`)}
          />
        </>
      ) : (
        <>
          <Text colour="muted">{t`Expected back`}</Text>
          <Text variant="figure">{t`No estimate yet`}</Text>
        </>
      )}
    </Card>
  );
}

function CutCard({ unit }: { unit: HomeUnit }): ReactNode {
  const { t } = useLingui();
  const underWay = useRequestUnderWay(unit);
  if (underWay) return <UnderWay {...underWay} />;

  const forSafety = unit.cut?.reason === 'safety';
  return (
    <Card>
      <Badge
        tone="danger"
        icon={Unplug}
        label={forSafety ? t`Cut for safety` : t`Cut for unpaid bills`}
      />
      <Text>
        {forSafety
          ? t`Power returns once the installation is repaired.`
          : t`Once the overdue bills are paid, ask for the reconnection here.`}
      </Text>
      <Button
        label={forSafety ? t`See what to do` : t`Get the power back`}
        onPress={() => router.push('/reconnection')}
      />
    </Card>
  );
}

/** What Home leads with when the unit has no power. */
export function NoPowerCard({ unit }: { unit: HomeUnit }): ReactNode {
  if (unit.supplyStatus === 'normal') return null;
  return unit.supplyStatus === 'cut' ? <CutCard unit={unit} /> : <OutageCard unit={unit} />;
}

/** The utility may take a while to agree that the unit is out. The customer's word shows at once. */
export function OpenReportRow({ protocolNumber }: { protocolNumber: string }): ReactNode {
  const { t } = useLingui();
  const number = formatProtocolNumber(protocolNumber);
  return (
    <Rows>
      <Row
        icon={ClipboardCheck}
        tone="warning"
        title={t`Follow your report`}
        detail={t`Protocol ${number}`}
        onPress={() => router.push(screenOfProtocol(protocolNumber))}
      />
    </Rows>
  );
}

export function PlannedShutdownBanner({ unit }: { unit: HomeUnit }): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  const planned = unit.shutdowns.find(({ status }) => status === 'planned');
  if (!planned) return null;
  return (
    <Banner
      tone="warning"
      icon={CalendarClock}
      title={t`Scheduled shutdown`}
      detail={time.moment(planned.start)}
      onPress={() => router.push(`/shutdowns/${planned.id}`)}
    />
  );
}
