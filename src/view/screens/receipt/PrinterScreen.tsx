import PrinterIcon from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Card, IconBadge, ListRow, SegmentedControl, Text, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useShop } from '../../../hooks/useShop';
import type { Printer } from '../../../services/printer/PrinterTransport';
import { paperWidthsMm } from '../../../shared/receipt/paperSizes';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { printerSettingsChanged, selectPrinterSettings } from '../../../shared/redux/printer/printerSlice';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { Paper, PaperRow, PaperRule, PaperText } from '../../elements/paper/Paper';
import { usePaperOutput } from '../../elements/paper/usePaperOutput';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { PrinterSearchSheet } from './PrinterSearchSheet';

export function PrinterScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const shop = useShop();
  const { printer, paperWidthMm } = useAppSelector(selectPrinterSettings);
  const [isSearching, setIsSearching] = useState(false);
  const output = usePaperOutput();
  const testPrint = useAsyncAction(async (target: Printer) => {
    await output.print(target);
    showToast(t('printer.sent', { name: target.name }));
  });

  function selectPrinter(selectedPrinter: Printer): void {
    dispatch(printerSettingsChanged({ printer: selectedPrinter }));
    testPrint.clearError();
    setIsSearching(false);
  }

  return (
    <Screen>
      <ScreenHeader title={t('printer.title')} subtitle={t('printer.subtitle')} />
      <ScreenContent>
        <Card>
          <ListRow
            leading={<IconBadge icon={PrinterIcon} tone={printer ? 'success' : 'neutral'} />}
            title={printer?.name ?? t('printer.none')}
            subtitle={printer ? t('printer.changeHint') : t('printer.noneHint')}
            onPress={() => setIsSearching(true)}
          />
          <Text weight="semibold" color="textSecondary">
            {t('printer.paperWidth')}
          </Text>
          <SegmentedControl
            label={t('printer.paperWidth')}
            options={paperWidthsMm.map(value => ({ value, label: `${value} mm` }))}
            value={paperWidthMm}
            onChange={value => dispatch(printerSettingsChanged({ paperWidthMm: value }))}
          />
        </Card>
        <Paper handle={output.paperHandle}>
          <PaperText variant="title" align="center">
            {shop.name}
          </PaperText>
          <PaperText variant="subtitle" align="center">
            {t('printer.testHeading')}
          </PaperText>
          <PaperRule />
          <PaperRow label={t('printer.paperWidth')} value={`${paperWidthMm} mm`} />
          <PaperText>{t('printer.testLetters')}</PaperText>
          <PaperRule />
          <PaperText align="center">{t('printer.testHint')}</PaperText>
        </Paper>
      </ScreenContent>
      <ActionBar>
        <ErrorNotice message={testPrint.errorMessage} />
        <Button
          label={printer ? t('printer.printTestPage') : t('printer.search')}
          icon={PrinterIcon}
          isLoading={testPrint.isRunning}
          onPress={() => (printer ? testPrint.run(printer) : setIsSearching(true))}
        />
      </ActionBar>
      {isSearching && <PrinterSearchSheet onSelect={selectPrinter} onClose={() => setIsSearching(false)} />}
    </Screen>
  );
}
