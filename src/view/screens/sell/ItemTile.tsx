import { convertFromThousandths } from '@tiemloc/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createThemedStyles,
  elevation,
  findItemPicture,
  spacing,
  Text,
  Thumbnail,
  Touchable,
} from '../../../design-system';
import type { Item } from '../../../shared/api/generated';
import { selectCartThousandths, selectExceedsStock } from '../../../shared/redux/counter/counterSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { CartBadges } from './CartBadges';
import { CompactAmount } from './CompactAmount';
import { UnitButton } from './UnitButton';

/** Variants of a product differ at the end of their names, so a tile grows to show about 60 characters. */
const MAX_NAME_LINE_COUNT = 5;
const PICTURE_HEIGHT = 64;
const ROW_PICTURE_WIDTH = 96;

interface ItemTileProps {
  item: Item;
  /** Puts the picture beside the name, for a grid of one column. */
  isRow: boolean;
  /** Sells one base unit. */
  onPress: (item: Item) => void;
  onChooseUnit: (item: Item) => void;
}

/** Each tile selects its own quantity, so adding a line renders only that tile. */
export const ItemTile = memo(function ItemTile({ item, isRow, onPress, onChooseUnit }: ItemTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const qty = useAppSelector(state => convertFromThousandths(selectCartThousandths(state, item.id)));
  const exceedsStock = useAppSelector(state => selectExceedsStock(state, item.id));

  return (
    <View style={styles.cell}>
      <Touchable onPress={() => onPress(item)} style={[styles.tile, isRow && styles.row, qty > 0 && styles.selected]}>
        <View style={isRow && styles.rowPicture}>
          <Thumbnail name={item.name} {...findItemPicture(item.picture)} size={PICTURE_HEIGHT} width="100%" />
          <CartBadges qty={qty} exceedsStock={exceedsStock} />
        </View>
        <View style={[styles.details, isRow && styles.rowDetails]}>
          <Text weight="semibold" numberOfLines={MAX_NAME_LINE_COUNT}>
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
      </Touchable>
      {item.sellingUnits.length > 0 && <UnitButton item={item} onPress={() => onChooseUnit(item)} />}
    </View>
  );
});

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
  row: { flexDirection: 'row', gap: spacing.sm },
  rowPicture: { width: ROW_PICTURE_WIDTH },
  rowDetails: { flex: 1, paddingTop: 0 },
}));
