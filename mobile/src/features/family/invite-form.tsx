import { useLingui } from '@lingui/react/macro';
import {
  alreadyHasAccess,
  inviteRelative,
  MAX_RELATIVES_A_UNIT,
  tooManyRelatives,
} from '@minha-luz/core/api/family';
import type { ReactNode } from 'react';

import { useInviteRelative } from '../../api/family';
import { Card } from '../../ui/card';
import type { WordFailure } from '../../ui/failure';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';

export function InviteForm({ unitId }: { unitId: string }): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const invite = useInviteRelative(unitId);
  const form = useSchemaForm(inviteRelative.body, { email: '' });

  const onSuccess = (): void => {
    form.reset();
    toast(t`Invitation sent`);
  };
  const wordFailure: WordFailure = (error) => {
    if (alreadyHasAccess.matches(error)) return t`This person already has access.`;
    if (tooManyRelatives.matches(error))
      return t`A unit takes up to ${MAX_RELATIVES_A_UNIT} guests. Remove someone first.`;
    return undefined;
  };

  return (
    <Card>
      <Text variant="heading">{t`Invite someone`}</Text>
      <Text colour="muted">
        {t`With their own account, they see the bills, copy the codes, report outages and get the alerts. They change nothing in your contract.`}
      </Text>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        autoComplete="off"
        label={t`Their e-mail`}
      />
      <SubmitButton
        label={t`Send invitation`}
        mutation={invite}
        wordFailure={wordFailure}
        onPress={form.handleSubmit((fields) => invite.mutate(fields, { onSuccess }))}
      />
    </Card>
  );
}
