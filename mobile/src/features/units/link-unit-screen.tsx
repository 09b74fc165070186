import { useLingui } from '@lingui/react/macro';
import {
  BillAmount,
  billAmountNeeded,
  type LinkedUnit,
  linkUndone,
  tooManyUnits,
  unitNotFound,
  UnitNumbers,
} from '@minha-luz/core/api/units';
import { TypedMoney } from '@minha-luz/core/formats/numbers';
import { formatTaxId } from '@minha-luz/core/formats/tax-id';
import { unbreakable } from '@minha-luz/core/formats/unbreakable';
import { router } from 'expo-router';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { type ReactNode, useState } from 'react';
import * as v from 'valibot';

import { useAccount } from '../../api/accounts';
import { isTransient } from '../../api/client';
import { TYPED_UNIT, usePrefill } from '../../api/drafts';
import { useLinkUnit } from '../../api/units';
import { useOnline } from '../../device/connection';
import { useProfile } from '../../runtime/runtime';
import { Rows } from '../../ui/card';
import type { WordFailure } from '../../ui/failure';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { ReceivedInvitations } from '../family/received-invitations';
import { useChooseUnit } from './current-unit';

const LinkForm = v.object({
  ...UnitNumbers.entries,
  billAmountCents: v.optional(v.pipe(TypedMoney, BillAmount)),
});

function useLinkFailureText(asksAmount: boolean): WordFailure {
  const { t } = useLingui();
  const phone = unbreakable(useProfile().phones.service);
  return (error) => {
    if (billAmountNeeded.matches(error)) return t`For your safety, also type the amount of a bill.`;
    if (unitNotFound.matches(error))
      return asksAmount
        ? t`Unit not found for this document and amount`
        : t`Unit not found for this document`;
    if (linkUndone.matches(error))
      return t`The holder undid this account's link to the unit. If that was a mistake, call ${phone}.`;
    if (tooManyUnits.matches(error)) return t`This account is full. Unlink a unit first.`;
    return undefined;
  };
}

function ReportWithoutLink({ readTyped }: { readTyped: () => UnitNumbers }): ReactNode {
  const { t } = useLingui();
  const prefill = usePrefill('(account)/report-outage', TYPED_UNIT);
  function openReport(): void {
    const { unitId, taxId } = readTyped();
    if (unitId || taxId) prefill({ unitId, taxId });
    router.push('/report-outage?by=number');
  }
  return (
    <Rows>
      <Row
        icon={ZapOff}
        tone="warning"
        title={t`No power? Report it now`}
        detail={t`It works by the unit number, with no need to link it`}
        onPress={openReport}
      />
    </Rows>
  );
}

export function LinkUnitScreen(): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const online = useOnline();
  const phone = unbreakable(useProfile().phones.service);
  const chooseUnit = useChooseUnit();
  const account = useAccount().data;
  const ownTaxId = account && formatTaxId(account.taxId);
  const link = useLinkUnit();
  const { control, handleSubmit, getValues, setValue } = useSchemaForm(LinkForm, {
    unitId: '',
    taxId: '',
  });
  const [asksAmount, setAsksAmount] = useState(false);

  const goHome = (): void => router.dismissTo('/');
  const onSuccess = (unit: LinkedUnit): void => {
    chooseUnit(unit.id);
    toast(t`Unit linked`);
    goHome();
  };
  const onError = (error: Error): void => {
    if (!billAmountNeeded.matches(error)) return;
    setValue('billAmountCents', '');
    setAsksAmount(true);
  };
  const send = handleSubmit((numbers) => link.mutate(numbers, { onSuccess, onError }));

  return (
    <Screen title={t`Link unit`}>
      <ReceivedInvitations onAccepted={goHome} />
      <Text colour="muted">{t`The unit's number is at the top of your electricity bill.`}</Text>
      <TextField
        control={control}
        name="unitId"
        kind="integer"
        label={t`Unit number`}
        hint={t`The new one, with 15 digits, or the old, shorter one.`}
      />
      <TextField
        control={control}
        name="taxId"
        kind="taxId"
        label={t`Holder's CPF or CNPJ`}
        hint={
          ownTaxId
            ? t`It must be your account's: ${ownTaxId}`
            : t`It must be the same as your account's.`
        }
        onSend={send}
      />
      {asksAmount && (
        <TextField
          control={control}
          name="billAmountCents"
          kind="decimal"
          label={t`Amount of a recent bill`}
          hint={t`The total to pay on any of the last three, in reais. No bill yet? Call ${phone} to put this account's e-mail on file, and link again.`}
          rule={t`Type an amount such as 187,45.`}
          onSend={send}
        />
      )}
      <SubmitButton
        label={t`Link unit`}
        mutation={link}
        wordFailure={useLinkFailureText(asksAmount)}
        onPress={send}
      />
      {(!online || (link.isError && isTransient(link.error))) && (
        <ReportWithoutLink readTyped={getValues} />
      )}
      <Text variant="caption">
        {t`Is the bill in someone else's name? Ask that person to invite you, under Family access.`}
      </Text>
    </Screen>
  );
}
