import { useLingui } from '@lingui/react/macro';
import type { BillDelivery } from '@minha-luz/core/api/digital-bill';
import type { HomeUnit } from '@minha-luz/core/api/home';
import { formatProtocolNumber } from '@minha-luz/core/formats/ids';
import { screenOfProtocol } from '@minha-luz/core/rules/protocol-screen';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useBillDelivery } from '../../api/digital-bill';
import { Card } from '../../ui/card';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useTime } from '../../ui/use-time';
import { ConfirmLink } from '../units/confirm-link';
import { UnitScreen } from '../units/unit-screen';
import { DeliveryForm } from './delivery-form';

function ConsentRow({ delivery: { email, consent } }: { delivery: BillDelivery }): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  if (!consent) return null;
  const when = time.moment(consent.recordedAt);
  const number = formatProtocolNumber(consent.protocolNumber);
  return (
    <Row
      icon={ShieldCheck}
      title={email ? t`Consent recorded` : t`Consent withdrawn`}
      detail={t`${when} · protocol ${number}`}
      onPress={() => router.push(screenOfProtocol(consent.protocolNumber))}
    />
  );
}

function DeliveryCard({ delivery }: { delivery: BillDelivery }): ReactNode {
  const { t } = useLingui();
  return (
    <Card>
      <Text colour="muted">{t`Your bill arrives`}</Text>
      <Text variant="figure">{delivery.email ? t`By e-mail` : t`On paper`}</Text>
      {delivery.email !== null && <Text>{delivery.email}</Text>}
      <ConsentRow delivery={delivery} />
    </Card>
  );
}

function DigitalBill({ unit }: { unit: HomeUnit }): ReactNode {
  const { t } = useLingui();
  const reason = t`Only the holder may change where the bill goes.`;
  return (
    <Loaded query={useBillDelivery(unit.id)}>
      {(delivery) => (
        <>
          <DeliveryCard delivery={delivery} />
          {unit.confirmed ? (
            <DeliveryForm key={delivery.email} unitId={unit.id} current={delivery.email} />
          ) : (
            <ConfirmLink unitId={unit.id} reason={reason} />
          )}
        </>
      )}
    </Loaded>
  );
}

export function DigitalBillScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <UnitScreen holderOnly title={t`Digital bill`}>
      {(unit) => <DigitalBill unit={unit} />}
    </UnitScreen>
  );
}
