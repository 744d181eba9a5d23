import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { fortuneColors } from '../../../design-system';

/** A rectangle whose corners are concave quarter circles. */
function createOutline(width: number, height: number, inset: number, radius: number): string {
  const [left, top, right, bottom] = [inset, inset, width - inset, height - inset];
  const createArc = (x: number, y: number): string => `A${radius} ${radius} 0 0 0 ${x} ${y}`;
  return [
    `M${left + radius} ${top}`,
    `H${right - radius}${createArc(right, top + radius)}`,
    `V${bottom - radius}${createArc(right - radius, bottom)}`,
    `H${left + radius}${createArc(left, bottom - radius)}`,
    `V${top + radius}${createArc(left + radius, top)}Z`,
  ].join('');
}

/** Fills its parent with the slip's paper, gold border and inner rule. */
export function SlipFrame(): ReactElement {
  const gradientId = useId();
  const [size, setSize] = useState<{ width: number; height: number }>();

  return (
    <View aria-hidden style={styles.frame} onLayout={event => setSize(event.nativeEvent.layout)}>
      {size && (
        <Svg width={size.width} height={size.height}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={fortuneColors.goldLight} />
              <Stop offset="0.5" stopColor={fortuneColors.gold} />
              <Stop offset="1" stopColor={fortuneColors.goldDark} />
            </LinearGradient>
          </Defs>
          <Path
            d={createOutline(size.width, size.height, 2.5, 18)}
            fill={fortuneColors.paper}
            stroke={`url(#${gradientId})`}
            strokeWidth={5}
          />
          <Path d={createOutline(size.width, size.height, 12, 18)} fill="none" stroke={fortuneColors.paperRule} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { bottom: 0, left: 0, position: 'absolute', right: 0, top: 0 } });
