import { useLingui } from '@lingui/react/macro';
import { deliveryUnchanged } from '@minha-luz/core/api/digital-bill';
import { Email } from '@minha-luz/core/formats/contact';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { useChangeBillDelivery } from '../../api/digital-bill';
import { Banner } from '../../ui/banner';
import { Rows } from '../../ui/card';
import type { WordFailure } from '../../ui/failure';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { useAccount } from '../../api/accounts';

/** With the switch off, what was typed is kept and not checked. */
const DeliveryChoice = v.variant('digital', [
  v.object({ digital: v.literal(true), email: Email }),
  v.object({ digital: v.literal(false), email: v.string() }),
]);

interface ChangeWords {
  effect: string;
  action: string;
}

function useChangeWords(wasDigital: boolean, digital: boolean): ChangeWords {
  const { t } = useLingui();
  if (!digital) {
    return {
      effect: t`The bill comes on paper again, and no longer by e-mail.`,
      action: t`Go back to paper`,
    };
  }
  if (wasDigital) {
    return { effect: t`The bill goes only to the new e-mail.`, action: t`Change the e-mail` };
  }
  return {
    effect: t`The bill comes only by e-mail, and paper delivery stops. Bills already issued do not change.`,
    action: t`Turn on the digital bill`,
  };
}

interface DeliveryFormProps {
  unitId: string;
  /** Where the bill goes today. Null means paper. */
  current: string | null;
}

export function DeliveryForm({ unitId, current }: DeliveryFormProps): ReactNode {
  const { t } = useLingui();
  const account = useAccount().data;
  const change = useChangeBillDelivery(unitId);
  const form = useSchemaForm(DeliveryChoice, { digital: current !== null, email: current ?? '' });
  const { digital, email } = form.watch();
  const { effect, action } = useChangeWords(current !== null, digital);
  const changed = (digital ? email : null) !== current;

  const turn = (on: boolean): void => {
    form.setValue('digital', on);
    if (email === '' && account) form.setValue('email', account.email);
  };
  const send = form.handleSubmit((choice) =>
    change.mutate({ email: choice.digital ? choice.email : null }),
  );
  const wordFailure: WordFailure = (error) =>
    deliveryUnchanged.matches(error) ? t`The bill is already delivered this way.` : undefined;

  return (
    <>
      <Rows>
        <SwitchRow
          title={t`Receive the bill by e-mail`}
          detail={t`Free of charge, in place of paper`}
          value={digital}
          onChange={turn}
        />
      </Rows>
      {digital && (
        <TextField control={form.control} name="email" kind="email" label={t`Delivery e-mail`} />
      )}
      {changed && (
        <>
          <Banner tone="brand" icon={CalendarDays} title={t`From the next cycle`} detail={effect} />
          {digital && (
            <Text variant="caption">
              {t`By confirming, you consent to receive the bill only at this e-mail. We record your consent under a protocol, and you can withdraw it here at any time.`}
            </Text>
          )}
          <SubmitButton label={action} mutation={change} wordFailure={wordFailure} onPress={send} />
        </>
      )}
    </>
  );
}
