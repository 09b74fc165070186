import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';

import { useShareMyData } from '../../api/privacy';
import { Rows, Section } from '../../ui/card';
import { Failure } from '../../ui/failure';
import { Row } from '../../ui/row';

export function PrivacySection({ signedIn }: { signedIn: boolean }): ReactNode {
  const { t } = useLingui();
  const share = useShareMyData();
  const shareOnce = (): void => {
    if (!share.isPending) share.mutate();
  };
  return (
    <Section title={t`Privacy`}>
      <Rows>
        <Row
          icon={ShieldCheck}
          title={t`Privacy notice`}
          onPress={() => router.push('/settings/privacy')}
        />
        {signedIn && (
          <Row
            icon={Download}
            title={t`Export my data`}
            detail={
              share.isPending ? t`Preparing the file…` : t`A file with what we keep about you`
            }
            onPress={shareOnce}
          />
        )}
        {signedIn && (
          <Row
            icon={UserRoundX}
            tone="danger"
            title={t`Delete my account`}
            onPress={() => router.push('/settings/delete-account')}
          />
        )}
      </Rows>
      <Failure error={share.error} />
    </Section>
  );
}
