import { useLingui } from '@lingui/react/macro';
import { formatPhone } from '@minha-luz/core/formats/contact';
import { formatProtocolNumber } from '@minha-luz/core/formats/ids';
import { formatInteger, formatMoney } from '@minha-luz/core/formats/numbers';
import { formatDay } from '@minha-luz/core/time/days';
import type { RequestDetails } from '@minha-luz/core/utility/requests';
import type { ReactNode } from 'react';

import { Rows } from '../../ui/card';
import { Row } from '../../ui/row';
import { CHANNEL_NAMES } from '../bills/bill-words';
import { useOutageKinds } from '../outages/outage-kinds';
import { LETTER_KIND_NAMES } from './protocol-words';

/** A short answer is a `value`, and the customer's own prose a `detail`. */
interface Fact {
  title: string;
  value?: string | null;
  detail?: string;
}

function useFacts(details: RequestDetails): Fact[] {
  const { t } = useLingui();
  const outageKinds = useOutageKinds();
  switch (details.type) {
    case 'outage':
      return [
        { title: t`Unit number`, value: details.unverified?.unitNumber },
        { title: t`Problem`, value: outageKinds[details.kind].label },
        { title: t`Note`, detail: details.note },
      ];
    case 'selfReading':
      return [
        { title: t`Reading`, value: formatInteger(details.value) },
        { title: t`Consumption`, value: `${formatInteger(details.consumptionKwh)} kWh` },
      ];
    case 'dueDate':
      return [{ title: t`New due day`, value: String(details.dueDay) }];
    case 'reconnection':
      return [
        { title: t`Contact phone`, value: formatPhone(details.phone) },
        { title: t`Reconnection fee`, value: formatMoney(details.feeCents) },
      ];
    case 'paymentNotice':
      return [
        { title: t`Paid on`, value: formatDay(details.paidDate) },
        { title: t`Paid through`, value: t(CHANNEL_NAMES[details.channel]) },
        { title: t`Contact phone`, value: formatPhone(details.phone) },
      ];
    case 'contact':
      return [
        { title: t`E-mail`, value: details.email },
        { title: t`Mobile`, value: details.mobile && formatPhone(details.mobile) },
        { title: t`Landline`, value: details.landline && formatPhone(details.landline) },
      ];
    case 'digitalBill':
      return [{ title: t`Bill delivery`, value: details.email ?? t`On paper` }];
    case 'ombudsman':
      return [
        { title: t`Type of request`, value: t(LETTER_KIND_NAMES[details.kind]) },
        { title: details.subject, detail: details.text },
        {
          title: t`Earlier protocol`,
          value: details.priorProtocol && formatProtocolNumber(details.priorProtocol),
        },
      ];
  }
}

/** What the customer sent. */
export function RequestFacts({ details }: { details: RequestDetails }): ReactNode {
  const facts = useFacts(details).filter(({ value, detail }) => value ?? detail);
  return (
    <Rows>
      {facts.map(({ title, value, detail }) => (
        <Row key={title} title={title} value={value ?? undefined} detail={detail} />
      ))}
    </Rows>
  );
}
