import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../../../design-system';
import { ScannerSheet } from './ScannerSheet';

interface SingleScanButtonProps {
  variant: 'tonal' | 'plain';
  onScan: (barcode: string) => void;
}

/** Opens the camera, and closes it after the first barcode. */
export function SingleScanButton({ variant, onScan }: SingleScanButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);

  function openScanner(): void {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function acceptBarcode(barcode: string): void {
    setIsScanning(false);
    onScan(barcode);
  }

  return (
    <>
      <IconButton icon={ScanBarcode} label={t('scanner.title')} variant={variant} isRound onPress={openScanner} />
      {isScanning && <ScannerSheet onScan={acceptBarcode} onClose={() => setIsScanning(false)} />}
    </>
  );
}
