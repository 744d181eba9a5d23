import { convertFromThousandths, formatQuantity } from '@tiemloc/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createThemedStyles,
  elevation,
  findItemPicture,
  Icon,
  radius,
  spacing,
  Text,
  Thumbnail,
  Touchable,
} from '../../../design-system';
import type { Item } from '../../../shared/api/generated';
import { selectCartThousandths, selectExceedsStock } from '../../../shared/redux/counter/counterSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { CompactAmount } from './CompactAmount';
import { UnitButton } from './UnitButton';

interface ItemTileProps {
  item: Item;
  /** Sells one base unit. */
  onPress: (item: Item) => void;
  onChooseUnit: (item: Item) => void;
}

/** Each tile selects its own quantity, so adding a line renders only that tile. */
export const ItemTile = memo(function ItemTile({ item, onPress, onChooseUnit }: ItemTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const qty = useAppSelector(state => convertFromThousandths(selectCartThousandths(state, item.id)));
  const exceedsStock = useAppSelector(state => selectExceedsStock(state, item.id));

  return (
    <View style={styles.cell}>
      <Touchable onPress={() => onPress(item)} style={[styles.tile, qty > 0 && styles.selected]}>
        <Thumbnail name={item.name} {...findItemPicture(item.picture)} size={72} width="100%" />
        <View style={styles.details}>
          <Text weight="semibold" numberOfLines={2}>
            {item.name}
          </Text>
          {item.needsPrice ? (
            <Text weight="bold" color="warning">
              {t('products.needsPrice')}
            </Text>
          ) : (
            <CompactAmount characterCount={9} variant="subtitle" color="link" valueVnd={item.sellPriceVnd} />
          )}
        </View>
        {qty > 0 && (
          <View style={styles.quantity}>
            <Text variant="label" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.3}>
              {formatQuantity(qty)}
            </Text>
          </View>
        )}
        {exceedsStock && (
          <View role="img" aria-label={t('sell.notEnoughStock')} style={styles.stockWarning}>
            <Icon icon={TriangleAlert} size={16} color="onGold" />
          </View>
        )}
      </Touchable>
      {item.sellingUnits.length > 0 && <UnitButton item={item} onPress={() => onChooseUnit(item)} />}
    </View>
  );
});

const badge = {
  alignItems: 'center',
  borderRadius: radius.pill,
  justifyContent: 'center',
  minHeight: 28,
  minWidth: 28,
  position: 'absolute',
  top: spacing.sm,
} as const;

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1 },
  tile: {
    ...elevation.card,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: 18,
    borderWidth: 1,
    flex: 1,
    margin: spacing.xs,
    padding: 5,
  },
  selected: { borderColor: colors.link, borderWidth: 2, padding: 4 },
  details: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingBottom: 2,
    paddingHorizontal: spacing.xs,
    paddingTop: 6,
  },
  quantity: { ...badge, backgroundColor: colors.primary, paddingHorizontal: spacing.sm, right: spacing.sm },
  stockWarning: { ...badge, backgroundColor: colors.gold, right: spacing.sm, top: 44 },
}));
