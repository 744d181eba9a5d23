import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { FormTextField } from '../../elements/form/FormTextField';
import { SingleScanButton } from '../../elements/scanner/SingleScanButton';
import { formatBarcodes, parseBarcodes, type ProductFormValues } from './ProductFormValues';

interface BarcodesFieldProps {
  control: Control<ProductFormValues>;
  name: 'barcodes' | `sellingUnits.${number}.barcodes`;
  label: string;
  hint?: string;
}

export function BarcodesField(props: BarcodesFieldProps): ReactElement {
  const { field } = useController({ control: props.control, name: props.name });

  function addBarcode(barcode: string): void {
    field.onChange(formatBarcodes([...new Set([...parseBarcodes(field.value), barcode])]));
  }

  return (
    <FormTextField
      {...props}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={<SingleScanButton variant="plain" onScan={addBarcode} />}
    />
  );
}
