import { useLingui } from '@lingui/react/macro';
import type { Person, SentInvitation } from '@minha-luz/core/api/family';
import Mail from 'lucide-react-native/icons/mail';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { useCancelInvitation, useEndAccess } from '../../api/family';
import type { Change } from '../../api/use-change';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Row } from '../../ui/row';
import { useTime } from '../../ui/use-time';

interface RemovableRowProps extends ComponentProps<typeof Row> {
  question: { title: string; detail: string; label: string };
  removal: Change;
}

function RemovableRow({ question, removal, ...row }: RemovableRowProps): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row {...row} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          {...question}
          mutation={removal}
          onConfirm={() => removal.mutate()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function usePersonWords(person: Person): { standing: string; consequence: string } {
  const { t } = useLingui();
  const { email } = person;
  const age = useTime().age(person.linkedAt);
  if (person.role === 'relative') {
    return {
      standing: t`Accepted the invitation ${age}`,
      consequence: t`${email} stops seeing this unit's bills and alerts at once.`,
    };
  }
  if (person.confirmed) {
    return {
      standing: t`Also a confirmed holder, linked ${age}`,
      consequence: t`${email} loses access at once, but can link the unit again. If you do not know this account, update your contact data too.`,
    };
  }
  return {
    standing: t`Linked with your CPF or CNPJ ${age}, not confirmed`,
    consequence: t`${email} loses access at once, and cannot link this unit again.`,
  };
}

export function PersonRow({ unitId, person }: { unitId: string; person: Person }): ReactNode {
  const { t } = useLingui();
  const { standing, consequence } = usePersonWords(person);
  const doubtful = person.role === 'holder' && !person.confirmed;
  return (
    <RemovableRow
      icon={doubtful ? TriangleAlert : UserRound}
      tone={doubtful ? 'warning' : 'brand'}
      title={person.email}
      detail={standing}
      question={{ title: t`End this access?`, detail: consequence, label: t`Yes, end access` }}
      removal={useEndAccess(unitId, person.id)}
    />
  );
}

interface InvitationRowProps {
  unitId: string;
  invitation: SentInvitation;
}

export function InvitationRow({ unitId, invitation }: InvitationRowProps): ReactNode {
  const { t } = useLingui();
  const { id, email, expiresAt } = invitation;
  const expiry = useTime().moment(expiresAt).toLowerCase();
  return (
    <RemovableRow
      icon={Mail}
      tone="muted"
      title={email}
      detail={t`Invitation open until ${expiry}`}
      question={{
        title: t`Cancel this invitation?`,
        detail: t`${email} will no longer be able to accept it.`,
        label: t`Yes, cancel it`,
      }}
      removal={useCancelInvitation(unitId, id)}
    />
  );
}
