import { formatQuantity } from '@tiemloc/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, Icon, radius, spacing, Text } from '../../../design-system';

/** Over a tile's picture: the quantity in the cart, and a warning when it exceeds the stock. */
export function CartBadges({ qty, exceedsStock }: { qty: number; exceedsStock: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (qty === 0) {
    return null;
  }
  return (
    <View style={styles.column}>
      <View style={[styles.badge, styles.quantity]}>
        <Text variant="label" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.3}>
          {formatQuantity(qty)}
        </Text>
      </View>
      {exceedsStock && (
        <View role="img" aria-label={t('sell.notEnoughStock')} style={[styles.badge, styles.warning]}>
          <Icon icon={TriangleAlert} size={16} color="onGold" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { alignItems: 'flex-end', gap: 2, position: 'absolute', right: 3, top: 3 },
  badge: { alignItems: 'center', borderRadius: radius.pill, justifyContent: 'center', minHeight: 28, minWidth: 28 },
  quantity: { backgroundColor: colors.primary, paddingHorizontal: spacing.sm },
  warning: { backgroundColor: colors.gold },
}));
