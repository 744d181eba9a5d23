import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createThemedStyles, IconBadge, radius, sizes, spacing, Text, Touchable } from '../../../design-system';
import type { CatalogCategory } from '../../../shared/api/generated';
import { ProductThumbnail } from '../../elements/ProductThumbnail';

export const RAIL_WIDTH = 80;
const PICTURE_SIZE = 44;

export interface CategoryFilterProps {
  categories: readonly CatalogCategory[];
  /** Null selects all categories. */
  category: string | null;
  onChange: (category: string | null) => void;
}

export const CategoryRail = memo(function CategoryRail({
  categories,
  category,
  onChange,
}: CategoryFilterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAtWindowEdge = useWindowDimensions().width <= sizes.maxContentWidth;
  return (
    <View style={[styles.rail, isAtWindowEdge && styles.railAtEdge]}>
      <ScrollView role="radiogroup" showsVerticalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <RailButton label={t('common.all')} isSelected={category === null} onPress={() => onChange(null)}>
          <IconBadge icon={LayoutGrid} size={PICTURE_SIZE} />
        </RailButton>
        {categories.map(({ name, imageUrl }) => (
          <RailButton key={name} label={name} isSelected={category === name} onPress={() => onChange(name)}>
            <ProductThumbnail product={{ name, imageUrl, category: name }} size={PICTURE_SIZE} />
          </RailButton>
        ))}
      </ScrollView>
    </View>
  );
});

function RailButton({
  label,
  isSelected,
  onPress,
  children,
}: PropsWithChildren<{ label: string; isSelected: boolean; onPress: () => void }>): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      {isSelected && <View style={styles.indicator} />}
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.picture}>{children}</View>
      </View>
      <Text
        variant="small"
        weight={isSelected ? 'bold' : 'semibold'}
        color={isSelected ? 'link' : 'textSecondary'}
        align="center"
        numberOfLines={2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
    marginBottom: spacing.sm,
    marginTop: spacing.xs,
    overflow: 'hidden',
    width: RAIL_WIDTH,
  },
  railAtEdge: { borderBottomLeftRadius: 0, borderLeftWidth: 0, borderTopLeftRadius: 0 },
  button: { alignItems: 'center', gap: 2, paddingHorizontal: spacing.xs, paddingVertical: 6 },
  selected: { backgroundColor: colors.tint },
  indicator: {
    backgroundColor: colors.link,
    borderBottomRightRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    bottom: spacing.lg,
    left: 0,
    position: 'absolute',
    top: spacing.lg,
    width: spacing.xs,
  },
  ring: { borderColor: colors.transparent, borderRadius: radius.pill, borderWidth: 2 },
  selectedRing: { borderColor: colors.gold },
  picture: { borderRadius: radius.pill, overflow: 'hidden' },
}));
