import { formatQuantity, roundUpOrderQuantity, type OrderQuantityError } from '@tiemloc/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Icon, Row, Text } from '../../../design-system';
import type { SourcingCartLine } from '../../../shared/redux/sourcingCart/sourcingCartSlice';

interface LineCorrectionProps {
  line: SourcingCartLine;
  error: OrderQuantityError | 'inactive';
  /** A quantity of 0 removes the line. */
  onCorrect: (qty: number) => void;
}

/** Says why a line blocks checkout, and corrects it with one tap. */
export function LineCorrection({ line: { product, qty }, error, onCorrect }: LineCorrectionProps): ReactElement {
  const { t } = useTranslation();
  const { unit, packName, packSize, minQty } = product;
  const correctedQty = error === 'inactive' ? 0 : roundUpOrderQuantity(qty, product);
  const messageKey = error === 'not_pack_multiple' && packSize === 1 ? 'not_whole' : error;
  return (
    <Row gap="sm" justify="flex-end" wrap>
      <Icon icon={CircleAlert} size={20} color="danger" />
      <Text role="alert" weight="semibold" color="danger" style={styles.message}>
        {t(`orders.cart.lineErrors.${messageKey}`, { unit, packName, packSize, minQty })}
      </Text>
      <Button
        label={
          correctedQty === 0
            ? t('orders.cart.remove')
            : t('orders.cart.take', { qty: formatQuantity(correctedQty), unit })
        }
        size="medium"
        onPress={() => onCorrect(correctedQty)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flexBasis: 110, flexGrow: 1, flexShrink: 1 } });
