import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../../design-system';
import type { Item } from '../../../shared/api/generated';
import { ItemThumbnail } from '../../elements/ItemThumbnail';

const THUMBNAIL_SIZE = 30;

/** A row of round pictures. Those that do not fit wrap out of view. */
export function OverlappingThumbnails({ items }: { items: Item[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {items.map(item => (
        <View key={item.id} style={styles.circle}>
          <ItemThumbnail itemId={item.id} name={item.name} size={THUMBNAIL_SIZE} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    height: THUMBNAIL_SIZE + spacing.xs,
    overflow: 'hidden',
    paddingLeft: spacing.md,
  },
  circle: {
    borderColor: colors.card,
    borderRadius: radius.pill,
    borderWidth: spacing.xs / 2,
    marginLeft: -spacing.md,
    overflow: 'hidden',
  },
}));
