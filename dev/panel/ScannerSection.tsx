import { useState, type ReactElement } from 'react';
import { Button } from 'react-native';
import type { FakeBarcodeScanner } from '../fakes/FakeBarcodeScanner';
import { PanelInput, PanelSection } from './PanelControls';

export function ScannerSection({ barcodeScanner }: { barcodeScanner: FakeBarcodeScanner }): ReactElement {
  const [barcode, setBarcode] = useState('8930000000011');
  const [isPermitted, setIsPermitted] = useState(barcodeScanner.isPermitted);

  function togglePermission(): void {
    barcodeScanner.isPermitted = !isPermitted;
    setIsPermitted(!isPermitted);
  }

  return (
    <PanelSection title="Barcode camera">
      <PanelInput aria-label="Barcode in front of the camera" value={barcode} onChangeText={setBarcode} />
      <Button title="Show it to the camera" onPress={() => barcodeScanner.scan(barcode)} />
      <Button title={isPermitted ? 'Deny the camera' : 'Allow the camera'} onPress={togglePermission} />
    </PanelSection>
  );
}
