import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, createThemedStyles, Icon, radius, sizes, spacing, Text, Touchable } from '../../../design-system';
import type { Item } from '../../../shared/api/generated';

/** Sits in a tile's corner, clear of its center, and names the item's last selling unit, usually the largest. */
export function UnitButton({ item, onPress }: { item: Item; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-label={t('sell.chooseUnit', { name: item.name })} onPress={onPress} style={styles.target}>
      <Row style={styles.pill}>
        <Text
          variant="caption"
          weight="bold"
          color="link"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {item.sellingUnits.at(-1)?.unit}
        </Text>
        <Icon icon={ChevronDown} size={14} color="link" />
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    height: sizes.touchTarget,
    left: spacing.xs,
    maxWidth: '62%',
    paddingTop: spacing.sm,
    paddingLeft: spacing.sm,
    position: 'absolute',
    top: spacing.xs,
  },
  pill: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderWidth: 1,
    gap: 0,
    paddingLeft: 6,
    paddingRight: 2,
    paddingVertical: 1,
  },
  label: { flexShrink: 1 },
}));
