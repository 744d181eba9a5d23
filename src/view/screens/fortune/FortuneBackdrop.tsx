import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';
import { fortuneColors } from '../../../design-system';

const RING_RADII = [190, 230, 270, 310];
const WAVE_PATH = 'M0 24a24 24 0 0 1 48 0M8 24a16 16 0 0 1 32 0M16 24a8 8 0 0 1 16 0';
const WAVE_BAND_HEIGHT = 48;

/** Red lacquer with faint rings and a band of waves. */
export function FortuneBackdrop(): ReactElement {
  const id = useId();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={`${id}glow`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={fortuneColors.background} />
            <Stop offset="0.4" stopColor={fortuneColors.backgroundGlow} />
            <Stop offset="1" stopColor={fortuneColors.backgroundEdge} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id}glow)`} />
        {RING_RADII.map(radius => (
          <Circle key={radius} cx="50%" cy="44%" r={radius} fill="none" stroke={fortuneColors.ornament} />
        ))}
      </Svg>
      <Svg width="100%" height={WAVE_BAND_HEIGHT} style={styles.waves}>
        <Defs>
          <Pattern id={`${id}waves`} width={48} height={24} patternUnits="userSpaceOnUse">
            <Path d={WAVE_PATH} fill="none" stroke={fortuneColors.ornament} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id}waves)`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { bottom: 0, left: 0, pointerEvents: 'none', position: 'absolute', right: 0, top: 0 },
  waves: { bottom: 0, position: 'absolute' },
});
