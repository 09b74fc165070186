import { useLingui } from '@lingui/react/macro';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactNode, useState } from 'react';

import { useAccount } from '../../api/accounts';
import { useDeleteAccount } from '../../api/privacy';
import { Rows } from '../../ui/card';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SwitchRow } from '../../ui/switch-row';
import { useToast } from '../../ui/toast';
import { ProvenSubmitButton } from '../accounts/proven-submit-button';
import { useLeave } from './use-leave';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const leave = useLeave();
  const account = useAccount().data;
  const [understood, setUnderstood] = useState(false);
  const deletion = useDeleteAccount(() => {
    toast(t`Your account was deleted`);
    leave();
  });

  return (
    <Screen title={t`Delete my account`} subtitle={account?.email}>
      <Rows>
        <Row
          icon={UserRoundX}
          tone="danger"
          title={t`Your data here is erased`}
          detail={t`Contacts, password, linked units and alerts. Relatives whom you invited lose their access.`}
        />
        <Row
          icon={ClipboardList}
          title={t`Your protocols are kept`}
          detail={t`ANEEL requires their records. Requests under way are still carried out.`}
        />
        <Row
          icon={Zap}
          title={t`Your supply does not change`}
          detail={t`The contract, the bills and any debts stay as they are.`}
        />
      </Rows>
      <Rows>
        <SwitchRow
          title={t`I understand that this cannot be undone`}
          value={understood}
          onChange={setUnderstood}
        />
      </Rows>
      <ProvenSubmitButton
        variant="danger"
        label={t`Delete for good`}
        disabled={!understood}
        mutation={deletion}
        onPress={deletion.mutate}
      />
    </Screen>
  );
}
