import { limits } from '@tiemloc/domain';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';
import { IconButton, SearchBar } from '../../../design-system';
import { createLineKey } from '../../../shared/redux/counter/Cart';
import { isRetailBarcode, selectBarcodeMatch } from '../../../shared/redux/items/itemBarcodes';
import type { RootState } from '../../../shared/redux/rootReducer';
import { CartScannerSheet } from './CartScannerSheet';
import { UnknownBarcodeSheet } from './UnknownBarcodeSheet';
import { useAddItem } from './useAddItem';

interface SellSearchBarProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** Searches by name, and sells by barcode: from the camera, or from a hardware scanner that types into the field. */
export function SellSearchBar(props: SellSearchBarProps): ReactElement {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const addItem = useAddItem();
  const [scanSession, setScanSession] = useState<{ lastLineKey?: string }>();
  const [unknownBarcode, setUnknownBarcode] = useState<string>();
  const closeScanner = (): void => setScanSession(undefined);

  function sellBarcode(barcode: string): void {
    const match = selectBarcodeMatch(store.getState(), barcode);
    if (match) {
      addItem(match.item, match.sellingUnit);
      const lastLineKey = createLineKey(match.item, match.sellingUnit);
      setScanSession(session => (session && !match.item.needsPrice ? { lastLineKey } : undefined));
    } else if (barcode.length <= limits.barcodeLength) {
      closeScanner();
      setUnknownBarcode(barcode);
    }
  }

  /** A hardware scanner ends each barcode with Enter. The field keeps its focus for the next one. */
  function submitText(text: string): void {
    if (isRetailBarcode(text) || selectBarcodeMatch(store.getState(), text)) {
      props.onChangeText('');
      sellBarcode(text.trim());
    } else {
      Keyboard.dismiss();
    }
  }

  function openScanner(): void {
    Keyboard.dismiss();
    setScanSession({});
  }

  return (
    <>
      <SearchBar
        {...props}
        placeholder={t('products.search')}
        blurOnSubmit={false}
        onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
        trailing={
          <IconButton icon={ScanBarcode} label={t('scanner.title')} variant="tonal" isRound onPress={openScanner} />
        }
      />
      {scanSession && (
        <CartScannerSheet lastLineKey={scanSession.lastLineKey} onScan={sellBarcode} onClose={closeScanner} />
      )}
      {unknownBarcode !== undefined && (
        <UnknownBarcodeSheet barcode={unknownBarcode} onSaved={addItem} onClose={() => setUnknownBarcode(undefined)} />
      )}
    </>
  );
}
