import { useLingui } from '@lingui/react/macro';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { useProfile, useSession } from '../../runtime/runtime';
import { Button } from '../../ui/button';
import { Card, Rows, Section } from '../../ui/card';
import { LanguageTabs } from '../../ui/language-tabs';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { NotificationSettings } from '../notices/notification-settings';
import { AccountRows } from './account-rows';
import { PrivacySection } from './privacy-section';
import { useLeave } from './use-leave';

function About(): ReactNode {
  const { t } = useLingui();
  const { app, legalName, dataCredit } = useProfile();
  const version = Constants.expoConfig?.version ?? '';
  const { name } = app;
  return (
    <Section title={t`About`}>
      <Card>
        <Text variant="strong">{t`${name}, version ${version}`}</Text>
        <Text variant="caption">{legalName}</Text>
        <Text variant="caption">{dataCredit}</Text>
      </Card>
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useLingui();
  const signedIn = useSession().token !== null;
  const leave = useLeave();
  return (
    <Screen title={t`Settings`} topLevel>
      {signedIn ? (
        <AccountRows />
      ) : (
        <Rows>
          <Row
            icon={UserRound}
            title={t`Sign in or create account`}
            detail={t`See bills, make requests and get outage alerts`}
            onPress={() => router.push('/sign-in')}
          />
        </Rows>
      )}
      <NotificationSettings />
      <Section title={t`Language`}>
        <LanguageTabs />
      </Section>
      <PrivacySection signedIn={signedIn} />
      {signedIn && <Button variant="danger" icon={LogOut} label={t`Sign out`} onPress={leave} />}
      <About />
    </Screen>
  );
}
