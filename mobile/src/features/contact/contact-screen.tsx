import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ContactStatus } from '@minha-luz/core/api/contact';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useContact } from '../../api/contact';
import { useProfile } from '../../runtime/runtime';
import { Banner } from '../../ui/banner';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ContactForm } from './contact-form';

/** What saving will do to the utility's records. */
function Reach({ status }: { status: ContactStatus }): ReactNode {
  const { t } = useLingui();
  const { name } = useProfile();
  const { differsOnFile, unverifiedUnitIds } = status;
  const [firstUnverified] = unverifiedUnitIds;
  const count = unverifiedUnitIds.length;
  return (
    <>
      <Text colour="muted">{t`This is how ${name} reaches you, and how you sign in.`}</Text>
      {differsOnFile && (
        <Banner
          tone="brand"
          title={t`The utility has other details on file`}
          detail={t`Save to replace them with the ones below.`}
        />
      )}
      {firstUnverified !== undefined && (
        <Banner
          tone="warning"
          title={t`An agent will verify the change for ${plural(count, { one: '# unit', other: '# units' })}`}
          detail={t`If you still have the contact on file, confirm the link and the change is immediate.`}
          onPress={() => router.push(`/units/${firstUnverified}`)}
        />
      )}
    </>
  );
}

export function ContactScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Contact data`}>
      <Loaded query={useContact()}>
        {(status) => (
          <>
            <Reach status={status} />
            <ContactForm status={status} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
