import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes, spacing } from '../tokens';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit for a chip that performs an action instead of selecting a filter. */
  isSelected?: boolean;
  count?: number;
  icon?: IconComponent;
}

export function Chip({ label, onPress, isSelected, count, icon }: ChipProps): ReactElement {
  const styles = useStyles();
  const isAction = isSelected === undefined;
  const idleColor = isAction ? 'link' : 'textSecondary';
  const color = isSelected ? 'onPrimary' : idleColor;
  return (
    <Touchable role={isAction ? 'button' : 'radio'} aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isAction && styles.action, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={18} color={color} />}
        <Text weight="semibold" color={color} maxFontSizeMultiplier={1.6}>
          {count === undefined ? label : `${label} · ${count}`}
        </Text>
      </View>
    </Touchable>
  );
}

/** One horizontally scrolling line of chips. It extends to the edges of a parent that has the standard padding. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={rowStyles.row}
      contentContainerStyle={rowStyles.content}
    >
      {children}
    </ScrollView>
  );
}

const rowStyles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  chip: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: 40,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  action: { backgroundColor: colors.tint, borderColor: colors.tint, paddingLeft: spacing.md },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
