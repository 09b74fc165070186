import { useLingui } from '@lingui/react/macro';
import {
  nothingOverdue,
  paidInFuture,
  Payment,
  Reconnection,
  type ReconnectionTerms,
} from '@minha-luz/core/api/reconnection';
import { formatPhone } from '@minha-luz/core/formats/contact';
import { formatMoney } from '@minha-luz/core/formats/numbers';
import { TypedDay } from '@minha-luz/core/formats/typed-day';
import { Refusal } from '@minha-luz/core/http/refusal';
import { WRONGFUL_CUT_HOURS } from '@minha-luz/core/rules/deadlines';
import {
  hourOfPaymentMatters,
  judgePaymentNotice,
  type PaymentNoticeVerdict,
} from '@minha-luz/core/rules/reconnection';
import { formatDay } from '@minha-luz/core/time/days';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import type { SendPaymentNotice } from '../../api/reconnection';
import { choosePdf } from '../../device/documents';
import { useProfile } from '../../runtime/runtime';
import { Card } from '../../ui/card';
import type { WordFailure } from '../../ui/failure';
import { ChoiceField } from '../../ui/form/choice-field';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useDraftForm } from '../../ui/form/use-draft-form';
import { Text } from '../../ui/text';
import { useTime } from '../../ui/use-time';
import { AttachmentField, useFileFailure } from '../attachments/attachment-field';
import { useAttachment } from '../attachments/use-attachment';
import { CHANNEL_NAMES } from '../bills/bill-words';

const TypedPayment = v.object({ ...Payment.entries, paidDate: TypedDay });
const Fields = v.object({ ...TypedPayment.entries, ...Reconnection.entries });

function useNoticeFailure(): WordFailure {
  const { t } = useLingui();
  const wordFileFailure = useFileFailure();
  return (error) => {
    if (paidInFuture.matches(error))
      return t`This day has not come yet. A scheduled payment does not count.`;
    if (nothingOverdue.matches(error)) {
      return t`We already have this payment. Go back and request the reconnection.`;
    }
    return wordFileFailure(error);
  };
}

function Prospect({
  verdict,
  feeCents,
}: {
  verdict: PaymentNoticeVerdict;
  feeCents: number;
}): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  const fee = formatMoney(feeCents);
  return (
    <Card accessible>
      <Text colour="muted">{t`If the receipt is accepted, the power is due back by`}</Text>
      <Text variant="figure">{time.moment(verdict.deadline)}</Text>
      <Text>
        {verdict.wrongfulCut
          ? t`You paid in time to prevent the cut, so the deadline is ${WRONGFUL_CUT_HOURS} h.`
          : t`The reconnection fee is ${fee}.`}
      </Text>
    </Card>
  );
}

interface PaymentNoticeFormProps {
  terms: ReconnectionTerms;
  notice: SendPaymentNotice;
}

export function PaymentNoticeForm({ terms, notice }: PaymentNoticeFormProps): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  const profile = useProfile();
  const wordFailure = useNoticeFailure();
  const proof = useAttachment();
  const { control, watch, handleSubmit, formState } = useDraftForm(Fields, {
    channel: 'pix',
    paidDate: formatDay(time.today),
    phone: formatPhone(terms.phone ?? ''),
  });

  const { unit } = terms;
  const { success: told, output: payment } = v.safeParse(TypedPayment, watch());
  const asksHour = told && hourOfPaymentMatters(unit, payment, profile.timeZone);
  // No answer is assumed: the wrong one would cost the customer the shorter deadline.
  const lacksHour = asksHour && watch('paidBeforeCut') === undefined;
  const verdict = told && !lacksHour ? judgePaymentNotice(terms, payment, time.now, profile) : null;
  const hour = unit.cut ? time.clock(unit.cut.at) : '';
  const hours = [
    { value: true, label: t`Before ${hour}` },
    { value: false, label: t`After ${hour}` },
  ];
  const channels = Payment.entries.channel.options.map((value) => ({
    value,
    label: t(CHANNEL_NAMES[value]),
  }));
  const send = handleSubmit((fields) => {
    if (proof.data && verdict && !(verdict instanceof Refusal))
      notice.mutate({ ...fields, proof: proof.data.base64 });
  });

  return (
    <>
      <ChoiceField
        control={control}
        name="channel"
        label={t`How did you pay?`}
        options={channels}
      />
      <TextField
        control={control}
        name="paidDate"
        kind="day"
        label={t`Date of payment`}
        error={wordFailure(verdict)}
      />
      {asksHour && (
        <ChoiceField
          control={control}
          name="paidBeforeCut"
          label={t`At what time?`}
          options={hours}
          missing={formState.isSubmitted && lacksHour}
        />
      )}
      <TextField control={control} name="phone" kind="phone" label={t`Contact phone`} />
      <AttachmentField
        label={t`Receipt`}
        attaching={proof}
        choosePdf={choosePdf}
        missing={formState.isSubmitted ? t`Attach a photo or a PDF of the receipt.` : undefined}
      />
      {verdict && !(verdict instanceof Refusal) && (
        <Prospect verdict={verdict} feeCents={unit.reconnectionFeeCents} />
      )}
      <SubmitButton
        label={t`Send receipt`}
        mutation={notice}
        disabled={proof.isPending}
        wordFailure={wordFailure}
        onPress={send}
      />
    </>
  );
}
