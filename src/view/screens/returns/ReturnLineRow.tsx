import { addQuantities, formatQuantity } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow, spacing, StatusPill, Stepper } from '../../../design-system';
import type { SaleLine } from '../../../shared/api/generated';
import { formatLineQuantity } from '../../../shared/redux/sales/formatSaleLines';
import { ItemThumbnail } from '../../elements/ItemThumbnail';
import { SaleLineControlRow } from '../../elements/SaleLineControlRow';
import { ReturnQuantitySheet } from './ReturnQuantitySheet';

interface ReturnLineRowProps {
  line: SaleLine;
  qty: number;
  maxQty: number;
  onChange: (qty: number) => void;
}

export function ReturnLineRow({ line, qty, maxQty, onChange }: ReturnLineRowProps): ReactElement {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);

  const returnedQty = addQuantities(line.qty, -maxQty);
  const subtitleKey = returnedQty > 0 ? 'returns.soldAndReturned' : 'returns.sold';
  const control =
    maxQty > 0 ? (
      <Stepper
        name={line.name}
        value={formatQuantity(qty)}
        variant={qty > 0 ? 'primary' : 'neutral'}
        onDecrease={() => onChange(addQuantities(qty, -1))}
        onIncrease={() => onChange(addQuantities(qty, 1))}
        onEdit={() => setIsTyping(true)}
      />
    ) : (
      <StatusPill tone="neutral" label={t('returns.fullyReturned')} />
    );
  return (
    <View style={styles.row}>
      <SaleLineControlRow control={control}>
        <ListRow
          leading={<ItemThumbnail itemId={line.itemId} name={line.name} size={44} />}
          title={line.name}
          subtitle={t(subtitleKey, { sold: formatLineQuantity(line), returned: formatQuantity(returnedQty) })}
        />
      </SaleLineControlRow>
      {isTyping && (
        <ReturnQuantitySheet
          line={line}
          qty={qty}
          maxQty={maxQty}
          onChange={onChange}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.xs } });
