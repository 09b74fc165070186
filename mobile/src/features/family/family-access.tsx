import { useLingui } from '@lingui/react/macro';
import type { HomeUnit } from '@minha-luz/core/api/home';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { usePeople } from '../../api/family';
import { Banner } from '../../ui/banner';
import { Rows } from '../../ui/card';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { ConfirmLink } from '../units/confirm-link';
import { InviteForm } from './invite-form';
import { InvitationRow, PersonRow } from './person-rows';

function People({ unitId }: { unitId: string }): ReactNode {
  const { t } = useLingui();
  return (
    <Loaded query={usePeople(unitId)}>
      {({ people, invitations }) => (
        <Rows>
          <Row
            icon={UserRound}
            title={t`You`}
            detail={people.length > 0 ? t`Holder` : t`Holder. No one else has access.`}
          />
          {people.map((person) => (
            <PersonRow key={person.id} unitId={unitId} person={person} />
          ))}
          {invitations.map((invitation) => (
            <InvitationRow key={invitation.id} unitId={unitId} invitation={invitation} />
          ))}
        </Rows>
      )}
    </Loaded>
  );
}

/** Who has access to a unit. Only a confirmed holder sees them, and invites more. */
export function FamilyAccess({ unit }: { unit: HomeUnit }): ReactNode {
  const { t } = useLingui();
  if (unit.role === 'relative') {
    return (
      <Banner
        tone="brand"
        icon={UsersRound}
        title={t`You follow this unit by invitation`}
        detail={t`You see the bills, report outages and get the alerts. Only the holder changes the contract or invites people.`}
      />
    );
  }
  if (!unit.confirmed) {
    const reason = t`Only the holder may see who has access, and invite someone.`;
    return <ConfirmLink unitId={unit.id} reason={reason} />;
  }
  return (
    <>
      <People unitId={unit.id} />
      <InviteForm unitId={unit.id} />
    </>
  );
}
