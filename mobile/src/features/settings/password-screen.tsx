import { useLingui } from '@lingui/react/macro';
import { ChosenPassword } from '@minha-luz/core/api/accounts';
import type { ReactNode } from 'react';

import { useAccount, useSetPassword } from '../../api/accounts';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Screen } from '../../ui/screen';
import { goBack } from '../../ui/screen-frame';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { NewPasswordField } from '../accounts/credential-fields';
import { ProvenSubmitButton } from '../accounts/proven-submit-button';

export function PasswordScreen(): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const account = useAccount().data;
  const save = useSetPassword(() => toast(t`Password saved`));
  const form = useSchemaForm(ChosenPassword, { password: '' });
  const submit = form.handleSubmit((chosen) => save.mutate(chosen, { onSuccess: goBack }));
  return (
    <Screen
      title={account?.hasPassword === false ? t`Set a password` : t`Change password`}
      subtitle={account?.email}
    >
      <Text colour="muted">{t`Your other devices will be signed out. Signing in with a code keeps working.`}</Text>
      <NewPasswordField
        control={form.control}
        name="password"
        label={t`New password`}
        onSend={submit}
      />
      <ProvenSubmitButton label={t`Save`} mutation={save} onPress={submit} />
    </Screen>
  );
}
