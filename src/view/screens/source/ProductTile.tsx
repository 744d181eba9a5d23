import { addDays, getBusinessDate } from '@tiemloc/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { createThemedStyles, elevation, radius, spacing, Text, Touchable } from '../../../design-system';
import type { CatalogProduct } from '../../../shared/api/generated';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { ProductThumbnail } from '../../elements/ProductThumbnail';
import { describeMinimum, describePack } from '../../elements/sourcing/productTexts';
import { SupplierName } from '../../elements/SupplierName';
import { ProductStepper } from './ProductStepper';
import { UnitPrice } from './UnitPrice';

const NEW_PRODUCT_DAYS = 14;

interface ProductTileProps {
  product: CatalogProduct;
  onOpen: (product: CatalogProduct) => void;
  onEditQuantity: (product: CatalogProduct) => void;
}

/** Every search response has new objects for the products that are already on the screen. */
function arePropsEqual(
  { product: previousProduct, ...previousProps }: ProductTileProps,
  { product, ...props }: ProductTileProps,
): boolean {
  return shallowEqual(previousProduct, product) && shallowEqual(previousProps, props);
}

export const ProductTile = memo(function ProductTile({
  product,
  onOpen,
  onEditQuantity,
}: ProductTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const isNew = getBusinessDate(product.createdAt) > addDays(today, -NEW_PRODUCT_DAYS);

  return (
    <View style={styles.tile}>
      <Touchable onPress={() => onOpen(product)} style={styles.summary}>
        <ProductThumbnail product={product} size={80} width="100%" />
        <View style={styles.details}>
          <Text weight="bold" numberOfLines={3} style={styles.name}>
            {product.name}
          </Text>
          <UnitPrice product={product} variant="subtitle" />
          <Text variant="small" color="textSecondary">
            {describePack(t, product)}
          </Text>
          <Text variant="small" color="textSecondary">
            {describeMinimum(t, product)}
          </Text>
          <SupplierName
            name={product.supplierName}
            isVerified={product.supplierVerified}
            variant="caption"
            weight="semibold"
            numberOfLines={1}
          />
        </View>
        {isNew && (
          <View style={styles.badge}>
            <Text variant="caption" weight="bold" color="onGold" maxFontSizeMultiplier={1.3}>
              {t('source.new')}
            </Text>
          </View>
        )}
      </Touchable>
      <View style={styles.action}>
        <ProductStepper product={product} onEdit={onEditQuantity} />
      </View>
    </View>
  );
}, arePropsEqual);

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    ...elevation.card,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.button,
    borderWidth: 1,
    flex: 1,
    marginHorizontal: 3,
    marginVertical: spacing.xs,
  },
  summary: { flexGrow: 1, padding: spacing.xs },
  // Covers the border, because a stepper needs the tile's whole width.
  action: { margin: -1 },
  details: { flexGrow: 1, gap: 1, paddingBottom: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: 6 },
  name: { flexGrow: 1 },
  badge: {
    backgroundColor: colors.gold,
    borderRadius: radius.badge,
    left: spacing.sm,
    paddingHorizontal: 6,
    paddingVertical: 2,
    position: 'absolute',
    top: spacing.sm,
  },
}));
