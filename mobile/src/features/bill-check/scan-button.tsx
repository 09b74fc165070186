import { useLingui } from '@lingui/react/macro';
import { PaymentLine } from '@minha-luz/core/formats/payment-code';
import { type BarcodeScanningResult, CameraView, useCameraPermissions } from 'expo-camera';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import * as v from 'valibot';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';

export function ScanButton({ onCode }: { onCode: (code: string) => void }): ReactNode {
  const { t } = useLingui();
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [camera, setCamera] = useState<'closed' | 'open' | 'denied'>('closed');

  async function open(): Promise<void> {
    setCamera((await requestPermission()).granted ? 'open' : 'denied');
  }

  function accept({ type, data }: BarcodeScanningResult): void {
    // Bars that are only partly in view read as a shorter number, so the camera keeps looking.
    if (type !== 'qr' && !v.is(PaymentLine, data)) return;
    setCamera('closed');
    onCode(data);
  }

  return (
    <>
      <Button variant="tinted" icon={ScanLine} label={t`Scan code`} onPress={() => void open()} />
      {camera === 'denied' && (
        <Banner
          tone="warning"
          title={t`The camera is not allowed`}
          detail={t`Enable it in system settings, or type the code.`}
          onPress={() => void Linking.openSettings()}
        />
      )}
      {camera === 'open' && (
        <Sheet tall title={t`Scan code`} onClose={() => setCamera('closed')}>
          <Text colour="muted">{t`Point at the Pix QR code, or fit the whole barcode in view.`}</Text>
          <CameraView
            accessible
            aria-label={t`Camera view`}
            // Despite its name, "itf14" reads Interleaved 2 of 5 of any length on both systems.
            barcodeScannerSettings={{ barcodeTypes: ['qr', 'itf14'] }}
            onBarcodeScanned={accept}
            style={styles.camera}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
});
