import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../../../design-system';
import { FormTextField } from '../../elements/form/FormTextField';
import { ScannerSheet } from '../../elements/scanner/ScannerSheet';
import { formatBarcodes, parseBarcodes, type ProductFormValues } from './ProductFormValues';

interface BarcodesFieldProps {
  control: Control<ProductFormValues>;
  name: 'barcodes' | `sellingUnits.${number}.barcodes`;
  label: string;
  hint?: string;
}

export function BarcodesField(props: BarcodesFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: props.control, name: props.name });
  const [isScanning, setIsScanning] = useState(false);

  function openScanner(): void {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function addBarcode(barcode: string): void {
    field.onChange(formatBarcodes([...new Set([...parseBarcodes(field.value), barcode])]));
    setIsScanning(false);
  }

  return (
    <>
      <FormTextField
        {...props}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={<IconButton icon={ScanBarcode} label={t('scanner.title')} variant="plain" onPress={openScanner} />}
      />
      {isScanning && <ScannerSheet onScan={addBarcode} onClose={() => setIsScanning(false)} />}
    </>
  );
}
