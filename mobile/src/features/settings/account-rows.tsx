import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Contact from 'lucide-react-native/icons/contact';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { useAccount } from '../../api/accounts';
import { useHome } from '../../api/home';
import { Rows } from '../../ui/card';
import { Row } from '../../ui/row';

/** The rows work before the account has loaded, which only adds their details. */
export function AccountRows(): ReactNode {
  const { t } = useLingui();
  const account = useAccount().data;
  const count = useHome().data?.units.length;
  return (
    <Rows>
      <Row
        icon={Contact}
        title={t`Contact data`}
        detail={account?.email}
        onPress={() => router.push('/contact')}
      />
      <Row
        icon={House}
        title={t`My units`}
        detail={
          count ? t`${plural(count, { one: '# linked unit', other: '# linked units' })}` : undefined
        }
        onPress={() => router.push('/units')}
      />
      <Row
        icon={KeyRound}
        title={account?.hasPassword === false ? t`Set a password` : t`Change password`}
        onPress={() => router.push('/settings/password')}
      />
      <Row
        icon={Smartphone}
        title={t`Signed-in devices`}
        onPress={() => router.push('/settings/devices')}
      />
    </Rows>
  );
}
