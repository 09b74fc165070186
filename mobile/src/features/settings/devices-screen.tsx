import { useLingui } from '@lingui/react/macro';
import type { OpenSession } from '@minha-luz/core/api/sessions';
import Check from 'lucide-react-native/icons/check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useState } from 'react';

import { useEndOtherSessions, useEndSession, useOpenSessions } from '../../api/sessions';
import { Badge } from '../../ui/badge';
import { Rows } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { SubmitButton } from '../../ui/form/submit-button';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useTime } from '../../ui/use-time';

function DeviceRow({ session }: { session: OpenSession }): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const end = useEndSession(session.id, () => toast(t`Device signed out`));
  const name = session.deviceName ?? t`Unnamed device`;
  const since = useTime().moment(session.createdAt);
  return (
    <>
      <Row
        icon={Smartphone}
        title={name}
        detail={t`Signed in: ${since}`}
        onPress={session.current ? undefined : () => setAsking(true)}
      >
        {session.current && <Badge tone="brand" icon={Check} label={t`This device`} />}
      </Row>
      {asking && (
        <ConfirmSheet
          title={t`Sign out ${name}?`}
          detail={t`It will lose access to your account and stop getting alerts.`}
          label={t`Sign it out`}
          mutation={end}
          onConfirm={end.mutate}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function Devices({ sessions }: { sessions: OpenSession[] }): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const endOthers = useEndOtherSessions(() => toast(t`Other devices signed out`));
  const alone = sessions.every(({ current }) => current);
  return (
    <>
      <Text colour="muted">
        {alone
          ? t`Only this device is signed in to your account.`
          : t`If you do not recognise a device, sign it out and change your password.`}
      </Text>
      <Rows>
        {sessions.map((session) => (
          <DeviceRow key={session.id} session={session} />
        ))}
      </Rows>
      {!alone && (
        <SubmitButton
          variant="danger"
          label={t`Sign out all the others`}
          mutation={endOthers}
          onPress={endOthers.mutate}
        />
      )}
    </>
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Signed-in devices`}>
      <Loaded query={useOpenSessions()}>{({ sessions }) => <Devices sessions={sessions} />}</Loaded>
    </Screen>
  );
}
