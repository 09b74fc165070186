import { useLingui } from '@lingui/react/macro';
import type { OutageKind } from '@minha-luz/core/utility/requests';
import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Option } from '../../ui/form/choice-field';

export function useOutageKinds(): Record<OutageKind, Option<OutageKind>> {
  const { t } = useLingui();
  return {
    house: {
      value: 'house',
      icon: House,
      label: t`Whole house`,
      detail: t`Check first that the main breaker is on.`,
    },
    area: {
      value: 'area',
      icon: Building,
      label: t`Neighbourhood`,
      detail: t`The neighbours have no power either.`,
    },
    hazard: {
      value: 'hazard',
      icon: TriangleAlert,
      label: t`Dangerous wire on the ground`,
      detail: t`Or sparks, fire or a fallen pole.`,
    },
  };
}
