import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'react-redux';
import { selectBarcodeMatch } from '../../../shared/redux/items/itemBarcodes';
import type { RootState } from '../../../shared/redux/rootReducer';
import { SingleScanButton } from '../../elements/scanner/SingleScanButton';

/** Opens the form of the scanned item, or a new item's form with the barcode filled in. */
export function ScanProductButton(): ReactElement {
  const navigation = useNavigation();
  const store = useStore<RootState>();

  function openProduct(barcode: string): void {
    const match = selectBarcodeMatch(store.getState(), barcode);
    navigation.navigate('ProductForm', match ? { itemId: match.item.id } : { barcode });
  }

  return <SingleScanButton variant="tonal" onScan={openProduct} />;
}
