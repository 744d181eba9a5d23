import { useNavigation } from '@react-navigation/native';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../design-system';

interface SaleReceiptButtonsProps {
  saleId: string;
  /** A sheet closes itself here, because it would cover the receipt screen. */
  onOpen?: () => void;
}

export function SaleReceiptButtons({ saleId, onOpen }: SaleReceiptButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openReceipt(printsOnOpen: boolean): void {
    onOpen?.();
    navigation.navigate('Receipt', { saleId, printsOnOpen });
  }

  return (
    <Row gap="sm" align="stretch" stackOnLargeText>
      <Button label={t('receipt.print')} icon={Printer} variant="tonal" fill onPress={() => openReceipt(true)} />
      <Button label={t('receipt.share')} icon={Share2} variant="tonal" fill onPress={() => openReceipt(false)} />
    </Row>
  );
}
