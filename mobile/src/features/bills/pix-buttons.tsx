import { useLingui } from '@lingui/react/macro';
import { qrDrawing } from '@minha-luz/core/formats/code-drawings';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useProfile } from '../../runtime/runtime';
import { Button, ButtonRow } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { CodePicture } from './code-picture';
import { CopyPixButton } from './copy-buttons';

export function PixButtons({ pixCode }: { pixCode: string }): ReactNode {
  const { t } = useLingui();
  const { name } = useProfile();
  const [showingQr, setShowingQr] = useState(false);
  return (
    <>
      <ButtonRow>
        <CopyPixButton pixCode={pixCode} />
        <Button
          variant="tinted"
          icon={QrCode}
          label={t`Show QR`}
          onPress={() => setShowingQr(true)}
        />
      </ButtonRow>
      {showingQr && (
        <Sheet title={t`Pay by Pix`} onClose={() => setShowingQr(false)}>
          <CodePicture label={t`Pix QR code`} drawing={qrDrawing(pixCode)} style={styles.qr} />
          <Text colour="muted" centred>
            {t`Scan it with the bank's app on another phone, and check that the payee is ${name}.`}
          </Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  qr: { width: 280, height: 280, alignSelf: 'center' },
});
