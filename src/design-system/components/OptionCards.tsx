import type { ReactElement } from 'react';
import { Gradient } from '../surfaces/Gradient';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useIsLargeText } from '../theme/useIsLargeText';
import { gradients, radius, sizes, spacing } from '../tokens';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionCardsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon: IconComponent }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice among two or three large cards, such as payment methods. */
export function OptionCards<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionCardsProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" align="stretch" wrap={isLargeText}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.card, isLargeText && styles.inline]}
          >
            {isSelected && <Gradient stops={gradients.primary} />}
            <Icon icon={option.icon} color={color} />
            <Text weight="bold" color={color} align="center" maxFontSizeMultiplier={1.6} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: radius.button,
    borderWidth: 1,
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: 70,
    overflow: 'hidden',
    padding: spacing.sm,
  },
  inline: { flexDirection: 'row', gap: spacing.sm, minHeight: sizes.control },
  label: { flexShrink: 1 },
}));
