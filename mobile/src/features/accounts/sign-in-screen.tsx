import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { usePrefill } from '../../api/drafts';
import { Button } from '../../ui/button';
import { Tabs } from '../../ui/tabs';
import { EntranceScreen } from './entrance-screen';
import { CodeSignIn, PasswordReset, PasswordSignIn } from './sign-in-forms';

const FORMS = { password: PasswordSignIn, code: CodeSignIn, reset: PasswordReset };

export function SignInScreen(): ReactNode {
  const { t } = useLingui();
  const [way, setWay] = useState<keyof typeof FORMS>('password');
  const [address, setAddress] = useState('');
  const prefillSignUp = usePrefill('(entrance)/create-account');
  const Form = FORMS[way];
  const ways = [
    { value: 'password', label: t`With password` },
    { value: 'code', label: t`With a code` },
  ] as const;

  return (
    <EntranceScreen
      title={way === 'reset' ? t`New password` : t`Sign in`}
      otherwise={{
        question: t`First time here?`,
        label: t`Create account`,
        pathname: '/create-account',
        onLeave() {
          if (address.includes('@')) prefillSignUp({ email: address });
        },
      }}
    >
      {way !== 'reset' && (
        <Tabs label={t`How to sign in`} options={ways} value={way} onChange={setWay} />
      )}
      <Form address={address} onAddress={({ nativeEvent }) => setAddress(nativeEvent.text)} />
      {way === 'password' && (
        <Button variant="plain" label={t`I forgot my password`} onPress={() => setWay('reset')} />
      )}
      {way === 'reset' && (
        <Button
          variant="plain"
          label={t`I remembered my password`}
          onPress={() => setWay('password')}
        />
      )}
    </EntranceScreen>
  );
}
