import { formatVnd } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  Amount,
  banknoteColors,
  createThemedStyles,
  radius,
  sizes,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../../../design-system';

export const banknoteValuesVnd = [10_000, 20_000, 50_000, 100_000, 200_000, 500_000] as const;

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

interface BanknoteButtonProps {
  valueVnd: (typeof banknoteValuesVnd)[number];
  count: number;
  onPress: () => void;
}

export function BanknoteButton({ valueVnd, count, onPress }: BanknoteButtonProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { fill, border, text } = banknoteColors[useTheme().isDark ? 'dark' : 'light'][valueVnd];
  return (
    <Touchable
      aria-label={count > 0 ? `${formatVnd(valueVnd)} × ${count}` : formatVnd(valueVnd)}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: fill, flexBasis: fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '45%' : '30%' },
        count > 0 && styles.selected,
      ]}
    >
      <View style={[styles.frame, { borderColor: border }]}>
        <Amount variant="body" maxFontSizeMultiplier={1.6} valueVnd={valueVnd} style={{ color: text }} />
      </View>
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="small" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.3}>{`×${count}`}</Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    borderColor: colors.transparent,
    borderRadius: radius.control,
    borderWidth: 2,
    flexGrow: 1,
    minHeight: sizes.control - spacing.xs,
    padding: 2,
  },
  selected: { borderColor: colors.link },
  frame: { alignItems: 'center', borderRadius: 10, borderWidth: 1, flexGrow: 1, justifyContent: 'center' },
  count: {
    backgroundColor: colors.primary,
    borderRadius: radius.pill,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    position: 'absolute',
    right: -spacing.xs,
    top: -10,
  },
}));
