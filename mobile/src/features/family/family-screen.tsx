import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { UnitScreen } from '../units/unit-screen';
import { FamilyAccess } from './family-access';

export function FamilyScreen(): ReactNode {
  const { t } = useLingui();
  return <UnitScreen title={t`Family access`}>{(unit) => <FamilyAccess unit={unit} />}</UnitScreen>;
}
