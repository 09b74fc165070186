import { useLingui } from '@lingui/react/macro';
import {
  billsOverdue,
  Reconnection,
  type ReconnectionTerms,
} from '@minha-luz/core/api/reconnection';
import { formatPhone } from '@minha-luz/core/formats/contact';
import { formatMoney } from '@minha-luz/core/formats/numbers';
import { RECONNECTION_HOURS } from '@minha-luz/core/rules/deadlines';
import { reconnectionRefusal } from '@minha-luz/core/rules/reconnection';
import type { ReactNode } from 'react';

import type { RequestReconnection } from '../../api/reconnection';
import { Rows } from '../../ui/card';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useDraftForm } from '../../ui/form/use-draft-form';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

interface ReconnectionFormProps {
  terms: ReconnectionTerms;
  request: RequestReconnection;
}

export function ReconnectionForm({ terms, request }: ReconnectionFormProps): ReactNode {
  const { t } = useLingui();
  const form = useDraftForm(Reconnection, { phone: formatPhone(terms.phone ?? '') });
  const blocked = reconnectionRefusal(terms) !== null;
  return (
    <>
      <Rows>
        <Row title={t`Reconnection fee`} value={formatMoney(terms.unit.reconnectionFeeCents)} />
        <Row
          title={t`Time to reconnect`}
          detail={t`The clock starts between 8h and 18h of a business day.`}
          value={`${RECONNECTION_HOURS[terms.unit.zone]} h`}
        />
      </Rows>
      <TextField
        control={form.control}
        name="phone"
        kind="phone"
        label={t`Contact phone`}
        hint={t`In case the crew needs to reach you.`}
      />
      <SubmitButton
        label={t`Request reconnection`}
        // The screen itself shows a debt that turned up, and shows when it is gone.
        mutation={billsOverdue.matches(request.error) ? { ...request, error: null } : request}
        disabled={blocked}
        onPress={form.handleSubmit((fields) => request.mutate(fields))}
      />
      {blocked && (
        <Text variant="caption" centred>
          {t`This button turns on by itself when the payment arrives.`}
        </Text>
      )}
    </>
  );
}
