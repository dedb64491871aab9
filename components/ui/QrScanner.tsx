import { type BarcodeSettings, CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLatest } from '@/hooks/useLatest';

import { type QrScannerProps, SCANNER_LABEL, scannerStyles, useFirstReading } from './scanner';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

/** Asks for the camera when mounted, and holds it until unmounted. */
export function QrScanner({ onScan, onProblem }: QrScannerProps): ReactElement {
  const [permission, requestPermission] = useCameraPermissions({ get: false });
  const read = useFirstReading(onScan);
  const report = useLatest(onProblem);

  useEffect(() => {
    requestPermission().then(
      ({ granted }) => granted || report.current('denied'),
      () => report.current('unavailable'),
    );
  }, [requestPermission, report]);

  return (
    <View accessible role="img" aria-label={SCANNER_LABEL} style={scannerStyles.frame}>
      {permission?.granted && (
        <CameraView
          facing="back"
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => read(data)}
          onMountError={() => onProblem('unavailable')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
