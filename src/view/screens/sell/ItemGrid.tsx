import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../design-system';
import { usePagedList } from '../../../hooks/usePagedList';
import type { Item } from '../../../shared/api/generated';
import { ItemTile } from './ItemTile';

const MIN_TILE_WIDTH = 112;
const MAX_COLUMN_COUNT = 5;

interface ItemGridProps {
  items: readonly Item[];
  /** The grid scrolls to the top when this changes. */
  filterKey: string;
  onSelect: (item: Item) => void;
  onChooseUnit: (item: Item) => void;
}

export function ItemGrid({ items, filterKey, onSelect, onChooseUnit }: ItemGridProps): ReactElement {
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const listProps = usePagedList(items, filterKey);
  const fittingColumnCount = Math.floor((width - spacing.xl) / (MIN_TILE_WIDTH * fontScale));
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(1, fittingColumnCount));
  const isRow = columnCount === 1;
  const renderItem = useCallback(
    ({ item }: { item: Item }) => <ItemTile item={item} isRow={isRow} onPress={onSelect} onChooseUnit={onChooseUnit} />,
    [isRow, onSelect, onChooseUnit],
  );

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <FlashList
        key={columnCount}
        {...listProps}
        numColumns={columnCount}
        keyExtractor={item => item.id}
        renderItem={renderItem}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
