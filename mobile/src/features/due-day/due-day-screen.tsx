import { useLingui } from '@lingui/react/macro';
import type { DueDayTerms } from '@minha-luz/core/api/due-day';
import { formatProtocolNumber } from '@minha-luz/core/formats/ids';
import { dueDayFixedUntil } from '@minha-luz/core/rules/due-day';
import { screenOfProtocol } from '@minha-luz/core/rules/protocol-screen';
import { formatDay } from '@minha-luz/core/time/days';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';

import { type ChangeDueDay, useChangeDueDay, useDueDayTerms } from '../../api/due-day';
import { Banner } from '../../ui/banner';
import { Card, Rows } from '../../ui/card';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useTime } from '../../ui/use-time';
import { UnitScreen } from '../units/unit-screen';
import { DueDayForm } from './due-day-form';

function ChangeOrWait({ terms, change }: { terms: DueDayTerms; change: ChangeDueDay }): ReactNode {
  const { t } = useLingui();
  const { dueDay, protocolNumber } = terms;
  const fixedUntil = dueDayFixedUntil(terms, useTime().today);
  const day = fixedUntil && formatDay(fixedUntil);
  return (
    <>
      <Card>
        <Text colour="muted">{t`Your bills are due every month on`}</Text>
        <Text variant="figure">{t`Day ${dueDay}`}</Text>
      </Card>
      {day !== null && (
        <Banner
          announced
          tone="warning"
          icon={CalendarClock}
          title={t`You can change it again from ${day}.`}
          detail={t`The due day can be changed once every 12 months.`}
        />
      )}
      {protocolNumber !== null && (
        <Rows>
          <Row
            icon={ClipboardList}
            title={day ? t`Your last change` : t`A change is under way`}
            detail={formatProtocolNumber(protocolNumber)}
            onPress={() => router.push(screenOfProtocol(protocolNumber))}
          />
        </Rows>
      )}
      {day === null && protocolNumber === null && <DueDayForm terms={terms} change={change} />}
    </>
  );
}

function DueDay({ unitId }: { unitId: string }): ReactNode {
  const change = useChangeDueDay(unitId);
  return (
    <Loaded query={useDueDayTerms(unitId, change)}>
      {(terms) => <ChangeOrWait terms={terms} change={change} />}
    </Loaded>
  );
}

export function DueDayScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <UnitScreen title={t`Due date`} holderOnly>
      {({ id }) => <DueDay unitId={id} />}
    </UnitScreen>
  );
}
