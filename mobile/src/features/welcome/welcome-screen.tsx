import { useLingui } from '@lingui/react/macro';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePreference, useSession } from '../../runtime/runtime';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { LanguageTabs } from '../../ui/language-tabs';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { BrandBanner } from '../home/home-banner';
import { EmergencyCallButton } from '../outages/emergency-call-button';
import { VISITING } from './visiting';

export function WelcomeScreen(): ReactNode {
  const { t } = useLingui();
  const [, setVisiting] = usePreference(VISITING);
  if (useSession().token) return <Redirect href="/" />;

  const visit = (): void => {
    setVisiting(true);
    router.replace('/');
  };
  return (
    <Screen title={t`Welcome`} banner={<BrandBanner />}>
      <Card>
        <Text variant="figure" style={styles.lead}>{t`Your electricity, without the queue`}</Text>
        <Text
          colour="muted"
          style={styles.pitch}
        >{t`Get your bill, report an outage and know when the power is back.`}</Text>
        <Button label={t`Sign in`} onPress={() => router.push('/sign-in')} />
        <Button
          variant="tinted"
          label={t`Create account`}
          onPress={() => router.push('/create-account')}
        />
        <Button variant="plain" label={t`Continue without account`} onPress={visit} />
      </Card>
      <Banner
        tone="warning"
        title={t`Fallen wire? Stay away`}
        detail={t`It can kill even when it looks dead. See what to do.`}
        onPress={() => router.push('/safety')}
      />
      <EmergencyCallButton />
      <LanguageTabs />
    </Screen>
  );
}

const styles = StyleSheet.create({ lead: { marginTop: 8 }, pitch: { marginBottom: 16 } });
