import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Card } from '../surfaces/Card';
import { createThemedStyles } from '../theme/createThemedStyles';
import { motion, radius, spacing } from '../tokens';
import { Column } from './Column';

interface SkeletonListProps {
  shape?: 'row' | 'tile';
  count?: number;
}

/** Stands in for list rows or grid tiles while they load. */
export function SkeletonList({ shape = 'row', count = 6 }: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: motion.pulseDurationMs }), -1, true)), [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[styles.list, animatedStyle]}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles[shape]}>
          <View style={[styles.block, shape === 'row' ? styles.rowPicture : styles.tilePicture]} />
          <Column gap="sm" style={styles.lines}>
            <View style={[styles.block, styles.longLine]} />
            <View style={[styles.block, styles.shortLine]} />
          </Column>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, overflow: 'hidden' },
  row: { alignItems: 'center', flexDirection: 'row', width: '100%' },
  tile: { flexBasis: 100, flexGrow: 1, padding: spacing.sm },
  block: { backgroundColor: colors.track, borderRadius: radius.badge },
  rowPicture: { height: 48, width: 48 },
  tilePicture: { height: 76 },
  lines: { flexGrow: 1 },
  longLine: { height: 14, width: '80%' },
  shortLine: { height: 14, width: '45%' },
}));
