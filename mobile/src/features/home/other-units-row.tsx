import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { formatMoney } from '@minha-luz/core/formats/numbers';
import { totalOwed, urgencyOf } from '@minha-luz/core/rules/unit-urgency';
import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useHome } from '../../api/home';
import { Badge } from '../../ui/badge';
import { Rows } from '../../ui/card';
import { Row } from '../../ui/row';
import { useTime } from '../../ui/use-time';
import { useCurrentUnit } from '../units/current-unit';

/** Home is about one unit, so this keeps trouble at the others from going unseen. */
export function OtherUnitsRow(): ReactNode {
  const { t } = useLingui();
  const { today } = useTime();
  const units = useHome().data?.units ?? [];
  const current = useCurrentUnit();
  const count = units.length;
  if (count < 2) return null;

  const others = units.filter(({ id }) => id !== current?.id);
  const urgent = others.filter((unit) => urgencyOf(unit, today) !== 'none').length;
  const owed = formatMoney(totalOwed(units, today).owedCents);
  const warning = t`${plural(urgent, { one: '# other needs attention', other: '# others need attention' })}`;
  return (
    <Rows>
      <Row
        icon={House}
        title={t`Your ${count} units`}
        detail={t`${owed} owed in all`}
        onPress={() => router.push('/units')}
      >
        {urgent > 0 && <Badge tone="warning" icon={TriangleAlert} label={warning} />}
      </Row>
    </Rows>
  );
}
