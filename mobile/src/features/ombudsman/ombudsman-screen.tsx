import { useLingui } from '@lingui/react/macro';
import type { Protocol } from '@minha-luz/core/api/protocols';
import { isOpen } from '@minha-luz/core/rules/protocol-status';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { dial } from '../../device/phone';
import { useProfile } from '../../runtime/runtime';
import { Rows, Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Tabs } from '../../ui/tabs';
import { Text } from '../../ui/text';
import { AneelRow } from '../protocols/aneel-row';
import { ProtocolRow } from '../protocols/protocol-row';
import { LetterForm } from './letter-form';
import { ProtocolPages } from './protocol-pages';

function PastLetter({ protocol }: { protocol: Protocol }): ReactNode {
  const details = protocol.requests[0]?.details;
  const answer = isOpen(protocol) ? null : protocol.events.at(-1)?.note;
  return (
    <ProtocolRow
      protocol={protocol}
      title={details?.type === 'ombudsman' ? details.subject : undefined}
    >
      {answer ? <Text numberOfLines={4}>{answer}</Text> : null}
    </ProtocolRow>
  );
}

export function OmbudsmanScreen(): ReactNode {
  const { t } = useLingui();
  const { ombudsman } = useProfile().phones;
  const [writing, setWriting] = useState(true);
  const tabs = [
    { value: true, label: t`New request` },
    { value: false, label: t`Past requests` },
  ];
  return (
    <Screen title={t`Ombudsman`}>
      <Tabs label={t`Ombudsman`} options={tabs} value={writing} onChange={setWriting} />
      {/* Hidden rather than removed, so that a look at past requests loses nothing typed. */}
      <View style={writing ? styles.form : styles.hidden}>
        <LetterForm />
      </View>
      {!writing && (
        <ProtocolPages
          type="ombudsman"
          whyEmpty={t`What you send to the ombudsman appears here, with its answer.`}
        >
          {(protocol) => <PastLetter protocol={protocol} />}
        </ProtocolPages>
      )}
      <Section title={t`By phone`}>
        <Rows>
          <Row
            icon={Phone}
            title={t`Call the ombudsman`}
            detail={ombudsman}
            onPress={() => dial(ombudsman)}
          />
          <AneelRow />
        </Rows>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: 12 }, hidden: { display: 'none' } });
