import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../design-system';
import { ScannerSheet } from '../../elements/scanner/ScannerSheet';

/** Scans one barcode. */
export function ScanButton({ onScan }: { onScan: (barcode: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);

  function finishScan(barcode: string): void {
    setIsScanning(false);
    onScan(barcode);
  }

  return (
    <>
      <IconButton
        icon={ScanBarcode}
        label={t('scanner.title')}
        variant="primary"
        isRound
        onPress={() => setIsScanning(true)}
      />
      {isScanning && <ScannerSheet onScan={finishScan} onClose={() => setIsScanning(false)} />}
    </>
  );
}
