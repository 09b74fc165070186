import { useLingui } from '@lingui/react/macro';
import { checkPaymentCode } from '@minha-luz/core/api/bill-check';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactNode } from 'react';

import { useCodeCheck } from '../../api/bill-check';
import { useOnline } from '../../device/connection';
import { Button } from '../../ui/button';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { ScanButton } from './scan-button';
import { Verdict } from './verdict';

function PasteButton({ onCode }: { onCode: (code: string) => void }): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  async function paste(): Promise<void> {
    // When pasting is not allowed, a phone gives no text and a browser throws.
    const code = await getStringAsync().catch(() => '');
    if (code) onCode(code);
    else toast(t`Nothing was pasted. Copy the code and paste it into the field.`);
  }
  return (
    <Button
      variant="tinted"
      icon={ClipboardPaste}
      label={t`Paste code`}
      onPress={() => void paste()}
    />
  );
}

function CodeForm({ check }: { check: ReturnType<typeof useCodeCheck> }): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  const form = useSchemaForm(checkPaymentCode.body, { code: '' });
  const send = form.handleSubmit((fields) => check.mutate(fields));
  const fillAndSend = (code: string): void => {
    form.setValue('code', code);
    if (online) void send();
  };
  const typed = form.watch('code').trim();
  const mistyped = check.data?.verdict === 'invalid' && check.variables?.code === typed;

  return (
    <>
      <Text colour="muted">
        {t`Got a bill by message, e-mail or post? We compare its code with the bills really issued for your units.`}
      </Text>
      <PasteButton onCode={fillAndSend} />
      <ScanButton onCode={fillAndSend} />
      <TextField
        control={form.control}
        name="code"
        kind="paragraph"
        autoCapitalize="none"
        autoCorrect={false}
        label={t`Barcode or Pix code`}
        error={
          mistyped ? t`This code is mistyped or incomplete. Compare it with the bill.` : undefined
        }
      />
      <SubmitButton label={t`Check bill`} mutation={check} onPress={send} />
    </>
  );
}

export function BillCheckScreen(): ReactNode {
  const { t } = useLingui();
  const check = useCodeCheck();
  return (
    <Screen title={t`Is this bill real?`}>
      {check.data && check.data.verdict !== 'invalid' ? (
        <>
          <Verdict check={check.data} />
          <Button variant="tinted" label={t`Check another code`} onPress={check.reset} />
        </>
      ) : (
        <CodeForm check={check} />
      )}
    </Screen>
  );
}
