import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useIsLargeText } from '../theme/useIsLargeText';
import { radius, sizes, spacing } from '../tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isLargeText && styles.wrap]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isLargeText ? styles.contentWidth : styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    backgroundColor: colors.input,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
    flexDirection: 'row',
    padding: 3,
  },
  segment: {
    borderRadius: radius.button,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  wrap: { flexWrap: 'wrap' },
  equalWidth: { flex: 1, paddingHorizontal: spacing.xs },
  contentWidth: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
  selected: { backgroundColor: colors.primary },
}));
