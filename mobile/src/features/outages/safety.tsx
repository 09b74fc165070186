import { useLingui } from '@lingui/react/macro';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import { Rows } from '../../ui/card';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { EmergencyCallButton } from './emergency-call-button';

export function SafetyGuidance(): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Banner tone="danger" title={t`Treat every fallen wire as live`} />
      <Rows>
        <Row
          tone="danger"
          icon={Footprints}
          title={t`Stay at least 10 metres away`}
          detail={t`Leave in short steps, and keep people and animals away.`}
        />
        <Row
          tone="danger"
          icon={Hand}
          title={t`Touch nothing that it touches`}
          detail={t`Fences, puddles and branches carry the current.`}
        />
        <Row
          tone="danger"
          icon={Car}
          title={t`If it is on your car, stay inside`}
          detail={t`Only if there is fire, jump clear with your feet together.`}
        />
        <Row
          tone="danger"
          icon={Ambulance}
          title={t`Do not touch someone who was shocked`}
          detail={t`Call the fire brigade on 193 or an ambulance on 192.`}
        />
      </Rows>
      <EmergencyCallButton />
    </>
  );
}

export function SafetyScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Fallen wire`}>
      <SafetyGuidance />
    </Screen>
  );
}
