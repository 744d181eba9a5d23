import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount, Text, type TextVariant } from '../../../design-system';
import type { CatalogProduct } from '../../../shared/api/generated';

/** "7.500 ₫/lon". The unit moves to a second line when the width requires it. */
export function UnitPrice({ product, variant }: { product: CatalogProduct; variant: TextVariant }): ReactElement {
  return (
    <View style={styles.price}>
      <Amount variant={variant} weight="extrabold" color="link" valueVnd={product.priceVnd} />
      <Text variant="small" color="textSecondary">
        /{product.unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'baseline', columnGap: 2, flexDirection: 'row', flexWrap: 'wrap' },
});
