import { useNavigation } from '@react-navigation/native';
import { formatQuantity } from '@tiemloc/domain';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { createThemedStyles, Notice, radius, sizes, spacing, Text, Touchable } from '../../../design-system';
import type { OrderLine } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectItem } from '../../../shared/redux/items/itemSelectors';
import { selectStockTarget } from '../../../shared/redux/orders/orderSelectors';

/** Says which of the shop's items takes the line into stock. */
export function StockTargetRow({ line, onRelink }: { line: OrderLine; onRelink: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const target = useAppSelector(state => selectStockTarget(state, line), shallowEqual);
  const item = useAppSelector(state => selectItem(state, target?.itemId ?? ''));
  const description =
    target && item
      ? t(item.name === line.name ? 'orders.addsToStock' : 'orders.addsToItem', {
          qty: formatQuantity(line.qty * target.factor),
          unit: item.unit,
          name: item.name,
        })
      : t('orders.createsItem');

  return (
    <>
      <Touchable
        aria-label={`${t('orders.relinkLine', { name: line.name })}. ${description}`}
        onPress={onRelink}
        style={styles.row}
      >
        <Text color="textSecondary" fill>
          {description}
        </Text>
        <Text weight="bold" color="link">
          {t('orders.change')}
        </Text>
      </Touchable>
      {item?.needsPrice && !item.deleted && (
        <Notice
          tone="warning"
          icon={Tag}
          message={t('orders.setSellPrice')}
          onPress={() => navigation.navigate('ProductForm', { itemId: item.id })}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    alignItems: 'center',
    backgroundColor: colors.input,
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
}));
