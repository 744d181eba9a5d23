import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ParseKeys } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import {
  createThemedStyles,
  elevation,
  Gradient,
  gradients,
  Icon,
  motion,
  radius,
  sizes,
  spacing,
  Text,
  useIsNarrow,
  useTheme,
  type IconComponent,
} from '../design-system';
import type { TabParamList } from './routes';

export interface TabButton {
  name: keyof TabParamList;
  labelKey: ParseKeys;
  icon: IconComponent;
}

export function FloatingTabBar({
  state,
  navigation,
  insets,
  buttons,
}: BottomTabBarProps & { buttons: TabButton[] }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const isNarrow = useIsNarrow();
  const [trackWidth, setTrackWidth] = useState(0);
  const buttonIndex = buttons.findIndex(button => button.name === state.routes[state.index]?.name);
  const activeIndex = buttonIndex === -1 ? buttons.length - 1 : buttonIndex;
  const buttonWidth = trackWidth / buttons.length;
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(activeIndex * buttonWidth, motion.spring) }],
  }));
  const activeColor = isDark ? 'onGold' : 'onPrimary';

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View style={[styles.container, isNarrow && styles.narrow, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <View style={styles.bar}>
        <View role="tablist" style={styles.track} onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}>
          <Animated.View style={[styles.indicator, { width: buttonWidth }, indicatorStyle]}>
            <View style={styles.indicatorMark} />
            <View style={[styles.indicatorFill, isNarrow && styles.narrowIndicatorFill]}>
              <Gradient stops={isDark ? gradients.gold : gradients.primary} />
            </View>
          </Animated.View>
          {buttons.map(({ name, labelKey, icon }, index) => {
            const isActive = index === activeIndex;
            const color = isActive ? activeColor : 'textSecondary';
            return (
              <Pressable
                key={name}
                role="tab"
                aria-selected={isActive}
                onPress={() => navigation.navigate(name)}
                style={styles.button}
              >
                <Icon icon={icon} color={color} />
                <Text variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.1}>
                  {t(labelKey)}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignSelf: 'center', maxWidth: sizes.maxContentWidth, paddingHorizontal: spacing.md, width: '100%' },
  // The standard margin would make a tab narrower than a touch target.
  narrow: { paddingHorizontal: spacing.sm },
  bar: {
    ...elevation.floating,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: 26,
    borderWidth: 1,
    height: 64,
    padding: 5,
  },
  track: { flex: 1, flexDirection: 'row' },
  indicator: { bottom: 0, position: 'absolute', top: 0 },
  indicatorFill: { borderRadius: radius.card, flex: 1, overflow: 'hidden' },
  // The longest label would cross the standard corners.
  narrowIndicatorFill: { borderRadius: radius.button },
  indicatorMark: {
    alignSelf: 'center',
    backgroundColor: colors.gold,
    borderRadius: radius.pill,
    height: 3,
    position: 'absolute',
    top: -6,
    width: 24,
  },
  button: { alignItems: 'center', flex: 1, gap: 1, justifyContent: 'center' },
}));
