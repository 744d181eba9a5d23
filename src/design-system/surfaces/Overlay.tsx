import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useBackButton } from './useBackButton';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hosts sheets and dialogs, and hides the screens from screen readers while one is open. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        {/* A collapsable view gains a native view with aria-hidden, which would reattach every screen. */}
        <View collapsable={false} style={styles.fill} aria-hidden={overlayCount > 0}>
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  );
}

/** Covers the app, above the tab bar and the keyboard. The backdrop and Android's back button call `onClose`. */
export function Overlay({ onClose, children }: PropsWithChildren<{ onClose: () => void }>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The portal host renders overlays as a list. Without a key, one that replaces another would reuse its views and get no layout event.
  const key = useId();
  const setOverlayCount = useContext(OverlayCountContext);
  useBackButton(onClose);

  useEffect(() => {
    setOverlayCount?.(count => count + 1);
    return () => setOverlayCount?.(count => count - 1);
  }, [setOverlayCount]);

  // Typing must not reach a covered field. A field that a hardware scanner types into shows no keyboard, and keeps its focus.
  useEffect(() => {
    if (KeyboardController.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  return (
    <Portal>
      <View key={key} style={styles.cover} aria-modal>
        <Pressable style={[styles.cover, styles.backdrop]} onPress={onClose} aria-hidden />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
          pointerEvents="box-none"
        >
          {children}
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  backdrop: { backgroundColor: colors.backdrop },
}));
