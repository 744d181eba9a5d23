import PrinterIcon from 'lucide-react-native/icons/printer';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconBadge, ListRow, Notice, Sheet, SkeletonList, Text, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import type { Printer } from '../../../services/printer/PrinterTransport';
import { ErrorNotice } from '../../elements/ErrorNotice';

interface PrinterSearchSheetProps {
  onSelect: (printer: Printer) => void;
  onClose: () => void;
}

export function PrinterSearchSheet({ onSelect, onClose }: PrinterSearchSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { printerTransport } = useDependencies();
  const [printers, setPrinters] = useState<Printer[]>([]);
  const settings = useAsyncAction(() => printerTransport.openSettings(), showToast);
  const search = useAsyncAction(() =>
    printerTransport.findPrinters(printer =>
      setPrinters(found => (found.some(({ id }) => id === printer.id) ? found : [...found, printer])),
    ),
  );
  const startSearch = useEffectEvent(search.run);

  useEffect(() => startSearch(), []);

  const footer = (
    <Button
      label={search.isRunning ? t('printer.searching') : t('printer.searchAgain')}
      icon={RotateCw}
      variant="tonal"
      isLoading={search.isRunning}
      onPress={search.run}
    />
  );
  return (
    <Sheet title={t('printer.choose')} onClose={onClose} footer={footer}>
      <Text color="textSecondary">{t('printer.searchHint')}</Text>
      {printers.map(printer => (
        <ListRow
          key={printer.id}
          leading={<IconBadge icon={PrinterIcon} />}
          title={printer.name}
          onPress={() => onSelect(printer)}
        />
      ))}
      {printers.length === 0 && search.isRunning && <SkeletonList count={2} />}
      {printers.length === 0 && !search.isRunning && !search.errorMessage && (
        <Notice tone="warning" message={t('printer.noneFound')} />
      )}
      <ErrorNotice message={search.errorMessage} />
      {search.errorMessage && <Button label={t('scanner.openSettings')} variant="outlined" onPress={settings.run} />}
    </Sheet>
  );
}
