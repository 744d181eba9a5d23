import Boxes from 'lucide-react-native/icons/boxes';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, createThemedStyles, Icon, radius, sizes, spacing, Touchable } from '../../../design-system';
import type { Item } from '../../../shared/api/generated';

/** Sits in a tile's corner, clear of its center. It names no unit, which would read as the unit of the tile's price. */
export function UnitButton({ item, onPress }: { item: Item; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-label={t('sell.chooseUnit', { name: item.name })} onPress={onPress} style={styles.target}>
      <Row style={styles.pill}>
        <Icon icon={Boxes} size={18} color="link" />
        <Icon icon={ChevronDown} size={14} color="link" />
      </Row>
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
  },
  pill: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderWidth: 1,
    gap: 0,
    paddingLeft: 6,
    paddingRight: 2,
    paddingVertical: 4,
  },
}));
