import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, gradients, radius, spacing } from '../../../design-system';

/** Frames the camera image, and marks where to hold the barcode. */
export function Viewfinder({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {children}
      <View aria-hidden pointerEvents="none" style={styles.target}>
        <View style={styles.line} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    backgroundColor: gradients.summary[0],
    borderRadius: radius.floating,
    height: 240,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  target: {
    borderColor: colors.onPrimary,
    borderRadius: radius.button,
    borderWidth: 3,
    height: 136,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    width: '76%',
  },
  line: { backgroundColor: colors.gold, borderRadius: radius.pill, height: 3 },
}));
