import { useLingui } from '@lingui/react/macro';
import type { ReceivedInvitation } from '@minha-luz/core/api/family';
import { tooManyUnits } from '@minha-luz/core/api/units';
import { municipalityName } from '@minha-luz/core/profile';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import {
  useAcceptInvitation,
  useDeclineInvitation,
  useReceivedInvitations,
} from '../../api/family';
import { useOnline } from '../../device/connection';
import { useProfile } from '../../runtime/runtime';
import { Badge } from '../../ui/badge';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { Failure, type WordFailure } from '../../ui/failure';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useChooseUnit } from '../units/current-unit';

function Offer({ invitation }: { invitation: ReceivedInvitation }): ReactNode {
  const { t } = useLingui();
  const { invitedBy, address, municipalityId } = invitation;
  const city = municipalityName(useProfile(), municipalityId);
  return (
    <>
      <Badge tone="brand" icon={UsersRound} label={t`Invitation`} />
      <Text variant="heading">{`${address} · ${city}`}</Text>
      <Text colour="muted">
        {t`${invitedBy} invited you to see this unit's bills and get its alerts.`}
      </Text>
    </>
  );
}

/** The invitations that wait for this account's answer. Accepting one makes its unit current. */
export function ReceivedInvitations({ onAccepted }: { onAccepted?: () => void }): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const chooseUnit = useChooseUnit();
  const accept = useAcceptInvitation();
  const decline = useDeclineInvitation();
  const disabled = !useOnline() || accept.isPending || decline.isPending;

  const onSuccess = ({ unitId }: { unitId: string }): void => {
    chooseUnit(unitId);
    toast(t`Invitation accepted`);
    onAccepted?.();
  };
  const wordFailure: WordFailure = (error) =>
    tooManyUnits.matches(error) ? t`This account is full. Unlink a unit first.` : undefined;
  const last = accept.submittedAt > decline.submittedAt ? accept : decline;

  return useReceivedInvitations().map((invitation) => (
    <Card key={invitation.id}>
      <Offer invitation={invitation} />
      {last.variables === invitation.id && <Failure error={last.error} word={wordFailure} />}
      <ButtonRow>
        <Button
          label={t`Accept`}
          disabled={disabled}
          onPress={() => accept.mutate(invitation.id, { onSuccess })}
        />
        <Button
          variant="tinted"
          label={t`Decline`}
          disabled={disabled}
          onPress={() => decline.mutate(invitation.id)}
        />
      </ButtonRow>
    </Card>
  ));
}
