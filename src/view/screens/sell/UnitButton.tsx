import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, Icon, radius, sizes, spacing, Touchable } from '../../../design-system';
import type { Item } from '../../../shared/api/generated';

/** Sits in a tile's corner, clear of its center. It names no unit, which would read as the unit of the tile's price. */
export function UnitButton({ item, onPress }: { item: Item; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-label={t('sell.chooseUnit', { name: item.name })} onPress={onPress} style={styles.target}>
      <View style={styles.badge}>
        <Icon icon={Package} size={17} color="link" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    height: sizes.touchTarget,
    left: spacing.xs,
    paddingTop: spacing.sm,
    paddingLeft: spacing.sm,
    position: 'absolute',
    top: spacing.xs,
    width: sizes.touchTarget,
  },
  badge: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    height: 28,
    justifyContent: 'center',
    width: 28,
  },
}));
