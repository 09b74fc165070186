import { useLingui } from '@lingui/react/macro';
import { unbreakable } from '@minha-luz/core/formats/unbreakable';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { dial } from '../../device/phone';
import { useProfile } from '../../runtime/runtime';
import { Button } from '../../ui/button';

export function EmergencyCallButton(): ReactNode {
  const { t } = useLingui();
  const number = unbreakable(useProfile().phones.emergency);
  return (
    <Button
      variant="danger"
      icon={Phone}
      label={t`Emergency: call ${number}`}
      onPress={() => dial(number)}
    />
  );
}
