import { useLingui } from '@lingui/react/macro';
import { unbreakable } from '@minha-luz/core/formats/unbreakable';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { dial } from '../device/phone';
import { Button, type ButtonProps } from './button';

export function CallButton({
  phone,
  variant,
}: { phone: string } & Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useLingui();
  const number = unbreakable(phone);
  return (
    <Button variant={variant} icon={Phone} label={t`Call ${number}`} onPress={() => dial(phone)} />
  );
}
