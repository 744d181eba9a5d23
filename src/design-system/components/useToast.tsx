import { useCallback } from 'react';
import { AccessibilityInfo, Dimensions, StyleSheet } from 'react-native';
import Toast from 'react-native-root-toast';
import { useTheme } from '../theme/ThemeContext';
import { radius, sizes, spacing } from '../tokens';
import { Text } from './Text';

/** The header's margin and one of its icon buttons. */
const HEADER_BUTTON_INSET = 72;

/** Returns a function that shows a short message over the header's title, clear of the controls for the next action. */
export function useToast(): (message: string) => void {
  const { colors } = useTheme();
  return useCallback(
    message => {
      const width = Math.min(Dimensions.get('window').width, sizes.maxContentWidth) - 2 * HEADER_BUTTON_INSET;
      AccessibilityInfo.announceForAccessibility(message);
      Toast.show(
        <Text variant="label" color="onPrimary" align="center" maxFontSizeMultiplier={1.3}>
          {message}
        </Text>,
        {
          position: spacing.md,
          duration: Toast.durations.LONG,
          opacity: 1,
          shadow: false,
          backgroundColor: colors.toast,
          containerStyle: [styles.container, { width }],
        },
      );
    },
    [colors],
  );
}

const styles = StyleSheet.create({
  container: {
    borderRadius: radius.button,
    justifyContent: 'center',
    marginHorizontal: 0,
    minHeight: 54,
    paddingVertical: spacing.xs,
  },
});
