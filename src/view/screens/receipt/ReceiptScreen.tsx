import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import PrinterIcon from 'lucide-react-native/icons/printer';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, IconButton, Row, SkeletonList, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLoader } from '../../../hooks/useLoader';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Sale } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectPrinterSettings } from '../../../shared/redux/printer/printerSlice';
import { getSaleNumber } from '../../../shared/redux/sales/getSaleNumber';
import { loadSale } from '../../../shared/redux/sales/loadSales';
import { selectSale } from '../../../shared/redux/sales/saleSelectors';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { ErrorState } from '../../elements/ErrorState';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { Paper } from './Paper';
import { SaleReceipt } from './SaleReceipt';
import { useReceiptOutput } from './useReceiptOutput';

export function ReceiptScreen({ navigation, route }: RootScreenProps<'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const { saleId, printsOnOpen = false } = route.params;
  const { isLoading, error, retry } = useLoader(loadSale, saleId);
  const sale = useAppSelector(state => selectSale(state, saleId));

  return (
    <Screen>
      <ScreenHeader
        title={t('receipt.title')}
        subtitle={sale && t('sales.numbered', { number: getSaleNumber(sale) })}
        actions={
          <IconButton icon={Settings} label={t('printer.title')} onPress={() => navigation.navigate('Printer')} />
        }
      />
      {sale && <ReceiptContent sale={sale} printsOnOpen={printsOnOpen} />}
      {!sale && isLoading && (
        <ScreenContent>
          <SkeletonList count={3} />
        </ScreenContent>
      )}
      {!sale && !isLoading && <ErrorState error={error} onRetry={retry} />}
    </Screen>
  );
}

function ReceiptContent({ sale, printsOnOpen }: { sale: Sale; printsOnOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { printer } = useAppSelector(selectPrinterSettings);
  const output = useReceiptOutput();
  const fileName = t('receipt.fileName', { number: getSaleNumber(sale) });
  const imageSharing = useAsyncAction(() => output.shareImage(fileName), showToast);
  const pdfSharing = useAsyncAction(() => output.sharePdf(fileName), showToast);
  const printing = useAsyncAction(async () => {
    if (!printer) {
      navigation.navigate('Printer');
      return;
    }
    await output.print(printer);
    showToast(t('printer.sent', { name: printer.name }));
  });
  const startPrinting = useEffectEvent(printing.run);

  useEffect(() => {
    if (printsOnOpen && output.isLaidOut) {
      startPrinting();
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
        <Button
          label={printer ? t('receipt.print') : t('printer.choose')}
          icon={PrinterIcon}
          isLoading={printing.isRunning}
          onPress={printing.run}
        />
      </ActionBar>
    </>
  );
}
