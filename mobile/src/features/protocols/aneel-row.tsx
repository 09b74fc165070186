import { useLingui } from '@lingui/react/macro';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';

import { dial } from '../../device/phone';
import { Row } from '../../ui/row';

const ANEEL_PHONE = '167';

/** The way on from the ombudsman to the regulator (art. 421). */
export function AneelRow(): ReactNode {
  const { t } = useLingui();
  return (
    <Row
      icon={Landmark}
      title={t`Call ANEEL on ${ANEEL_PHONE}`}
      detail={t`If the ombudsman is late or you disagree with the answer. Have your protocol at hand.`}
      onPress={() => dial(ANEEL_PHONE)}
    />
  );
}
