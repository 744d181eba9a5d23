import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../design-system';
import { selectCart, selectCartTotals } from '../../../shared/redux/counter/counterSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { SaleLineRow } from '../../elements/SaleLineRow';
import { SaleTotalRow } from '../../elements/SaleTotalRow';
import { ScannerSheet } from '../../elements/scanner/ScannerSheet';

interface CartScannerSheetProps {
  lastLineKey: string | undefined;
  onScan: (barcode: string) => void;
  onClose: () => void;
}

/** The camera, with the line that was scanned last and the running total. */
export function CartScannerSheet({ lastLineKey, onScan, onClose }: CartScannerSheetProps): ReactElement {
  const { t } = useTranslation();
  const cart = useAppSelector(selectCart);
  const { totalVnd } = useAppSelector(selectCartTotals);
  const lastLine = cart?.lines.find(({ key }) => key === lastLineKey);
  const footer = (
    <>
      {cart && <SaleTotalRow lines={cart.lines} totalVnd={totalVnd} />}
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <ScannerSheet
      onScan={onScan}
      onClose={onClose}
      lastResult={lastLine && <SaleLineRow line={lastLine} />}
      footer={footer}
    />
  );
}
