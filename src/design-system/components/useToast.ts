import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-root-toast';
import { useTheme } from '../theme/ThemeContext';
import { radius, spacing, textVariants } from '../tokens';

/** Returns a function that shows a short message over the header, clear of the controls for the next action. */
export function useToast(): (message: string) => void {
  const { colors } = useTheme();
  return useCallback(
    message => {
      AccessibilityInfo.announceForAccessibility(message);
      Toast.show(message, {
        position: spacing.lg,
        duration: Toast.durations.LONG,
        opacity: 1,
        shadow: false,
        backgroundColor: colors.toast,
        textColor: colors.onPrimary,
        textStyle: textVariants.label,
        containerStyle: { borderRadius: radius.button, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
      });
    },
    [colors],
  );
}
