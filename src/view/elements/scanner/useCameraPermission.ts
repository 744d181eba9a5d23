import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDependencies } from '../../../hooks/useDependencies';

type CameraPermission = 'requesting' | 'granted' | 'denied';

/** Asks on mount, and notices a permission that the owner grants in the system settings. */
export function useCameraPermission(): CameraPermission {
  const { barcodeScanner, crashReporter } = useDependencies();
  const [permission, setPermission] = useState<CameraPermission>(() =>
    barcodeScanner.hasPermission() ? 'granted' : 'requesting',
  );

  useEffect(() => {
    if (barcodeScanner.hasPermission()) {
      return;
    }
    barcodeScanner.requestPermission().then(
      isGranted => setPermission(isGranted ? 'granted' : 'denied'),
      (error: unknown) => {
        crashReporter.report(error);
        setPermission('denied');
      },
    );
    const subscription = AppState.addEventListener('change', () => {
      if (barcodeScanner.hasPermission()) {
        setPermission('granted');
      }
    });
    return () => subscription.remove();
  }, [barcodeScanner, crashReporter]);

  return permission;
}
