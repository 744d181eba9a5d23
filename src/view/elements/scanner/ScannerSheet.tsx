import CameraOff from 'lucide-react-native/icons/camera-off';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { SheetWarning } from '../SheetWarning';
import { createScanFilter } from './createScanFilter';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';

interface ScannerSheetProps {
  /** Called once each time a barcode comes into view. The sheet keeps scanning until its parent unmounts it. */
  onScan: (barcode: string) => void;
  onClose: () => void;
  /** Replaces the hint below the camera. */
  lastResult?: ReactNode;
  footer?: ReactNode;
}

export function ScannerSheet({ onScan, onClose, lastResult, footer }: ScannerSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { barcodeScanner, clock, haptics } = useDependencies();
  const permission = useCameraPermission();
  const [isNewScan] = useState(createScanFilter);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const showUnavailable = useCallback(() => setIsUnavailable(true), []);
  const settings = useAsyncAction(() => barcodeScanner.openSettings(), showToast);

  function handleBarcode(barcode: string): void {
    if (isNewScan(barcode, clock.now().getTime())) {
      haptics.trigger('success');
      onScan(barcode);
    }
  }

  return (
    <Sheet title={t('scanner.title')} onClose={onClose} footer={footer}>
      {permission === 'denied' && (
        <>
          <SheetWarning icon={CameraOff} title={t('scanner.deniedTitle')} message={t('scanner.deniedMessage')} />
          <Button label={t('scanner.openSettings')} variant="tonal" onPress={settings.run} />
        </>
      )}
      {isUnavailable && (
        <>
          <SheetWarning
            icon={CameraOff}
            title={t('scanner.unavailableTitle')}
            message={t('scanner.unavailableMessage')}
          />
          <Button label={t('common.retry')} variant="tonal" onPress={() => setIsUnavailable(false)} />
        </>
      )}
      {permission !== 'denied' && !isUnavailable && (
        <>
          <Viewfinder>
            {permission === 'granted' && (
              <barcodeScanner.CameraView onBarcode={handleBarcode} onUnavailable={showUnavailable} />
            )}
          </Viewfinder>
          {lastResult ?? (
            <Text variant="label" weight="medium" color="textSecondary" align="center">
              {permission === 'granted' ? t('scanner.hint') : t('scanner.requesting')}
            </Text>
          )}
        </>
      )}
    </Sheet>
  );
}
