import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { fortuneColors, Text } from '../../../design-system';

export const SHAKE_DURATION_MS = 1100;

const SHAKE_COUNT = 4;
const SHAKE_DEGREES = 9;
/** Each stick's angle, and the y of its tip. */
const STICKS = [
  [-16, 34],
  [16, 30],
  [-12, 24],
  [12, 36],
  [-8, 32],
  [8, 20],
  [-4, 22],
  [4, 30],
  [0, 2],
] as const;

/** The cup of bamboo sticks (ống xăm) that is shaken for a draw. */
export function StickHolder({ isShaking }: { isShaking: boolean }): ReactElement {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${Math.sin(progress.get() * SHAKE_COUNT * 2 * Math.PI) * SHAKE_DEGREES}deg` }],
  }));

  useEffect(() => progress.set(isShaking ? withTiming(1, { duration: SHAKE_DURATION_MS }) : 0), [isShaking, progress]);

  return (
    <Animated.View aria-hidden style={animatedStyle}>
      <Svg width={180} height={270} viewBox="0 0 180 270">
        {STICKS.map(([angle, tipY]) => (
          <G key={angle} transform={`rotate(${angle} 90 280)`}>
            <Rect x={86.5} y={tipY} width={7} height={150} fill={fortuneColors.paperShade} />
            <Rect x={86.5} y={tipY} width={7} height={28} fill={fortuneColors.stickTip} />
          </G>
        ))}
        <Path d="M30 112H150L142 256H38Z" fill={fortuneColors.gold} />
        <Path d="M128 112H150L142 256H123Z" fill={fortuneColors.goldDark} />
        <Path d="M40 112H52L57 256H47Z" fill={fortuneColors.goldLight} />
        <Rect
          x={24}
          y={104}
          width={132}
          height={18}
          rx={9}
          fill={fortuneColors.goldLight}
          stroke={fortuneColors.goldDark}
        />
        <Rect
          x={31}
          y={250}
          width={118}
          height={18}
          rx={9}
          fill={fortuneColors.goldLight}
          stroke={fortuneColors.goldDark}
        />
        <Circle cx={90} cy={186} r={42} fill={fortuneColors.inkRed} />
        <Circle cx={90} cy={186} r={36} fill="none" stroke={fortuneColors.goldLight} />
      </Svg>
      <View style={styles.emblem}>
        <Text variant="amount" allowFontScaling={false} style={styles.emblemText}>
          Lộc
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', left: 0, position: 'absolute', right: 0, top: 167 },
  emblemText: { color: fortuneColors.goldLight },
});
