import { useLingui } from '@lingui/react/macro';
import { unbreakable } from '@minha-luz/core/formats/unbreakable';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';

import { composeSms } from '../../device/phone';
import { useProfile } from '../../runtime/runtime';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { CallButton } from '../../ui/call-button';

/** A call and an SMS get through on a signal too weak for data. */
export function OtherChannels({ unitId }: { unitId: string }): ReactNode {
  const { t } = useLingui();
  const { phones } = useProfile();
  const outageSms = unbreakable(phones.outageSms);
  return (
    <Card>
      <Text variant="heading">{t`Report it without internet`}</Text>
      <CallButton phone={phones.emergency} />
      <Button
        variant="tinted"
        icon={MessageSquare}
        label={t`Send an SMS to ${outageSms}`}
        onPress={() => composeSms(outageSms, `SEM LUZ ${unitId}`)}
      />
    </Card>
  );
}
