import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import PrinterIcon from 'lucide-react-native/icons/printer';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Row, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Printer } from '../../../services/printer/PrinterTransport';
import type { Sale } from '../../../shared/api/generated';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { printerSettingsChanged, selectPrinterSettings } from '../../../shared/redux/printer/printerSlice';
import { getSaleNumber } from '../../../shared/redux/sales/getSaleNumber';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { Paper } from '../../elements/paper/Paper';
import { usePaperOutput } from '../../elements/paper/usePaperOutput';
import { ScreenContent } from '../../elements/ScreenContent';
import { PrinterSearchSheet } from './PrinterSearchSheet';
import { SaleReceipt } from './SaleReceipt';

export function ReceiptContent({ sale, printsOnOpen }: { sale: Sale; printsOnOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { printer } = useAppSelector(selectPrinterSettings);
  const [isChoosingPrinter, setIsChoosingPrinter] = useState(false);
  const output = usePaperOutput();
  const fileName = t('receipt.fileName', { number: getSaleNumber(sale) });
  const imageSharing = useAsyncAction(() => output.shareImage(fileName), showToast);
  const pdfSharing = useAsyncAction(() => output.sharePdf(fileName), showToast);
  const printing = useAsyncAction(async (target: Printer) => {
    await output.print(target);
    showToast(t('printer.sent', { name: target.name }));
  });

  function printReceipt(): void {
    if (printer) {
      printing.run(printer);
    } else {
      setIsChoosingPrinter(true);
    }
  }

  function printOnNewPrinter(newPrinter: Printer): void {
    dispatch(printerSettingsChanged({ printer: newPrinter }));
    setIsChoosingPrinter(false);
    printing.run(newPrinter);
  }

  const printOnLayout = useEffectEvent(printReceipt);

  useEffect(() => {
    if (printsOnOpen && output.isLaidOut) {
      printOnLayout();
    }
  }, [printsOnOpen, output.isLaidOut]);

  return (
    <>
      <ScreenContent>
        <Paper handle={output.paperHandle}>
          <SaleReceipt sale={sale} />
        </Paper>
      </ScreenContent>
      <ActionBar>
        <ErrorNotice message={printing.errorMessage && `${printing.errorMessage} ${t('receipt.saleIsKept')}`} />
        <Row gap="sm" align="stretch">
          <Button
            label={t('receipt.shareImage')}
            icon={ImageIcon}
            variant="tonal"
            size="medium"
            fill
            isLoading={imageSharing.isRunning}
            onPress={imageSharing.run}
          />
          <Button
            label={t('receipt.sharePdf')}
            icon={FileText}
            variant="tonal"
            size="medium"
            fill
            isLoading={pdfSharing.isRunning}
            onPress={pdfSharing.run}
          />
        </Row>
        <Button label={t('receipt.print')} icon={PrinterIcon} isLoading={printing.isRunning} onPress={printReceipt} />
      </ActionBar>
      {isChoosingPrinter && (
        <PrinterSearchSheet onSelect={printOnNewPrinter} onClose={() => setIsChoosingPrinter(false)} />
      )}
    </>
  );
}
