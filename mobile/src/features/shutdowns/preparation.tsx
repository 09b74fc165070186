import { useLingui } from '@lingui/react/macro';
import { unbreakable } from '@minha-luz/core/formats/unbreakable';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { dial } from '../../device/phone';
import { useProfile } from '../../runtime/runtime';
import { Rows, Section } from '../../ui/card';
import { Row } from '../../ui/row';

/** What to do ahead of a scheduled shutdown. */
export function Preparation(): ReactNode {
  const { t } = useLingui();
  const number = unbreakable(useProfile().phones.service);
  return (
    <Section title={t`How to prepare`}>
      <Rows>
        <Row
          icon={BatteryCharging}
          title={t`Charge your phone beforehand`}
          detail={t`Keep the fridge shut, and avoid lifts near the time.`}
        />
        <Row
          icon={TriangleAlert}
          tone="warning"
          title={t`Do not work on the wiring`}
          detail={t`Power may return early, without warning.`}
        />
        <Row
          icon={HeartPulse}
          tone="danger"
          title={t`Does someone rely on medical equipment?`}
          detail={t`Tell us on ${number}.`}
          onPress={() => dial(number)}
        />
      </Rows>
    </Section>
  );
}
