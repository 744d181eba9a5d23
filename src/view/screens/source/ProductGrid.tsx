import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, useTheme } from '../../../design-system';
import type { CatalogProduct } from '../../../shared/api/generated';
import { QuantitySheet } from '../../elements/sourcing/QuantitySheet';
import { ProductTile } from './ProductTile';
import type { CatalogSearch } from './useCatalogSearch';

/** A stepper's three touch targets and the tile's margins. */
const MIN_COLUMN_WIDTH = 150;
const MIN_TEXT_WIDTH = 140;

interface ProductGridProps {
  search: CatalogSearch;
  /** The grid scrolls to the top when this changes. */
  filterKey: string;
  width: number;
  onRefresh: () => void;
}

export function ProductGrid({ search, filterKey, width, onRefresh }: ProductGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const listRef = useRef<FlashListRef<CatalogProduct>>(null);
  const [editedProduct, setEditedProduct] = useState<CatalogProduct>();
  const minColumnWidth = Math.max(MIN_COLUMN_WIDTH, MIN_TEXT_WIDTH * Math.sqrt(fontScale));
  const columnCount = Math.max(1, Math.floor(width / minColumnWidth));

  const openProduct = useCallback(
    ({ id }: CatalogProduct) => navigation.navigate('CatalogProduct', { productId: id }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }: { item: CatalogProduct }) => (
      <ProductTile product={item} onOpen={openProduct} onEditQuantity={setEditedProduct} />
    ),
    [openProduct],
  );

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  return (
    <>
      <FlashList
        ref={listRef}
        data={search.products}
        numColumns={columnCount}
        keyExtractor={product => product.id}
        renderItem={renderItem}
        onEndReached={search.loadNextPage}
        onEndReachedThreshold={1.5}
        onRefresh={onRefresh}
        refreshing={false}
        ListFooterComponent={
          <View style={styles.footer}>
            {search.isLoading && <ActivityIndicator aria-label={t('common.loading')} color={colors.link} />}
          </View>
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {editedProduct && <QuantitySheet product={editedProduct} onClose={() => setEditedProduct(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ footer: { height: spacing.xxxl, justifyContent: 'center' } });
