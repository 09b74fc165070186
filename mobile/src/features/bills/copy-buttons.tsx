import { useLingui } from '@lingui/react/macro';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../../ui/button';
import { useCopy } from '../../ui/toast';

export function CopyPixButton({ pixCode }: { pixCode: string }): ReactNode {
  const { t } = useLingui();
  const copy = useCopy();
  return (
    <Button icon={Copy} label={t`Copy Pix`} onPress={() => copy(pixCode, t`Pix code copied`)} />
  );
}

export function CopyBarcodeButton({
  barcode,
  variant,
}: { barcode: string } & Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useLingui();
  const copy = useCopy();
  return (
    <Button
      variant={variant}
      icon={Copy}
      label={t`Copy code`}
      onPress={() => copy(barcode, t`Code copied`)}
    />
  );
}
