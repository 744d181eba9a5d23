import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '../../design-system';

/** The frame of every screen: inside the safe area, above the keyboard, and centered on a tablet. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safePadding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // The keyboard covers the bottom inset, so the offset keeps the two paddings from adding up.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safePadding.paddingBottom}
      style={styles.background}
    >
      <View style={[styles.content, safePadding]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: { backgroundColor: colors.background, flex: 1 },
  content: { alignSelf: 'center', flex: 1, maxWidth: sizes.maxContentWidth, width: '100%' },
}));
